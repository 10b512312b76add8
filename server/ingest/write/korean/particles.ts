import { josa, numberToHangul } from 'es-hangul';

export const PARTICLES = [
  '이/가',
  '은/는',
  '을/를',
  '와/과',
  '으로/로',
  '으로부터/로부터',
  '으로서/로서',
  '이라/라',
  '이나/나',
  '이랑/랑',
] as const;
export type Particle = (typeof PARTICLES)[number];

/** Stand-ins for the three endings that particles tell apart. */
const VOWEL = '가';
const RIEUL = '갈';
const CONSONANT = '간';

/** What is written after a word but not read: an aside in brackets, a closing quotation mark. */
const UNREAD_ENDING = /(?<=\S)\s?\([^()]*\)$|[\s'"’”)\]」』.!?…]$/;

function latinSound(word: string): string {
  const spelledOut = /(?:^|\P{Ll})\p{Lu}$/u.test(word);
  if (spelledOut) {
    if (/[LR]$/.test(word)) return RIEUL;
    return /[MN]$/.test(word) ? CONSONANT : VOWEL;
  }
  const plain = word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  if (/(?:l|[^aeiou]le|[aoy]le)$/.test(plain)) return RIEUL;
  return /(?:[mn]|ng|ck|[^aeiou][aeiou][kp]|(?:a|o|y)ne|[^aeiou]ett)$/.test(plain)
    ? CONSONANT
    : VOWEL;
}

/** A Hangul word that ends as `word` does when read aloud. */
function soundOf(word: string): string {
  let read = word.normalize('NFC');
  while (UNREAD_ENDING.test(read)) read = read.replace(UNREAD_ENDING, '');
  if (/[가-힣]$/.test(read)) return read;
  const digits = /\d{1,15}$/.exec(read.replace(/(?<=\d),(?=\d{3})/g, ''))?.[0];
  if (!digits) return latinSound(read);
  return numberToHangul(Number(read.endsWith(`.${digits}`) ? digits.at(-1) : digits));
}

/** The form of the particle that follows `word`. After a Latin name it is a guess from spelling. */
export function particleAfter(word: string, particle: Particle): string {
  return josa.pick(soundOf(word), particle);
}

export function withParticle(word: string, particle: Particle): string {
  return word + particleAfter(word, particle);
}
