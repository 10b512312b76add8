import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { clubPage, personPage, posterPage } from '@/contract/schemas/lookup';
import { RECORD_COUNTS } from '@/contract/steps';
import { previousWindowClosed } from '../clubs/window';
import { storeMatch } from '../matches/testing/matches';
import { club, deal, discipline, fitness, result } from '../stories/testing/happenings';
import { report } from '../stories/testing/report';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
before(async () => (server = await startTestServer({ frozenAt: '2027-01-20T12:00:00Z' })));
after(() => server.stop());

const daysAgo = (days) => new Date(server.context.clock().getTime() - days * 86_400_000);
const get = async (path) => (await server.guest.get(path)).body;
const listed = async (query) => (await get(`/news?${query}`)).items.map(({ id }) => id);

test("a person's page opens with each suitor's step and fee, above a timeline of weeks", async () => {
  const person = 'Jean-Philippe Mateta';
  const tell = (step, to, days, terms = {}, sourceName = 'Touchline Post') =>
    report(server, deal(step, { person, to, from: 'crystal-palace', ...terms }), {
      postedAt: daysAgo(days),
      sourceName,
    });
  const bid = await tell('bid', 'everton', 12, { fee: 35 });
  const echo = await tell('bid', 'everton', 11.9, {}, 'Harbour Mail');
  await tell('bidRejected', 'everton', 11);
  await tell('agreed', 'leeds', 5, { fee: 30 });
  await tell('off', 'leeds', 1);
  const hidden = await tell('interest', 'fulham', 0.5);
  await server.changeItem(hidden.id, { status: 'hidden' });
  const highlight = {
    kind: 'injury',
    person: '마테타',
    club: null,
    injury: '무릎 부상',
    timeOut: '6주',
  } as const;
  await report(server, fitness('out', { person, club: club('crystal-palace'), length: 42 }), {
    highlight,
  });
  const waiting = await server.storeItem({ people: [person], status: 'pending' });
  await server.storeItem({ people: [person], status: 'failed' });

  const page = personPage.strict().parse(await get('/people/jean-philippe-mateta'));
  const [injury, move] = page.threads;
  assert.deepEqual([page.threads.length, injury.standing.deciding.fact], [2, '무릎 부상 · 6주']);
  assert.deepEqual(
    move.standing.suitors.map(({ suitor, label, fact }) => [suitor.club.id, label, fact]),
    [
      ['leeds', '무산', '3,000만 파운드'],
      ['everton', '제안 거절', '3,500만 파운드'],
    ],
  );
  assert.equal(move.standing.deciding.step, 'off');
  assert.deepEqual(
    move.developments.map(({ step }) => step),
    ['off', 'agreed', 'bid_rejected', 'bid'],
  );
  assert.deepEqual(
    move.developments.at(-1).reports.map(({ id, first }) => [id, first]),
    [
      [bid.id, true],
      [echo.id, false],
    ],
  );
  assert.deepEqual(
    page.waiting.map(({ id }) => id),
    [waiting.id],
  );
  assert.equal((await listed('person=jean-philippe-mateta')).length, 6);
  assert.deepEqual(await listed('person=jean-philippe-mateta&team=arsenal'), []);
});

test("one player's injury, new contract and two goals are three threads", async () => {
  const person = 'Bo Lindqvist';
  await report(server, fitness('injured', { person, club: club('chelsea') }));
  await report(server, deal('done', { person, matter: 'contract', to: 'chelsea', from: null }));
  await report(server, result('chelsea', 'fulham', [2, 0]), { people: [person] });
  const { nameKo, threads } = await get('/people/bo-lindqvist');
  assert.deepEqual(
    [nameKo, threads.map(({ matter, developments }) => [matter, developments.length])],
    [
      null,
      [
        ['match', 1],
        ['contract', 1],
        ['fitness', 1],
      ],
    ],
  );
});

test('what is stored is the same for any order of arrival, and after any hiding is undone', async () => {
  const saga = (person) => [
    ...[deal('bid', { person, fee: 30 }), deal('bid', { person }), deal('bidRejected', { person })],
    ...[deal('agreed', { person, to: 'chelsea' }), deal('off', { person, to: 'chelsea' })],
    ...[
      deal('done', { person }),
      fitness('injured', { person, club: club('arsenal') }),
      deal('talks', { person }),
    ],
  ];
  const start = daysAgo(14).getTime();
  const outcomes = [];
  const places = [...saga('').keys()];
  for (const [run, order] of [
    places,
    ...fc.sample(fc.shuffledSubarray(places, { minLength: 8 }), { seed: 20, numRuns: 3 }),
  ].entries()) {
    const person = `Runner ${run}`;
    const items = [];
    for (const at of order) {
      const fields = {
        postedAt: new Date(start + at * 40 * 3_600_000),
        sourceName: `Paper ${at % 3}`,
        titleKo: `보도 ${at}`,
      };
      items.push(await report(server, saga(person)[at], fields));
    }
    for (const status of ['hidden', 'published'] as const)
      await server.changeItem(items[3].id, { status });
    const { threads } = await get(`/people/runner-${run}`);
    outcomes.push(
      threads.map(({ standing, developments }) => [
        standing.suitors.map(({ suitor, label }) => `${suitor.name} ${label}`),
        developments.map(({ step, deciding, late, reports }) => [
          step,
          deciding,
          late,
          reports.map(({ titleKo, first }) => [titleKo, first]),
        ]),
      ]),
    );
  }
  assert.deepEqual(outcomes[0][0][0], ['아스날 오피셜', '첼시 무산']);
  for (const outcome of outcomes) assert.deepEqual(outcome, outcomes[0]);
});

test("a person's items come in pages", async () => {
  const ids = [];
  for (let count = 0; count < 22; count += 1)
    ids.unshift((await server.storeItem({ people: ['Pia Page'] })).id);
  const { items, nextCursor } = await get('/news?person=pia-page');
  assert.deepEqual(
    [...items.map(({ id }) => id), ...(await listed(`person=pia-page&cursor=${nextCursor}`))],
    ids,
  );
});

test("a club's page lists this window's moves, who is out, and its matches", async () => {
  const move = (person, step, to, from, days = 0) =>
    report(server, deal(step, { person, to, from }), { postedAt: daysAgo(days) });
  const absent = (happening, days) =>
    report(server, { ...happening, club: club('liverpool') }, { postedAt: daysAgo(days) });
  await move('Last Summer', 'done', 'liverpool', 'fulham', 160);
  await move('New Signing', 'bid', 'liverpool', 'fulham', 3);
  await move('New Signing', 'done', 'liverpool', null);
  await move('Just Sold', 'done', 'everton', 'liverpool');
  await move('Two Suitors', 'bid', 'everton', 'liverpool', 1);
  await move('Two Suitors', 'interest', 'leeds', 'liverpool');
  await move('Still Wanted', 'talks', 'liverpool', 'leeds');
  await move('Old Rumour', 'interest', 'liverpool', 'leeds', 45);
  await move('Went Elsewhere', 'bid', 'liverpool', 'leeds', 2);
  await move('Went Elsewhere', 'done', 'everton', 'leeds');
  await move('Called Off', 'agreed', 'liverpool', 'leeds', 2);
  await move('Called Off', 'off', 'liverpool', 'leeds');
  await absent(fitness('out', { person: 'Long Out', length: 'season' }), 150);
  await absent(fitness('out', { person: 'Long Back', length: 14 }), 60);
  await absent(fitness('out', { person: 'Fit Again', length: 30 }), 9);
  await absent(fitness('fit', { person: 'Fit Again' }), 1);
  await absent(discipline('banned', { person: 'Saw Red' }), 2);
  await storeMatch(server.context, { home: 'Liverpool', away: 'Everton', played: 3000 });
  await storeMatch(server.context, { home: 'Fulham', away: 'Liverpool', played: -3000 });

  const page = clubPage.strict().parse(await get('/clubs/liverpool'));
  const rows = (list) =>
    list.map(({ name, direction, otherClub }) => [name, direction, otherClub?.club.id]);
  assert.deepEqual(rows(page.in), [['New Signing', 'in', 'fulham']]);
  assert.deepEqual(rows(page.out), [['Just Sold', 'out', 'everton']]);
  assert.deepEqual(rows(page.ongoing), [
    ['Two Suitors', 'out', 'everton'],
    ['Still Wanted', 'in', 'leeds'],
  ]);
  assert.deepEqual(
    page.absent.map(({ name }) => name),
    ['Long Out', 'Saw Red'],
  );
  assert.deepEqual([page.lastMatch.away.id, page.nextMatch.home.id], ['everton', 'fulham']);
});

test("a window's deals stay until the next window opens", () => {
  const closed = (day) => previousWindowClosed(new Date(day)).toISOString().slice(0, 10);
  assert.deepEqual(['2027-01-20', '2027-03-01', '2027-06-10', '2027-12-31'].map(closed), [
    '2026-09-03',
    '2026-09-03',
    '2027-02-05',
    '2027-02-05',
  ]);
});

test("a poster's record counts from the archive, and each count opens its items", async () => {
  const scoop = { id: 'scoop-daily', name: 'Scoop Daily', nameKo: null };
  const own = (person, step, terms = {}, fields = {}) =>
    report(server, deal(step, { person, ...terms }), { sourceName: scoop.name, ...fields });
  const other = (person, step, terms = {}, fields = {}) =>
    report(server, deal(step, { person, ...terms }), fields);
  const relay = {
    byline: { authors: [], outlet: { ...scoop, id: 'relay', name: 'Relay' }, cited: scoop },
    sourceName: 'Relay',
  };

  const right = await own('Came True', 'agreed');
  await own('Came True', 'medical');
  await other('Came True', 'agreed');
  const completion = await other('Came True', 'done');
  const hijacked = await own('Was Hijacked', 'agreed');
  await other('Was Hijacked', 'done', { to: 'chelsea' });
  const collapsed = await own('Fell Through', 'medical');
  await other('Fell Through', 'off');
  const unheard = await own('Never Again', 'agreed');
  const selfTold = await own('Own Word', 'agreed');
  await own('Own Word', 'done');
  await other('Own Word', 'done', {}, relay);
  await own('Mere Bid', 'bid');
  const relayed = await other('Was Relayed', 'bid', {}, relay);
  await other('Was Relayed', 'bid');
  await own('Idle Talk', 'agreed', {}, { gossip: true });
  await other('Idle Talk', 'agreed');

  const { record } = posterPage.strict().parse(await get('/posters/scoop-daily'));
  const { since, ...counts } = record;
  assert.deepEqual(counts, { reports: 8, firsts: 3, confirmed: 1, contradicted: 2, open: 2 });
  assert.ok(Date.parse(since) < daysAgo(159).getTime());
  const behind = (count) => listed(`poster=scoop-daily&record=${count}`);
  for (const count of RECORD_COUNTS) assert.equal((await behind(count)).length, record[count]);
  assert.deepEqual(await behind('confirmed'), [right.id]);
  assert.deepEqual(await behind('contradicted'), [collapsed.id, hijacked.id]);
  assert.deepEqual(await behind('open'), [selfTold.id, unheard.id]);
  assert.equal((await behind('firsts'))[0], relayed.id);
  assert.equal((await get('/posters/relay')).record.firsts, 0);

  await server.changeItem(completion.id, { status: 'hidden' });
  const after = (await get('/posters/scoop-daily')).record;
  assert.deepEqual([after.confirmed, after.open], [0, 3]);
});

test('a listed poster or person has a page before any report, and an unknown id a plain message', async () => {
  const { nameKo, outlet, record } = await get('/posters/david-ornstein');
  assert.deepEqual([nameKo, outlet.id, record.reports], ['데이비드 온스테인', 'the-athletic', 0]);
  assert.deepEqual((await get('/people/bukayo-saka')).threads, []);
  const { id } = await server.storeItem({ people: ['Only Hidden'] });
  await server.changeItem(id, { status: 'hidden' });
  for (const path of ['/people/only-hidden', '/people/%25', '/clubs/nowhere', '/posters/nobody']) {
    const { status, body } = await server.guest.get(path);
    assert.deepEqual([status, /^No \w+ has this id$/.test(body.message)], [404, true], path);
  }
  assert.match((await get('/news?record=firsts')).message, /needs a `poster`/);
});
