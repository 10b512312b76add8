import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Translation } from '../translator';
import type { Answer } from './testing/chat-server';
import { jobFor, outcomeOf } from './testing/jobs';
import { memoryOf } from './testing/memory';
import { basics, setUp } from './testing/translator';
import { createTranslator, sentencesToTranslate } from '.';

function copyOf(translation: Translation) {
  if (translation.outcome !== 'written') assert.fail(translation.reason);
  return translation.copy;
}

const HEADLINE = 'Tottenham Hotspur announce stadium plan';
const LEAD = 'Tottenham will spend £105m on the stadium, their owners said.';
const SECOND = 'The work will not start this year.';
const THIRD = 'Fans will be asked for their views.';
const ARTICLE = {
  title: HEADLINE,
  text: `${LEAD} ${SECOND} ${THIRD} The council meets next month.`,
};
const KOREAN = {
  [HEADLINE]: '토트넘 홋스퍼가 경기장 계획을 발표했습니다.',
  [LEAD]: '토트넘은 경기장에 1억 500만 파운드를 쓴다고 구단주가 밝혔습니다.',
  [SECOND]: '공사는 올해 시작되지 않습니다.',
  [THIRD]: '팬들의 의견도 듣습니다.',
};

test('an article becomes a title, a summary and a detail, and is never translated whole', async (t) => {
  const { translator } = await setUp(t, KOREAN);
  const summaryKo =
    '토트넘은 경기장에 1억 500만 파운드를 쓴다고 구단주가 밝혔다. 공사는 올해 시작되지 않는다.';
  assert.deepEqual(copyOf(await translator.translate(jobFor(ARTICLE))), {
    titleKo: '토트넘, 경기장 계획 발표',
    summaryKo,
    detailKo: `${summaryKo} 팬들의 의견도 듣는다.`,
    highlight: null,
    originalSentences: [HEADLINE, LEAD, SECOND, THIRD],
  });
});

test('a sentence goes as one user turn, with its pairs, and is then remembered', async (t) => {
  const { translator, server } = await setUp(t, KOREAN);
  await translator.translate(jobFor({ text: LEAD }));
  await translator.translate(jobFor({ text: LEAD }));
  // The second confirms the first, since the model has no record yet.
  assert.equal(server.requests.length, 2);
  const { messages, model, temperature, top_p, top_k } = server.requests[0]!;
  assert.deepEqual([model, temperature, top_p, top_k], ['translator', 0.7, 0.6, 20]);
  const content = [
    'Reference the following translations:',
    'Tottenham translates to 토트넘',
    '£105m translates to 1억 500만 파운드',
    'owners translates to 구단주',
    '',
    'Translate the following text into Korean. Note that you must ONLY output the translated result without any additional explanation:',
    '',
    LEAD,
  ].join('\n');
  assert.deepEqual(messages, [{ role: 'user', content }]);
});

test('a wrong fee is refused on every attempt, and no two attempts are alike', async (t) => {
  const { translator, server } = await setUp(t, { [LEAD]: KOREAN[LEAD].replace('파운드', '유로') });
  for (const attempt of [0, 1, 2]) {
    const translation = await translator.translate(jobFor({ text: LEAD }, attempt));
    assert.match(outcomeOf(translation), /^refused: .*1억 500만 유로 is not in the original/);
  }
  assert.equal(new Set(server.requests.map((request) => JSON.stringify(request))).size, 3);
});

test('a fault in the summary refuses the post, and one in the detail ends it early', async (t) => {
  const answers: Record<string, Answer> = {
    ...KOREAN,
    [SECOND]: '공사는 올해 시작된다.',
    [THIRD]: { cutOff: '팬들의 의견도' },
  };
  const { translator } = await setUp(t, answers);
  assert.match(outcomeOf(await translator.translate(jobFor(ARTICLE))), /^refused: .*negation/);
  answers[SECOND] = KOREAN[SECOND];
  const copy = copyOf(await translator.translate(jobFor(ARTICLE, 1)));
  assert.equal(copy.detailKo, copy.summaryKo);
});

test("the model's own words are remembered, and checked again at each recall", async (t) => {
  const memory = memoryOf({ [SECOND]: '공사는 올해 시작된다.' });
  const { translator } = await setUp(t, KOREAN, { memory });
  const job = jobFor({ text: SECOND });
  assert.match(outcomeOf(await translator.translate({ ...job, memoryOnly: true })), /^unavailable/);
  assert.equal(copyOf(await translator.translate(job)).summaryKo, '공사는 올해 시작되지 않는다.');
  assert.equal(await memory.recall(SECOND), KOREAN[SECOND]);
});

test('a last line that calls the deal off is part of the summary', async (t) => {
  const korean = {
    'Chelsea agree Adam Wharton fee': '첼시, 아담 워튼 이적료에 합의했습니다',
    'Chelsea agreed a fee for Adam Wharton.': '첼시는 아담 워튼의 이적료에 합의했습니다.',
    'A medical is booked in London.': '메디컬은 런던에서 예정돼 있습니다.',
    'The move has collapsed.': '이적은 무산됐습니다.',
  };
  const [title, ...body] = Object.keys(korean);
  const { translator } = await setUp(t, korean);
  assert.equal(
    copyOf(await translator.translate(jobFor({ title, text: body.join(' ') }))).summaryKo,
    '첼시는 아담 워튼의 이적료에 합의했다. 이적은 무산됐다.',
  );
});

test('a sentence that the model split in two is in the summary whole or not at all', async (t) => {
  const { translator } = await setUp(t, {
    ...KOREAN,
    [SECOND]: '공사가 시작됩니다. 올해는 아닙니다.',
  });
  const { summaryKo, detailKo } = copyOf(await translator.translate(jobFor(ARTICLE)));
  assert.doesNotMatch(summaryKo, /공사/);
  assert.match(detailKo, /공사가 시작된다\. 올해는 아니다\./);
});

test("a column's other news is no summary of its headline", () => {
  const title = 'Cole Palmer is happy at Chelsea';
  const text = 'Bukayo Saka trains with Arsenal again. Cole Palmer likes his new role. He scores.';
  assert.deepEqual(sentencesToTranslate(jobFor({ title, text }).understanding), [
    title,
    'Cole Palmer likes his new role.',
  ]);
});

test('a lead that is too long is shortened in English and translated again', async (t) => {
  const clause = 'Tottenham will rebuild the north stand';
  const whole = `${clause} after a long review of ticket prices, transport links, safety rules, local jobs, noise levels and the wishes of residents and businesses around the ground.`;
  const wholeKo =
    '토트넘은 입장권 수요와 대중교통 연결, 경기장 안전 규정, 지역 일자리, 소음 수준, 그리고 경기장 주변에 사는 주민들과 그곳에서 일하는 상인들의 여러 가지 바람을 오랜 기간에 걸쳐 꼼꼼하게 검토한 끝에 북쪽 관중석을 새로 짓는다.';
  const { translator } = await setUp(t, {
    ...KOREAN,
    [whole]: wholeKo,
    [`${clause}.`]: '토트넘은 북쪽 관중석을 새로 짓는다.',
  });
  const copy = copyOf(await translator.translate(jobFor({ title: HEADLINE, text: whole })));
  assert.deepEqual(
    [copy.summaryKo, copy.detailKo],
    ['토트넘은 북쪽 관중석을 새로 짓는다.', wholeKo],
  );
});

test("a named speaker's words become the highlight", async (t) => {
  const text = 'Bukayo Saka said: "Arsenal are ready to win the league."';
  const { translator } = await setUp(t, {
    [text]: '부카요 사카는 "아스날은 리그에서 우승할 준비가 됐다"고 말했다.',
  });
  const { highlight } = copyOf(await translator.translate(jobFor({ text })));
  assert.ok(highlight?.kind === 'quote');
  assert.deepEqual(
    [highlight.text, highlight.speaker, highlight.club?.id],
    ['아스날은 리그에서 우승할 준비가 됐다', '부카요 사카', 'arsenal'],
  );
});

test('오피셜 is dropped from a post that is not official', async (t) => {
  const text = 'Chelsea are in talks with Adam Wharton.';
  const { translator } = await setUp(t, { [text]: '[오피셜] 첼시가 아담 워튼과 협상 중이다.' });
  assert.doesNotMatch(
    JSON.stringify(copyOf(await translator.translate(jobFor({ text })))),
    /오피셜/,
  );
});

test("lengthening adds to the detail and leaves the writer's words alone", async (t) => {
  const { translator } = await setUp(t, KOREAN);
  const written = {
    titleKo: '제목',
    summaryKo: '요약이다.',
    detailKo: '요약이다.',
    highlight: null,
    originalSentences: [HEADLINE, LEAD],
  };
  assert.deepEqual(copyOf(await translator.lengthen(jobFor(ARTICLE), written)), {
    ...written,
    detailKo: '요약이다. 공사는 올해 시작되지 않는다. 팬들의 의견도 듣는다.',
    originalSentences: [HEADLINE, LEAD, SECOND, THIRD],
  });
});

test('with no model, only a post whose sentences are remembered is written', async () => {
  const job = jobFor(ARTICLE);
  assert.deepEqual(sentencesToTranslate(job.understanding), Object.keys(KOREAN));
  const translator = createTranslator({ kind: 'none' }, { ...basics, memory: memoryOf(KOREAN) });
  assert.equal(outcomeOf(await translator.translate(job)), 'written');
  const other = await translator.translate(jobFor({ text: 'Chelsea trained well this week.' }));
  assert.match(outcomeOf(other), /^unavailable: .*TRANSLATOR_MODEL/);
});

for (const [state, answer, cause] of [
  ['hangs', { hang: true }, /no answer in/],
  ['is still loading', { status: 503 }, /answered 503/],
  ['is not a chat server', { status: 200 }, /chat completion/],
] as const) {
  test(`a server that ${state} never costs an attempt`, async (t) => {
    const { translator } = await setUp(t, () => answer, 'hang' in answer ? { timeoutMs: 30 } : {});
    for (let round = 0; round < 3; round += 1) {
      const outcome = outcomeOf(await translator.translate(jobFor(ARTICLE)));
      assert.match(outcome, /^unavailable/);
      assert.match(outcome, cause);
    }
  });
}

test('a dead server is unavailable', async (t) => {
  const { translator, server } = await setUp(t, KOREAN);
  await server.close();
  assert.match(
    outcomeOf(await translator.translate(jobFor(ARTICLE))),
    /^unavailable: .*ECONNREFUSED/,
  );
});

test('a post that alone breaks a working server is refused from its second try', async (t) => {
  const { translator } = await setUp(t, { [LEAD]: { status: 500 } });
  const tryOnce = async () => (await translator.translate(jobFor({ text: LEAD }))).outcome;
  assert.deepEqual(
    [await tryOnce(), await tryOnce(), await tryOnce()],
    ['unavailable', 'refused', 'refused'],
  );
});

test('closing ends a call that is under way', async (t) => {
  const { translator } = await setUp(t, () => {
    void translator.close();
    return { hang: true };
  });
  assert.match(outcomeOf(await translator.translate(jobFor(ARTICLE))), /^unavailable: .*closed/);
});
