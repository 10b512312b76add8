import { plain } from './entry';
import { oneLine, plainText } from './text';

const MAX_AUTHORS = 6;
const MAX_NAME_LENGTH = 60;
const MAX_CREDIT_LENGTH = 400;
const ADDRESS = /[^\s(<]+@[^\s)>]+|https?:\/\/\S+/g;
const OPENING = /^(?:(?:presented|written|words|interview|exclusive) )?by /i;
/** "at Anfield" ends a match reporter's credit, and "Produced by" a podcast's presenters. */
const PLACE_OR_CREW = /(?: at | in |\. Produced by ).*?(?= and \p{Lu}\S+ \p{Lu}\S+ (?:at|in) |$)/gu;
const SEPARATOR = /,(?! ?[JS]r\b)|;| and | & | with /;
/** "Ana Reyes Chief football writer". */
const JOB_AFTER_NAME =
  /(?<=\S \S+) \p{Lu}\p{Ll}+(?: \p{Ll}+)* (?:correspondent|editor|reporter|writer)$/u;
const NOBODY =
  /^(?:null|undefined|none|unknown|admin|n\/a)$|^(?:(?:chief|senior|staff|football|sports?) )*(?:correspondent|editor|reporter|writer)$/i;

/** Each person that a post's credits name, once, without addresses or datelines. */
export function authorNames(credits: (string | undefined)[]): string[] {
  const names = credits
    .flatMap((credit) =>
      oneLine(plainText(plain(credit?.slice(0, MAX_CREDIT_LENGTH))))
        .replace(ADDRESS, '')
        .replace(/[()<>]/g, '')
        .trim()
        .replace(OPENING, '')
        .replace(PLACE_OR_CREW, '')
        .split(SEPARATOR),
    )
    .map((name) => name.trim().replace(JOB_AFTER_NAME, ''))
    .filter((name) => /\p{L}/u.test(name) && name.length <= MAX_NAME_LENGTH && !NOBODY.test(name));
  return [...new Set(names)].slice(0, MAX_AUTHORS);
}
