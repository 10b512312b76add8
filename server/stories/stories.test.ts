import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { reel } from '@/contract/schemas/stories';
import { rowsOf } from '../db/database';
import { newsItems } from '../db/schema/news';
import { announceNews } from '../devices/announce';
import { startTestServer, type TestServer } from '../testing/server';
import { deal, fitness, result } from './testing/happenings';
import { report } from './testing/report';

let server: TestServer;
const pushed: string[] = [];

before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-20T12:00:00Z' });
  const fan = await server.member(undefined, 'arsenal');
  const optIn = { myTeamNews: true, matchStart: false };
  await fan.put('/devices', { token: 'local-device', platform: 'ios', optIn });
  server.context.events.on('push', ({ message }) => pushed.push(message.id));
});
after(() => server.stop());

const get = async (path) => (await server.guest.get(path)).body;
const minutesAgo = (minutes) => new Date(server.context.clock().getTime() - minutes * 60_000);
const HARBOUR = { sourceName: 'Harbour Mail' };
const STAND = { sourceName: 'North Stand' };

async function tell(happening, fields = {}) {
  const item = await report(server, happening, fields);
  await announceNews(server.context, item.id);
  return item;
}

async function remark(person, fields = {}) {
  server.advance(60_000);
  const item = await server.storeItem({
    people: [person],
    titleKo: `발언 ${server.context.clock().getTime()}`,
    ...fields,
  });
  await announceNews(server.context, item.id);
  return item;
}

const notified = (...items) => items.map(({ id }) => pushed.includes(id));
const issueOf = async (item) => get(`/clusters/${(await get(`/news/${item.id}`)).clusterId}`);

/** The cards that the reels offer for these people: the lead's id, its label and the steps before. */
async function cardsOf(...people) {
  const reels = (await get('/reels?limit=50')).items.map((each) => reel.strict().parse(each));
  return reels
    .filter((each) => each.people.some(({ name }) => people.includes(name)))
    .map((each) =>
      each.developments.map(({ item, label, earlier }) => [
        (item ?? each).id,
        label,
        ...earlier.map((step) => step.label),
      ]),
    );
}

test('a signing stands when a slow outlet says "in talks" and another club is interested', async () => {
  const person = 'Ade Marsh';
  const bid = await tell(deal('bid', { person }));
  const signing = await tell(deal('done', { person }));
  const echo = await tell(deal('done', { person }), HARBOUR);
  const slow = await tell(deal('talks', { person }), STAND);
  const rival = await tell(deal('interest', { person, to: 'tottenham' }), STAND);
  const apart = await tell(deal('interest', { person, to: 'chelsea', from: null }), STAND);

  assert.deepEqual(await cardsOf(person), [[[signing.id, '오피셜', '제안']]]);
  assert.deepEqual(notified(bid, signing, echo, slow), [true, true, false, false]);
  const issue = await issueOf(rival);
  assert.deepEqual(
    [issue.titleKo, issue.deciding.item.id, issue.deciding.sourceCount, issue.sourceCount],
    [signing.titleKo, signing.id, 2, 3],
  );
  assert.equal((await issueOf(apart)).deciding.item.id, signing.id);
});

test('a story returns with each new development, and says what came before', async () => {
  const quote = await remark('Gil Boss');
  const sacked = await tell(
    deal('sacked', { person: 'Gil Boss', matter: 'job', from: 'arsenal', to: null }),
  );
  const later = await remark('Gil Boss');
  assert.deepEqual(await cardsOf('Gil Boss'), [
    [
      [sacked.id, '경질'],
      [later.id, null],
      [quote.id, null],
    ],
  ]);
  assert.deepEqual(notified(quote, sacked, later), [true, true, false]);

  const renewal = { person: 'Hal Imrie', matter: 'contract', from: null } as const;
  const told = [
    await tell(fitness('out', { person: 'Hal Imrie', length: 42 })),
    await tell(deal('talks', renewal)),
    await tell(deal('done', renewal)),
    await tell(fitness('fit', { person: 'Hal Imrie' })),
    await tell(result('arsenal', 'leeds', [2, 0]), { people: ['Hal Imrie'] }),
  ];
  assert.deepEqual(await cardsOf('Hal Imrie'), [
    [
      [told[4].id, '경기 결과'],
      [told[2].id, '재계약', '재계약 협상'],
      [told[3].id, '복귀', '결장'],
    ],
  ]);
  assert.ok(notified(...told).every(Boolean));
});

test("all of an issue's latest quotes and features are offered, and not last week's", async () => {
  const ids = [];
  for (const hours of [150, 90, 30, 4, 3, 2, 1])
    ids.unshift((await remark('Vic Talker', { postedAt: minutesAgo(hours * 60) })).id);
  assert.deepEqual(await cardsOf('Vic Talker'), [ids.slice(0, 5).map((id) => [id, null])]);
});

test('a remark that another outlet repeats word for word is one card', async () => {
  const titleKo = '떠나길 원해';
  const first = await remark('Wes Same', { titleKo });
  await remark('Wes Same', { titleKo, ...HARBOUR });
  assert.deepEqual(await cardsOf('Wes Same'), [[[first.id, null]]]);
});

test('each step of a deal notifies, and the track shows how far it has come', async () => {
  const steps = [
    ['bid'],
    ['bidRejected'],
    ['bidRejected', { attempt: 2 }],
    ['agreed'],
    ['personalTerms'],
    ['personalTerms', { hereWeGo: true }],
  ] as const;
  const shown = [];
  for (const [step, terms] of steps) {
    const { id } = await tell(deal(step, { person: 'Ivo Kestrel', ...terms }));
    const { label, track } = (await get(`/news/${id}`)).development;
    shown.push([label, track.furthest, track.halted, pushed.includes(id)]);
  }
  assert.deepEqual(shown, [
    ['제안', 'bid', false, true],
    ['제안 거절', 'bid', true, true],
    ['제안 거절', 'bid', true, true],
    ['구단 합의', 'agreed', false, true],
    ['개인 합의', 'personal_terms', false, true],
    ['HERE WE GO', 'here_we_go', false, true],
  ]);
});

test('a rumour says that it is one, and the real thing is news again', async () => {
  const person = 'Ugo Whisper';
  const interest = await tell(deal('interest', { person, to: 'chelsea' }), {
    postedAt: minutesAgo(900),
  });
  const rumour = await tell(deal('agreed', { person, hedged: true }), {
    postedAt: minutesAgo(800),
  });
  assert.deepEqual(await cardsOf(person), [
    [
      [rumour.id, '구단 합의설', '관심'],
      [interest.id, '관심'],
    ],
  ]);
  const real = await tell(deal('agreed', { person }), HARBOUR);
  assert.deepEqual(await cardsOf(person), [[[real.id, '구단 합의', '구단 합의설', '관심']]]);
  assert.deepEqual(notified(real), [true]);
});

test('a step that is published after the one that overtook it notifies nobody', async () => {
  await tell(deal('done', { person: 'Jo Tardy' }));
  assert.deepEqual(
    notified(await tell(deal('bid', { person: 'Jo Tardy' }), { postedAt: minutesAgo(90) })),
    [false],
  );
});

test('the lead and its comments stay when others repeat it, and the earliest is 첫 보도', async () => {
  const happening = deal('bid', { person: 'Kit Lead' });
  const lead = await tell(happening);
  const member = await server.member();
  await member.post('/comments', { targetType: 'news', targetId: lead.id, body: '좋은 영입' });
  const earlier = await tell(happening, { ...HARBOUR, postedAt: minutesAgo(30) });
  const card = (await get('/reels')).items.find(({ people }) => people[0].name === 'Kit Lead');
  assert.deepEqual(
    [
      card.id,
      card.developmentId,
      card.commentCount,
      card.development.sourceCount,
      card.development.firstItemId,
    ],
    [lead.id, lead.id, 1, 2, earlier.id],
  );
});

test('one match is one card, whichever players its reports lead with', async () => {
  const scorers = ['Lee One', 'Max Two', 'Ned Three'];
  const shootOut = { winner: 1, score: [3, 4] };
  const items = [];
  for (const [at, person] of scorers.entries()) {
    items.push(
      await tell(
        { ...result('everton', 'arsenal', [1, 1]), shootOut },
        { people: [person], sourceName: `Paper ${at}` },
      ),
    );
  }
  assert.deepEqual(await cardsOf(...scorers), [[[items[0].id, '경기 결과']]]);
  assert.deepEqual(notified(...items), [true, false, false]);
  const { deciding, developments } = await issueOf(items[2]);
  assert.deepEqual([deciding.item.id, deciding.sourceCount], [items[2].id, 3]);
  assert.equal(developments[0].fact, '에버튼 1-1 아스날 · 아스날 승부차기 승');
});

test('ids survive a hiding, a restoring and an edit, and the thread is computed again', async () => {
  const person = 'Oli Edit';
  const [lead, echo] = [
    await tell(deal('agreed', { person })),
    await tell(deal('agreed', { person }), HARBOUR),
  ];
  const medical = await tell(deal('medical', { person }));
  const idOf = async (item) => (await get(`/news/${item.id}`)).developmentId;
  const [agreedId, medicalId] = [await idOf(lead), await idOf(medical)];
  const threadId = async () => (await get('/people/oli-edit')).threads[0].id;
  const thread = await threadId();

  await server.changeItem(medical.id, { status: 'hidden' });
  assert.deepEqual(await cardsOf(person), [[[lead.id, '구단 합의']]]);
  await server.changeItem(medical.id, { status: 'published' });
  await server.changeItem(lead.id, { happening: deal('bid', { person }) });
  assert.deepEqual(
    [await idOf(medical), await idOf(echo), await threadId()],
    [medicalId, agreedId, thread],
  );
  assert.notEqual(await idOf(lead), agreedId);
  assert.deepEqual(await cardsOf(person), [[[medical.id, '메디컬', '구단 합의', '제안']]]);

  await server.changeItem(medical.id, {
    happening: deal('medical', { person: 'Pat Other' }),
    people: ['Pat Other'],
  });
  assert.deepEqual(await cardsOf(person), [[[echo.id, '구단 합의', '제안']]]);
});

test("every issue of a busy day is reached once, and a team's filter finds its own", async () => {
  const own = await tell(deal('done', { person: 'Sam Buried', to: 'man-utd' }));
  const ids = [];
  for (let count = 0; count < 24; count += 1)
    ids.push((await server.storeItem({ clubIds: ['leeds'] })).id);
  const pages = [await get('/reels?limit=7')];
  while (pages.at(-1).nextCursor)
    pages.push(await get(`/reels?limit=7&cursor=${pages.at(-1).nextCursor}`));
  const reels = pages.flatMap(({ items }) => items);
  assert.deepEqual(
    reels.slice(0, 25).map(({ id }) => id),
    [...ids.toReversed(), own.id],
  );
  const developmentIds = reels.flatMap(({ developments }) => developments.map(({ id }) => id));
  assert.equal(new Set(developmentIds).size, developmentIds.length);
  assert.deepEqual(
    (await get('/reels?team=man-utd')).items.map(({ id }) => id),
    [own.id],
  );
});

test('after all of this, every list has its true size and every item its development', async () => {
  const { db } = server.context;
  const wrong = await rowsOf(
    db,
    sql`select list from list_sizes full join (select list, count(*) from listings group by list) counted using (list)
      where coalesce(size, -1) <> coalesce(count, 0)
      union all select item.id from news_items item full join developments on developments.id = development_id and status = 'published'
      where item.id is null or (status = 'published' and developments.id is null)`,
  );
  assert.deepEqual(wrong, []);
  assert.ok((await db.$count(newsItems, eq(newsItems.status, 'published'))) > 40);
});
