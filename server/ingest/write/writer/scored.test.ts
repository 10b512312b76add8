import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { packagePath } from '@/server/paths';
import { understood } from './testing/written';
import { writeCopy } from './write-copy';

/** Raise this as the writer grows. A row that is not written counts against it, and a wrong one fails at once. */
const LEAST_WRITTEN = 0.9;

/**
 * Each row of the table is a post of our own, with what it means. `step` is the record's, or `-` where the
 * post must not be written. `says` lists what the Korean must hold; after a `!`, what it must not.
 */
const rows = readFileSync(packagePath('server/ingest/write/writer/testing/scored.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [title = '', text = '', step = '', stage = '', says = ''] = line.split('\t');
    const understanding = understood({
      title: title || null,
      text,
      postedAt: new Date('2026-04-10'),
    });
    return {
      post: `${title} ‖ ${text}`,
      step,
      stage,
      says,
      understanding,
      copy: writeCopy(understanding),
    };
  });

test('no row is written or tagged wrongly', () => {
  const wrong = rows.flatMap(({ post, step, stage, says, understanding, copy }) => {
    const korean = `${copy?.titleKo} ${copy?.detailKo}`;
    const { transferStage, happening } = understanding;
    const lacks = (words: string): boolean =>
      words.startsWith('!') === korean.includes(words.replace('!', ''));
    const isRight =
      !copy ||
      ((happening?.step ?? 'notice') === step && !says.split(';').filter(Boolean).some(lacks));
    return isRight && transferStage === stage
      ? []
      : `${post} → ${happening?.step}, ${transferStage}, ${korean}`;
  });
  assert.deepEqual(wrong, []);
});

test('enough of the plain reports are written', () => {
  const plain = rows.filter(({ step }) => step !== '-');
  const unwritten = plain.filter(({ copy }) => !copy).map(({ post }) => post);
  assert.ok(1 - unwritten.length / plain.length >= LEAST_WRITTEN, unwritten.join('\n'));
});
