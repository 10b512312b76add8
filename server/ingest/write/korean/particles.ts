import { josa, numberToHangul } from 'es-hangul';

export type Particle =
  | '이/가'
  | '은/는'
  | '을/를'
  | '와/과'
  | '으로/로'
  | '으로부터/로부터'
  | '으로서/로서'
  | '이라/라'
  | '이나/나'
  | '이랑/랑';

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
  // An accented e is sounded: Koné, where Stone's is not.
  if (/[éèë]$/.test(word)) return VOWEL;
  const plain = word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  if (/(?:l|[^aeiou]le|[aoy]le)$/.test(plain)) return RIEUL;
  return /(?:[mn]|ng|ck|[^aeiou][aeiou][kp]|ook|(?:a|o|y|w|r|ee)ne|[^aeiou][aeiou](?:tt|bb|pp))$/.test(
    plain,
  )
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

export interface Replacement {
  start: number;
  end: number;
  word: string;
}

/** What follows a word, in the forms that it takes after a consonant and after a vowel. */
const ENDINGS: [afterConsonant: string, afterVowel: string, found: RegExp][] = [
  ['이었', '였', /^(?:이었|였)/],
  ['이', '', /^이?(?=(?:다|라|라고|라는|라도|라면|나|랑|며|야말로|든|든지)(?![가-힣]))/],
  ['이', '가', /^[이가](?![가-힣])/],
  ['은', '는', /^[은는](?![가-힣])/],
  ['을', '를', /^[을를](?![가-힣])/],
  ['과', '와', /^[과와](?=[의는도]?(?![가-힣]))/],
];

function mendParticle(word: string, rest: string): string {
  if (/^으?로/.test(rest)) return rest.replace(/^으?로/, particleAfter(word, '으로/로'));
  const ending = ENDINGS.find(([, , found]) => found.test(rest));
  if (!ending) return rest;
  const [afterConsonant, afterVowel, found] = ending;
  return rest.replace(found, particleAfter(word, '이/가') === '이' ? afterConsonant : afterVowel);
}

/** Replaces spans, given in order, and makes each following particle agree with its new word. */
export function replaceWords(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, { end, word }, index) =>
      result + word + mendParticle(word, text.slice(end, replacements[index + 1]?.start)),
    text.slice(0, replacements[0]?.start),
  );
}
