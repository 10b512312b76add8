/**
 * Gives recorded translations to the house style and the checks, and counts what becomes of them.
 *
 *   node --import tsx scripts/qa/score-translations.ts FILE [--half first|second] [--list]
 *
 * FILE is JSON Lines. A line has its English in `en`, or in `title` for a headline, and a field of
 * Korean for each translator. Lines with a `fault` are counted apart, as translations to refuse.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { loadGlossary } from '@/server/ingest/glossary';
import { readPost } from '@/server/ingest/understand/read-post';
import type { Sentence } from '@/server/ingest/understand/reading';
import { makePost } from '@/server/ingest/understand/testing/posts';
import { outsideQuotations } from '@/server/ingest/write/korean/quotations';
import { judge } from '@/server/ingest/write/model/judge';
import { sourceOf } from '@/server/ingest/write/model/source';

interface Tally {
  pairs: number;
  refusals: string[];
  polite: string[];
  endings: Set<string>;
}

const POLITE = /[가-힣]+(?<!아)니[다까](?![가-힣])/g;
const LAST_WORD = /[가-힣]+(?=[^가-힣]*$)/;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { half: { type: 'string' }, list: { type: 'boolean' } },
});
const [file] = positionals;
if (!file || ![undefined, 'first', 'second'].includes(values.half)) {
  console.error('Usage: score-translations.ts FILE [--half first|second] [--list]');
  process.exit(2);
}

const glossary = loadGlossary();
const all = readFileSync(file, 'utf8').trim().split('\n');
const middle = Math.ceil(all.length / 2);
const lines = all.slice(
  values.half === 'second' ? middle : 0,
  values.half === 'first' ? middle : undefined,
);

/** A headline is never split, so reading the English as one keeps it whole, as its Korean is. */
function sentenceOf(english: string, role: Sentence['role']): Sentence {
  const [read] = readPost(makePost({ title: english, text: '' }), glossary).sentences;
  return { text: english, mentions: [], ...read, role };
}

const tallies = new Map<string, Tally>();
for (const line of lines) {
  const { en, title, fault, ...fields } = JSON.parse(line) as Record<string, string | null>;
  const source = sourceOf(sentenceOf(en ?? title ?? '', en ? 'body' : 'headline'), glossary);
  for (const [field, reply] of Object.entries(fields)) {
    if (!reply || !/[가-힣]/.test(reply)) continue;
    const name = fault ? `${field}, faulty` : field;
    const tally = tallies.get(name) ?? { pairs: 0, refusals: [], polite: [], endings: new Set() };
    tallies.set(name, tally);
    const { korean, fault: refusal } = judge({ text: reply, cutOff: false }, source);
    tally.pairs += 1;
    if (refusal) tally.refusals.push(`${refusal}\n    ${source.text}\n    ${korean}`);
    if (outsideQuotations(korean).match(POLITE)) tally.polite.push(korean);
    const [before, after] = [reply, korean].map((text) => LAST_WORD.exec(text)?.[0]);
    if (before?.match(POLITE) && before !== after) tally.endings.add(`${before} → ${after}`);
  }
}

const share = ({ length }: string[], pairs: number): string =>
  `${length} (${((100 * length) / pairs).toFixed(1)}%)`;

for (const [name, { pairs, refusals, polite, endings }] of tallies) {
  console.log(
    `${name}: ${pairs} pairs, ${share(refusals, pairs)} refused, ${share(polite, pairs)} left polite`,
  );
  if (!values.list) continue;
  for (const refusal of refusals) console.log(`  Refused: ${refusal}`);
  for (const korean of polite) console.log(`  Polite: ${korean}`);
  console.log(`  Endings: ${[...endings].join(', ')}`);
}
