import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SUMMARY_MAX_LENGTH } from '@/contract/limits';
import { highlight as highlightSchema } from '@/contract/schemas/highlight';
import { visibleLength } from '@/contract/text';
import { amountInKorean } from '../korean';
import { copyOf, understood, written } from './testing/written';

const SEEDED = { seed: 20270106, numRuns: 150 };

test('a headline and its body make one item, which names the sentences that it used', () => {
  const title = 'Adam Wharton: Chelsea agree £60m deal for Crystal Palace midfielder';
  const lead = 'Chelsea agree a deal to sign Adam Wharton for £55m plus £5m in add-ons';
  const medical = 'the 22-year-old will have a medical on Thursday';
  const copy = written({ title, text: `${lead}; he grew up in Blackburn; ${medical}` });
  assert.equal(copy.titleKo, '첼시, 워튼 영입 합의… 5,500만 파운드+옵션');
  assert.equal(
    copy.summaryKo,
    '첼시가 크리스탈 팰리스의 22세 미드필더 아담 워튼 영입에 합의했다. 이적료는 5,500만 파운드에 옵션 500만 파운드가 붙는 조건이고, 메디컬은 목요일(현지 시간) 진행될 예정이다.',
  );
  assert.deepEqual(copy.originalSentences, [title, lead, medical]);
  assert.ok(copy.highlight?.kind === 'move');
  const { from, to, fee, state } = copy.highlight;
  assert.deepEqual([from?.id, to.id, state], ['crystal-palace', 'chelsea', '영입 합의']);
  assert.deepEqual(fee, { qualifier: '기본', figure: '5,500', unit: '만 파운드' });
});

test("only a club's announcement is 오피셜", () => {
  const text = 'We are delighted to announce the signing of Adam Wharton on a five-year contract.';
  const announced = written({ sourceName: 'Chelsea', text });
  assert.equal(announced.titleKo, '[오피셜] 첼시, 워튼 영입… 5년 계약');
  assert.equal(announced.highlight?.kind, 'official');
  assert.equal(written('Chelsea have signed Adam Wharton.').titleKo, '첼시, 워튼 영입');
  assert.doesNotMatch(written('Chelsea confirm talks to sign Adam Wharton.').titleKo, /오피셜/);
});

test('"here we go soon" is not HERE WE GO', () => {
  const { titleKo } = written('Chelsea agree deal to sign Adam Wharton. Here we go, soon.');
  assert.equal(titleKo, '첼시, 워튼 영입 합의');
});

test('words in scare quotes are passed on as a report', () => {
  const { titleKo, summaryKo } = written({ title: "Chelsea 'agree' deal to sign Adam Wharton" });
  assert.equal(titleKo, '첼시, 워튼 영입 합의설');
  assert.equal(summaryKo, '첼시가 아담 워튼 영입에 합의한 것으로 알려졌다.');
});

test('the stage is the furthest step that is reached or booked', () => {
  const stages = {
    'Chelsea are preparing a bid for Adam Wharton.': 'none',
    'Crystal Palace reject bid from Chelsea for Adam Wharton.': 'offer',
    'Adam Wharton has agreed personal terms with Chelsea.': 'personal_terms',
    'Adam Wharton to Chelsea, here we go! Medical booked on Monday.': 'medical',
    'Chelsea sign Adam Wharton.': 'official',
  };
  for (const [post, stage] of Object.entries(stages)) {
    assert.equal(understood(post).transferStage, stage, post);
  }
});

const CURRENCIES = { '£': 'GBP', '€': 'EUR', $: 'USD' } as const;
const PRICED = [
  'Chelsea sign Adam Wharton for @.',
  'Chelsea agree @ deal to sign Adam Wharton.',
  'Chelsea make @ bid for Adam Wharton.',
  'Crystal Palace reject @ offer from Chelsea for Adam Wharton.',
  'Crystal Palace value Adam Wharton at @.',
  'Adam Wharton joins Hull on loan with a @ option to buy.',
];

test('every amount survives, in its own currency, and none is added', () => {
  const symbols = fc.constantFrom('£' as const, '€' as const, '$' as const);
  fc.assert(
    fc.property(
      fc.constantFrom(...PRICED),
      symbols,
      fc.integer({ min: 1, max: 2500 }),
      (form, symbol, tenths) => {
        const { titleKo, detailKo } = written(form.replace('@', () => `${symbol}${tenths / 10}m`));
        const amount = amountInKorean({
          value: tenths * 100_000,
          upTo: null,
          currency: CURRENCIES[symbol],
        });
        assert.ok(detailKo.includes(amount), detailKo);
        assert.doesNotMatch(`${titleKo} ${detailKo}`.replaceAll(amount, ''), /\d/);
      },
    ),
    SEEDED,
  );
});

/** A subject, then its act as a base form and as a participle. */
const ACTS = [
  ['Chelsea', 'sign Adam Wharton', 'signed Adam Wharton'],
  ['Chelsea', 'agree a deal to sign Adam Wharton', 'agreed a deal to sign Adam Wharton'],
  ['Chelsea', 'make a £50m bid for Adam Wharton', 'made a £50m bid for Adam Wharton'],
  ['Chelsea', 'open talks to sign Adam Wharton', 'opened talks to sign Adam Wharton'],
  ['Everton', 'accept a bid for Jake Rowntree', 'accepted a bid for Jake Rowntree'],
  ['Fulham', 'sack Thomas Frank', 'sacked Thomas Frank'],
  ['Fulham', 'appoint Thomas Frank as manager', 'appointed Thomas Frank as manager'],
  ['Adam Wharton', 'join Chelsea', 'joined Chelsea'],
  ['Adam Wharton', 'leave Crystal Palace', 'left Crystal Palace'],
  ['Adam Wharton', 'agree personal terms with Chelsea', 'agreed personal terms with Chelsea'],
  ['Adam Wharton', 'pass a medical at Chelsea', 'passed a medical at Chelsea'],
  ['Bukayo Saka', 'sign a new contract', 'signed a new contract'],
  ['Bukayo Saka', 'suffer a knee injury', 'suffered a knee injury'],
  ['Arsenal', 'beat Everton 2-1', 'beaten Everton 2-1'],
] as const;
const BEFORE_BASE = [
  'will not',
  "won't",
  'did not',
  'are unlikely to',
  'have no plans to',
  'refuse to',
  'are yet to',
];
const BEFORE_PARTICIPLE = [
  'have not',
  "haven't",
  'have never',
  'have not yet',
  'have nearly',
  'should have',
];
const SAYS_NO = /않|없|안 |아직|낮/;

test('a negated sentence is told as no, or not told', () => {
  for (const [subject, base, participle] of ACTS) {
    written(`${subject} have ${participle}.`);
    const posts = [
      ...BEFORE_BASE.map((words) => `${subject} ${words} ${base}.`),
      ...BEFORE_PARTICIPLE.map((words) => `${subject} ${words} ${participle}.`),
      `It is not true that ${subject} have ${participle}.`,
      `${subject} have ${participle} - not true.`,
    ];
    for (const post of posts) {
      const copy = copyOf(post);
      if (copy)
        for (const text of [copy.titleKo, copy.summaryKo]) assert.match(text, SAYS_NO, post);
    }
  }
});

test('a question or a condition is never an event', () => {
  const frames = [
    '@?',
    'Have @?',
    'If @, all is well.',
    '@ unless talks fail.',
    'Imagine @.',
    '@, fans believe.',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTS),
      fc.constantFrom(...frames),
      fc.boolean(),
      ([subject, base, participle], frame, future) => {
        const clause = future ? `${subject} will ${base}` : `${subject} have ${participle}`;
        assert.equal(copyOf(frame.replace('@', clause)), null);
      },
    ),
    SEEDED,
  );
});

const PIECES = [
  'from Crystal Palace',
  'on loan',
  'for £60m plus £5m in add-ons',
  'on a five-year deal',
  'until June 2031',
  'with an option to buy',
  'plus 20% sell-on clause',
  '. Medical booked on Monday',
  '. Personal terms agreed',
  '. No bid yet',
  ', here we go',
  'and Marc Guehi',
];

test('whatever the terms, the limits hold and the Korean is whole', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTS),
      fc.shuffledSubarray(PIECES),
      ([subject, , participle], pieces) => {
        const copy = copyOf(
          `${subject} have ${participle} ${pieces.join(' ')}.`.replace(/ ([.,])/g, '$1'),
        );
        if (!copy) return;
        assert.ok(visibleLength(copy.titleKo) <= 60, copy.titleKo);
        assert.ok(visibleLength(copy.summaryKo) <= SUMMARY_MAX_LENGTH);
        assert.match(copy.summaryKo, /^(?:[^.]+다\. ?){1,2}$/);
        assert.ok(copy.detailKo.startsWith(copy.summaryKo));
        assert.doesNotMatch(copy.titleKo + copy.detailKo, /undefined|[{}|]| {2}/);
        highlightSchema.nullable().parse(copy.highlight);
      },
    ),
    { ...SEEDED, numRuns: 400 },
  );
});

test('very long and very ambiguous sentences are given up, not ground through', () => {
  assert.equal(copyOf(`Chelsea sign Adam Wharton ${'on loan '.repeat(5000)}`), null);
  assert.equal(copyOf(`Chelsea agree ${'loan '.repeat(80)}x`), null);
  assert.equal(copyOf(`${'new '.repeat(85)}x. `.repeat(50)), null);
});
