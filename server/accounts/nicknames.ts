import { NICKNAME_LENGTH } from '@/contract/limits';
import { visibleLength } from '@/contract/text';
import { holdsPhoneNumber } from '../comments/phone-numbers';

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

/** Names that would pass for the staff's, or for the mark on a deleted member's chat. */
const RESERVED = new Set(
  [
    '운영자',
    '운영진',
    '운영팀',
    '관리자',
    '풋볼 브리핑',
    '탈퇴한 사용자',
    'deleted user',
    'admin',
  ].map(nicknameKey),
);

/** What is wrong with a tidied nickname, whoever else may hold it. */
export function nicknameFault(
  nickname: string,
): 'nickname_invalid' | 'nickname_taken' | 'personal_data' | null {
  if (nickname.length > MOST_CODE_UNITS) return 'nickname_invalid';
  const length = visibleLength(nickname);
  const letters = nickname.replace(EMOJI, 'x');
  const fits = length >= NICKNAME_LENGTH.min && length <= NICKNAME_LENGTH.max;
  if (!fits || letters.search(INVISIBLE) >= 0 || !WORDS.test(letters)) return 'nickname_invalid';
  if (holdsPhoneNumber(nickname)) return 'personal_data';
  return RESERVED.has(nicknameKey(nickname)) ? 'nickname_taken' : null;
}
