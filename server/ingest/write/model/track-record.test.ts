import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobFor, outcomeOf } from './testing/jobs';
import { setUp } from './testing/translator';

const jobAbout = (week: number) => ({
  ...jobFor({ text: `Chelsea trained well in week ${week}.` }),
  itemId: `item-${week}`,
});
const faithfully = (sentence: string): string =>
  `첼시는 ${/\d+/.exec(sentence)?.[0]}주 차에 훈련을 잘했습니다.`;

test('until the model has a record, it must write each sentence twice alike', async (t) => {
  const gibberish = ['첼시는 1주에 구름을 비롯해 찾아온다.', '첼시는 1주의 이름에 방석이 있다.'];
  const { translator, server } = await setUp(t, (text) => gibberish.shift() ?? faithfully(text));
  assert.match(outcomeOf(await translator.translate(jobAbout(1))), /two translations disagree/);

  const calls: number[] = [];
  for (const week of [1, 2, 3, 4, 5, 6]) {
    const before = server.requests.length;
    assert.equal(outcomeOf(await translator.translate(jobAbout(week))), 'written');
    calls.push(server.requests.length - before);
  }
  assert.deepEqual(calls, [2, 2, 2, 2, 1, 1]);
});

test('five malformed replies in a row pause the model, and cost the items nothing', async (t) => {
  let now = 0;
  let isBroken = true;
  const { translator, server } = await setUp(t, (text) => (isBroken ? 'onse' : faithfully(text)), {
    clock: () => new Date(now),
  });
  for (const week of [1, 1, 1, 2]) {
    assert.match(outcomeOf(await translator.translate(jobAbout(week))), /^refused/);
  }
  const paused = await translator.translate(jobAbout(2));
  assert.ok(paused.outcome === 'unavailable');
  assert.match(paused.reason, /paused after 5 malformed replies.*not in Korean.*model check/);
  assert.deepEqual(paused.excused, ['item-1', 'item-1', 'item-1', 'item-2']);

  assert.deepEqual(await translator.translate(jobAbout(3)), {
    outcome: 'unavailable',
    reason: paused.reason,
  });
  assert.equal(server.requests.length, 5);

  now += 60_000;
  assert.match(outcomeOf(await translator.translate(jobAbout(3))), /^unavailable: .*paused/);
  assert.equal(server.requests.length, 6);

  [now, isBroken] = [now + 120_000, false];
  assert.equal(outcomeOf(await translator.translate(jobAbout(3))), 'written');
});

test('wrong translations, and junk between good replies, never pause the model', async (t) => {
  const replies = ['onse', 'onse', 'onse', 'onse', '첼시는 99주 차에 훈련을 잘했습니다.'];
  let calls = 0;
  const { translator } = await setUp(t, () => replies[calls++ % replies.length]!);
  for (let round = 0; round < 12; round += 1) {
    assert.match(outcomeOf(await translator.translate(jobAbout(1))), /^refused/);
  }
});

test('one answer to every sentence is junk, however well formed', async (t) => {
  const { translator } = await setUp(t, () => '원하시는 내용을 알려 주십시오.');
  await translator.translate(jobAbout(1));
  const other = await translator.translate(jobFor({ text: 'The fans sang all night long.' }));
  assert.match(outcomeOf(other), /gave this reply to another sentence/);
});
