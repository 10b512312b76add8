import { APP_NAME } from '@/contract/app-name';
import { NICKNAME_LENGTH } from '@/contract/limits';
import type { NicknameVerdict } from '@/contract/schemas/accounts';
import { visibleLength } from '@/contract/text';
import type { AbuseCheck } from '../comments/abuse';
import { wordingFault } from '../comments/text-check';

const MOST_CODE_UNITS = 200;
/** A joiner or a variation selector is part of the picture inside an emoji, and invisible elsewhere. */
const EMOJI = new RegExp(String.raw`\p{RGI_Emoji}`, 'gv');
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/gu;
const WORDS = /^(?:[\p{L}\p{N}\p{P}\p{S}]\p{M}{0,2} ?)+$/u;

/** The nickname as it is shown. */
export function tidyNickname(typed: string): string {
  return typed
    .normalize('NFC')
    .trim()
    .replace(/\p{Zs}+/gu, ' ');
}

/** Equal for nicknames that differ only in case, Unicode form or spacing. */
export function nicknameKey(nickname: string): string {
  return nickname
    .normalize('NFKD')
    .replace(INVISIBLE, '')
    .replace(/\s/g, '')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC');
}

/** Words that pass for the staff's, or for the mark on a deleted member's chat, whatever is added. */
const RESERVED = new RegExp(
  `운영[자진팀]|관리[자팀]|고객센터|탈퇴한(?:사용자|회원)|deleteduser|moderator|(?<!b)admin|${nicknameKey(APP_NAME)}`,
);

/** What is wrong with a tidied nickname, whoever else may hold it. */
export function nicknameFault(nickname: string, isAbusive: AbuseCheck): NicknameVerdict['code'] {
  if (nickname.length > MOST_CODE_UNITS) return 'nickname_invalid';
  const length = visibleLength(nickname);
  const letters = nickname.replace(EMOJI, 'x');
  const fits = length >= NICKNAME_LENGTH.min && length <= NICKNAME_LENGTH.max;
  if (!fits || letters.search(INVISIBLE) >= 0 || !WORDS.test(letters)) return 'nickname_invalid';
  if (RESERVED.test(nicknameKey(nickname).replace(/\P{L}/gu, ''))) return 'nickname_reserved';
  return wordingFault(nickname, isAbusive);
}
