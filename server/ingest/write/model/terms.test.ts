import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sourceOf } from './source';
import { jobFor } from './testing/jobs';

for (const [text, expected] of [
  ['Arteta talks about his future.', []],
  ['Chelsea are in talks with Lille.', ['talks 협상']],
  ['Chelsea are in talks while Arteta talks about it.', []],
  ['Chelsea had six shots on target.', []],
  ['Wharton is a summer target for Chelsea.', ['target 타깃']],
  ['Saka is signing a new deal.', []],
  ['The new signing scored.', ['signing 영입']],
  ['Liverpool renew their bid for the title.', []],
  ['Chelsea make a £60m bid.', ['bid 제안']],
  ['The medical staff ran on.', []],
  ['He will undergo a medical today.', ['medical 메디컬']],
  ['Everton need a bank loan.', []],
  ['He leaves on a season-long loan.', ['season-long loan 한 시즌 임대']],
  ['Leeds are resigned to losing him.', []],
  ['Here we go again.', []],
] as const) {
  test(`the model is given ${expected.join() || 'no term'} for: ${text}`, () => {
    const { understanding, glossary } = jobFor({ text });
    const { terms } = sourceOf(understanding.reading.sentences[0]!, glossary);
    assert.deepEqual(
      terms.map(({ phrase, term }) => `${phrase} ${term.korean}`),
      expected,
    );
  });
}
