import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { announceNews } from '../devices/announce';
import { pushPosts } from '../ingest/testing/push-posts';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
const pushed = new Set<string>();

before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-20T12:00:00Z' });
  const fan = await server.member(undefined, 'liverpool');
  const optIn = { myTeamNews: true, matchStart: false };
  await fan.put('/devices', { token: 'local-device', platform: 'ios', optIn });
  server.context.events.on('push', ({ message }) => pushed.add(message.id));
});
after(() => server.stop());

/** After each headline, from an outlet of its own: the label on its story's reel, and whether it notified. */
async function follow(...titles: string[]) {
  const shown = [];
  for (const [at, title] of titles.entries()) {
    server.advance(100_000);
    const [item] = await pushPosts(server.context, [
      {
        title,
        sourceName: `Outlet ${at}`,
        originalUrl: `https://outlet${at}.example/${encodeURIComponent(title)}`,
      },
    ]);
    assert.equal(item?.status, 'published', title);
    await announceNews(server.context, item.id);
    const [reel] = (await server.guest.get('/reels')).body.items;
    shown.push(`${reel.development.label}${pushed.has(item.id) ? '!' : ''}`);
  }
  return shown;
}

test('a signing, from the posts of slow and quick outlets', async () => {
  assert.deepEqual(
    await follow(
      'Liverpool make £40m bid for Lille midfielder Teo Valmarin',
      'Lille reject £40m bid from Liverpool for Teo Valmarin',
      'Lille reject second bid from Liverpool for Teo Valmarin',
      'Liverpool agree £56m deal to sign Lille midfielder Teo Valmarin',
      'Teo Valmarin to Liverpool, here we go!',
      'Liverpool confirm the signing of Teo Valmarin from Lille',
      'Liverpool in talks to sign Lille midfielder Teo Valmarin',
      'Tottenham interested in Lille midfielder Teo Valmarin',
    ),
    [
      '제안!',
      '제안 거절!',
      '제안 거절!',
      '구단 합의!',
      'HERE WE GO!',
      '오피셜!',
      '오피셜',
      '오피셜',
    ],
  );
});

test("a player's injury, return, contract and goals, and one match from two outlets", async () => {
  assert.deepEqual(
    await follow(
      'Liverpool striker Finn Harrowgate out for three weeks with hamstring injury',
      'Liverpool striker Finn Harrowgate returns to training',
      'Liverpool in talks with Finn Harrowgate over new contract',
      'Liverpool striker Finn Harrowgate signs new contract until 2031',
      'Finn Harrowgate scores twice as Liverpool beat Everton 3-1',
      'Liverpool 3-1 Everton: Harvey Colbeck scores on his return',
    ),
    ['결장!', '복귀 준비!', '복귀 준비!', '재계약!', '경기 결과!', '경기 결과'],
  );
});
