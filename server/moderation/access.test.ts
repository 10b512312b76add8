import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setSuspension } from '../accounts/sanctions';
import { moderationLog } from '../db/schema/moderation';
import { httpClient } from '../testing/client';
import { startTestServer } from '../testing/server';
import { accessTable, CALLERS } from './testing/access-table';
import { newModerator } from './testing/moderator';

test('every route answers a guest, a member, a suspended member and a moderator as it should', async (t) => {
  const server = await startTestServer({ settings: { GOOGLE_WEB_CLIENT_ID: 'web-client' } });
  t.after(server.stop);
  const { db } = server.context;
  const moderator = await newModerator(server);
  const table = await accessTable(server, moderator);

  const { paths } = (await server.guest.get('/openapi.json')).body;
  const operations = new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
    ),
  );
  assert.deepEqual(
    [...operations.keys()].sort(),
    Object.keys(table).sort(),
    'Every route needs a row in testing/access-table.ts',
  );

  // A member is made for each call, since some calls end the session or the account.
  const callers = {
    guest: () => server.guest,
    member: () => server.member(),
    async suspended() {
      const member = await server.member();
      await setSuspension(db, member.userId, new Date(Date.now() + 3_600_000));
      return member;
    },
    moderator: () => httpClient(server.url, { cookie: moderator.cookie }),
  };

  for (const [route, [expected, { param = '', query = '', body } = {}]] of Object.entries(table)) {
    await t.test(route, async () => {
      const [method, path] = route.split(' ');
      const address = `${path.replace(/\{\w+\}/, param)}?${query}`;
      const logged = await db.$count(moderationLog);
      const statuses = [];
      for (const caller of CALLERS) {
        const client = await callers[caller]();
        statuses.push((await client[method.toLowerCase()](address, body)).status);
      }
      assert.deepEqual(statuses, expected);

      const [asGuest, asMember, , asModerator] = expected;
      const scheme = asMember !== asGuest ? 'member' : asModerator !== asGuest && 'moderator';
      const { security, summary } = operations.get(route);
      assert.deepEqual(security, scheme ? [{ [scheme]: [] }] : undefined);
      assert.ok(summary);

      const isAction = scheme === 'moderator' && method !== 'GET' && !path.endsWith('/session');
      assert.equal((await db.$count(moderationLog)) - logged, Number(isAction), 'rows logged');
    });
  }
});
