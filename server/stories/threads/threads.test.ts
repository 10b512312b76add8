import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Happening } from '@/server/ingest/understand/happening';
import { creditsIn } from '@/server/posters/record';
import type { Member } from '../members';
import { type Outline, outlineThreads } from '../outline';
import { club, deal, discipline, fitness, result } from '../testing/happenings';

const [HOUR, DAY] = [1, 24];

/** A happening, or one with the hours since the report before it and its source. */
type Told = Happening | [happening: Happening, hoursLater: number, source?: string];

/** An hour apart and each from another source, unless told otherwise. */
function itemsOf(reports: Told[]): Member[] {
  let hours = 0;
  return reports.map((told, at) => {
    const [happening, later = HOUR, source = `source-${at}`] = Array.isArray(told) ? told : [told];
    const sortAt = new Date(Date.UTC(2027, 0, 1) + (hours += later) * 3_600_000);
    return {
      ...{ id: `item-${at}`, originalUrl: `https://news.example/${at}`, status: 'published' },
      ...{ sortAt, postedAt: sortAt, publishedAt: sortAt, postedDateOnly: false, gossip: false },
      ...{
        sourceKey: source,
        posterIds: [source],
        byline: { authors: [], outlet: null, cited: null },
      },
      ...{ happening, people: [], clubIds: [], teamIds: [], clusterId: null, developmentId: null },
    };
  });
}

/** Such as `bid×2 (talks) *done`: its reports, whether it is late, and the deciding one. */
function shapeOf(thread: Outline[]): string {
  const deciding = thread
    .filter(({ overtakenBy }) => !overtakenBy)
    .reduce((best, next) => (next.computed.weight >= best.computed.weight ? next : best));
  return thread
    .map((outline) => {
      const { computed, items } = outline;
      const name = `${computed.step ?? 'none'}${items.length > 1 ? `×${items.length}` : ''}`;
      return computed.late ? `(${name})` : outline === deciding ? `*${name}` : name;
    })
    .join(' ');
}

const [chelsea, spurs] = [{ to: 'chelsea' }, { to: 'tottenham' }];
const renewal = { matter: 'contract', from: null } as const;
const job = { matter: 'job', from: null } as const;
const sacking = { matter: 'job', from: 'arsenal', to: null } as const;
const bid = (fee?: number, terms = {}) => deal('bid', { fee, ...terms });
const refusal = (fee?: number, terms = {}) => deal('bidRejected', { fee, ...terms });

// prettier-ignore
const CASES: [string, Told[], string][] = [
  ['the same bid, with another fee', [bid(40), bid(45)], '*bid×2'],
  ['two bids and their rejections', [bid(40), refusal(40), bid(50), refusal(50)], 'bid bid_rejected bid *bid_rejected'],
  ['the same with no fees', [bid(), refusal(), bid(), refusal()], 'bid bid_rejected bid *bid_rejected'],
  ['a slow outlet’s first bid', [bid(40), refusal(), bid(40)], 'bid×2 *bid_rejected'],
  ['a slow outlet’s first rejection', [bid(40), refusal(40), bid(50), refusal(40)], 'bid bid_rejected×2 *bid'],
  ['a bid heard of after its rejection', [refusal(40), bid(40)], '*bid_rejected (bid)'],
  ['a second bid rejected, by its fee', [refusal(40), refusal(40), refusal(50)], 'bid_rejected×2 *bid_rejected'],
  ['a second bid rejected, by its number', [refusal(), refusal(0, { attempt: 2 }), refusal(0, { attempt: 2 })], 'bid_rejected *bid_rejected×2'],
  ['an improved bid, told twice', [bid(40), bid(50, { improved: true }), bid(0, { improved: true })], 'bid *bid×2'],
  ['a higher bid from the same source', [[bid(40), HOUR, 'one'], [bid(50), HOUR, 'one']], 'bid *bid'],
  ['another bid a week later', [bid(40), [bid(), 7 * DAY]], 'bid *bid'],
  ['a deal from bid to announcement', [bid(), deal('agreed'), deal('agreed', { hereWeGo: true }), deal('medical'), deal('done')], 'bid agreed here_we_go medical *done'],
  ['HERE WE GO after personal terms', [deal('personalTerms'), deal('personalTerms', { hereWeGo: true })], 'personal_terms *here_we_go'],
  ['HERE WE GO with a medical booked', [deal('medical', { hereWeGo: true }), deal('agreed'), deal('medical', { hereWeGo: true })], 'here_we_go×2 *medical'],
  ['personal terms before the bid', [deal('personalTerms'), bid(), deal('agreed')], 'personal_terms bid *agreed'],
  ['a signing, then slow talks and interest', [deal('done'), deal('talks'), deal('interest', spurs)], '*done (talks) (interest)'],
  ['slow talks join the talks', [deal('talks'), deal('done'), deal('talks')], 'talks×2 *done'],
  ['a farewell is the signing', [deal('done'), deal('left', { to: null })], '*done×2'],
  ['a farewell before the signing', [deal('agreed'), deal('leaving', { to: null })], '*agreed (leaving)'],
  ['a wish to leave, then talks', [deal('leaving', { to: null }), deal('interest'), deal('talks', spurs)], 'leaving interest *talks'],
  ['a rumoured deal, a real rejection and the real deal', [deal('agreed', { hedged: true }), [refusal(), DAY], [deal('agreed'), DAY], deal('agreed', { hedged: true })], 'agreed bid_rejected *agreed×2'],
  ['a relayed deal, then another outlet’s own', [deal('agreed', { hedged: true }), deal('agreed')], '*agreed×2'],
  ['rumoured talks, then reported ones', [deal('talks', { hedged: true }), [deal('talks'), DAY]], '*talks×2'],
  ['a rejection, an hour and days after an agreement', [deal('agreed'), refusal(), deal('agreed', chelsea), [refusal(0, chelsea), 3 * DAY]], '*agreed (bid_rejected) agreed bid_rejected'],
  ['a reporter’s "done", and the announcement days later', [deal('done', { announced: false }), [deal('done'), 2 * DAY], deal('done')], 'done *done×2'],
  ['the same within the hour', [deal('done', { announced: false }), deal('done')], '*done×2'],
  ['gossip that a club has given up', [bid(), deal('off', { ...spurs, hedged: true })], '*bid off'],
  ['a collapse, then new talks', [deal('talks'), deal('medical'), deal('off'), deal('talks')], 'talks medical off *talks'],
  ['a collapse, then another club’s talks', [deal('medical'), deal('off'), deal('talks', chelsea)], 'medical off *talks'],
  ['a collapse outweighs the rumours after it', [refusal(30, chelsea), deal('medical'), deal('off'), deal('interest', spurs)], 'bid_rejected medical *off interest'],
  ['a slow outlet does not revive a deal', [deal('medical'), deal('off'), deal('medical')], 'medical×2 *off'],
  ['a deal is revived the next day', [deal('agreed'), deal('off'), [deal('agreed'), DAY]], 'agreed off *agreed'],
  ['a collapse that names no club', [deal('interest', spurs), deal('medical'), deal('off', { to: null })], 'interest medical *off'],
  ['a hijack', [deal('agreed', spurs), deal('agreed'), deal('off', spurs)], 'agreed *agreed off'],
  ['a signing that is called off', [deal('done'), deal('off')], 'done *off'],
  ['a bid outweighs newer interest', [bid(), deal('interest', spurs)], '*bid interest'],
  ['until nothing is heard of it for weeks', [bid(), [deal('interest', spurs), 20 * DAY]], 'bid *interest'],
  ['the next window', [deal('done'), [deal('interest', spurs), 150 * DAY]], '*done | *interest'],
  ['a loan onwards', [deal('done'), deal('done', { to: 'leeds', from: 'arsenal', loan: true })], '*done | *done'],
  ['an asking price is no event', [bid(), deal('stance')], '*bid | *none'],
  ['talks, then a new contract', [deal('talks', renewal), deal('done', renewal), deal('done', renewal)], 'talks *done×2'],
  ['a sacking told two ways', [deal('staying', sacking), deal('sacked', sacking), deal('left', sacking), deal('leaving', sacking)], 'staying *sacked×2 (leaving)'],
  ['a sacking, then another job', [deal('sacked', sacking), deal('interest', { ...job, ...spurs }), deal('done', { ...job, ...chelsea })], 'sacked interest *done'],
  ['an injury, its length and a return', [fitness('injured'), fitness('out', { length: 42 }), fitness('injured'), fitness('out', { length: 56 }), [fitness('fit'), 40 * DAY]], 'injured out×3 *fit'],
  ['a toe, a foot, and later a knee', [fitness('out', { injury: 'toe' }), fitness('out', { injury: 'foot' }), [fitness('out', { injury: 'knee' }), 2 * DAY]], 'out×2 *out'],
  ['one match with its score misread', [result('arsenal', 'fulham', [2, 1]), result('arsenal', 'fulham', [2, 2])], '*result×2'],
  ['a setback', [fitness('out', { length: 14 }), [fitness('out', { length: 90 }), 10 * DAY]], 'out *out'],
  ['a doubt before each of two matches', [fitness('doubtful'), [fitness('doubtful'), 7 * DAY]], 'doubtful *doubtful'],
  ['a red card and its ban', [discipline('sentOff'), discipline('banned'), discipline('sentOff'), discipline('atRisk')], 'sent_off×2 *banned (at_risk)'],
  ['one match, told from either side', [result('arsenal', 'fulham', [2, 1]), result('fulham', 'arsenal', [1, 2]), result('arsenal', 'fulham', null)], '*result×3'],
  ['the same clubs in the cup that week', [result('arsenal', 'fulham', [2, 1]), [result('arsenal', 'fulham', [0, 0]), 3 * DAY]], '*result | *result'],
  ['three matters of one player', [fitness('injured'), deal('done', renewal), result('arsenal', 'fulham', [2, 0])], '*injured | *done | *result'],
  ['two players', [bid(), bid(0, { person: 'Bo Lindqvist' })], '*bid | *bid'],
  ['one player in two spellings', [bid(0, { person: 'Bo Göransson' }), bid(0, { person: 'Bo Goransson' })], '*bid×2'],
];

for (const [name, reports, expected] of CASES) {
  test(name, () =>
    assert.equal(outlineThreads(itemsOf(reports)).map(shapeOf).join(' | '), expected),
  );
}

test("an agreement does not take a bid's fee", () => {
  const [thread] = outlineThreads(itemsOf([bid(40), deal('agreed')]));
  assert.equal(thread.at(-1).computed.facts.fee, null);
});

test('a report that leaves the buyer open is of the suitor that others name', () => {
  const open = deal('talks', { to: null, from: null });
  const items = itemsOf([open, deal('talks'), open]);
  items[0].clubIds = ['fulham', 'arsenal'];
  items[2].clubIds = ['fulham', 'chelsea'];
  assert.deepEqual(outlineThreads(items).map(shapeOf), ['talks×2 *talks']);
});

test("the track and the fee follow the suitor's own course", () => {
  const reports = [
    deal('personalTerms'),
    bid(40),
    refusal(),
    bid(60, chelsea),
    bid(),
    deal('agreed', { fee: 50 }),
    deal('medical'),
  ];
  const [thread] = outlineThreads(itemsOf(reports));
  assert.deepEqual(
    thread.map(({ computed: { facts } }) => [
      facts.track.furthest,
      facts.track.halted,
      facts.fee && facts.fee.amount / 1e6,
    ]),
    [
      ['personal_terms', false, null],
      ['personal_terms', false, 40],
      ['personal_terms', true, 40],
      ['bid', false, 60],
      ['personal_terms', false, null],
      ['personal_terms', false, 50],
      ['medical', false, 50],
    ],
  );
  assert.deepEqual(thread.at(-1).computed.facts.track.reached, [
    'personal_terms',
    'bid',
    'agreed',
    'medical',
  ]);
});

const anyHappening: fc.Arbitrary<Happening> = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .tuple(
        fc.constantFrom(
          ...([
            'stance',
            'interest',
            'talks',
            'bid',
            'bidRejected',
            'bidAccepted',
            'agreed',
            'personalTerms',
          ] as const),
          ...([
            'medical',
            'done',
            'off',
            'denied',
            'staying',
            'leaving',
            'left',
            'sacked',
          ] as const),
        ),
        fc.record({
          matter: fc.constantFrom(...(['move', 'move', 'move', 'contract', 'job'] as const)),
          to: fc.constantFrom('arsenal', 'chelsea', null),
          from: fc.constantFrom('fulham', 'arsenal', null),
          fee: fc.constantFrom(0, 40, 50),
          hereWeGo: fc.boolean(),
          improved: fc.boolean(),
        }),
      )
      .map(([step, terms]) => deal(step, terms)),
  },
  fc
    .tuple(
      fc.constantFrom(...(['doubtful', 'out', 'returning', 'fit'] as const)),
      fc.constantFrom(null, 7, 60),
    )
    .map(([step, length]) => fitness(step, { length })),
  fc
    .constantFrom(...(['sentOff', 'atRisk', 'banned', 'cleared'] as const))
    .map((step) => discipline(step, { club: club('fulham') })),
  fc
    .constantFrom<[number, number] | null>([1, 0], [2, 2], null)
    .map((score) => result('arsenal', 'fulham', score)),
);
const anyReports = fc.array(
  fc.tuple(
    anyHappening,
    fc.constantFrom(0, HOUR, 2 * DAY, 20 * DAY, 70 * DAY),
    fc.constantFrom('one', 'two', 'three'),
  ),
  { minLength: 1, maxLength: 25 },
);

function everythingOf(items: Member[]): string[] {
  const urls = (outline: Outline | null) => outline?.items.map(({ originalUrl }) => originalUrl);
  const threads = outlineThreads(items).map((thread) => [
    thread.map((outline) => [
      {
        ...outline.computed,
        firstItemId: items.find(({ id }) => id === outline.computed.firstItemId)?.originalUrl,
      },
      urls(outline),
      urls(outline.overtakenBy),
    ]),
    creditsIn(thread).map(({ item, posterId, count }) => [item.originalUrl, posterId, count]),
  ]);
  return threads.map((thread) => JSON.stringify(thread)).sort();
}

test('no order of arrival changes a thread, even among reports of one minute', () => {
  const arrivals = anyReports
    .map(itemsOf)
    .chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );
  fc.assert(
    fc.property(arrivals, ([items, shuffled]) => {
      const arrived = shuffled.map((item, at) => ({
        ...item,
        id: `arrival-${at}`,
        publishedAt: new Date(at),
      }));
      assert.deepEqual(everythingOf(arrived), everythingOf(items));
    }),
    { seed: 20, numRuns: 400 },
  );
});

test('each item is in one development, and each is overtaken only by one that stands', () => {
  fc.assert(
    fc.property(anyReports.map(itemsOf), (items) => {
      const outlines = outlineThreads(items).flat();
      assert.deepEqual(
        outlines.flatMap((outline) => outline.items.map(({ id }) => id)).sort(),
        items.map(({ id }) => id).sort(),
      );
      for (const outline of outlines) {
        const standing = outline.overtakenBy ?? outline;
        assert.deepEqual([standing.overtakenBy, standing.computed.late], [null, false]);
      }
    }),
    { seed: 20, numRuns: 400 },
  );
});
