import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** `either` is a verb and an adjective that are spelt alike, as 쓰다 is. */
export type WordClass = 'verb' | 'adjective' | 'either';

/**
 * hunspell-ko numbers its conjugations from 33 to 66, and these take ㄴ다 or 는다. The numbers
 * belong to one version of the package, which is therefore pinned.
 */
const CONJUGATIONS = { first: 33, last: 66 };
const VERBS = new Set([33, 34, 35, 36, 37, 39, 42, 43, 44, 45, 50, 52, 54, 55, 56, 58, 60, 64, 65]);
const ENTRY = new RegExp(`^(.+)${'다'.normalize('NFD')}/(\\d+)$`, 'gm');

let stems: Map<string, WordClass> | undefined;

/** Reads the word list alone: the package's own entry would also load 11 MB of affix rules. */
function readStems(): Map<string, WordClass> {
  const folder = dirname(createRequire(import.meta.url).resolve('dictionary-ko'));
  const entries = readFileSync(join(folder, 'index.dic'), 'utf8').matchAll(ENTRY);
  const found = new Map<string, WordClass>();
  for (const [, letters = '', flag] of entries) {
    const conjugation = Number(flag);
    if (conjugation < CONJUGATIONS.first || conjugation > CONJUGATIONS.last) continue;
    const stem = letters.normalize('NFC');
    const wordClass = VERBS.has(conjugation) ? 'verb' : 'adjective';
    found.set(stem, (found.get(stem) ?? wordClass) === wordClass ? wordClass : 'either');
  }
  return found;
}

/** What the dictionary lists a stem such as 강하 or 만들 as. It is read at the first call. */
export function listedAs(stem: string): WordClass | undefined {
  stems ??= readStems();
  return stems.get(stem);
}
