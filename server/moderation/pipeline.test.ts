import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sources } from '../db/schema/ingest';
import { startTestServer } from '../testing/server';
import { newModerator } from './testing/moderator';

const server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' });
const moderator = await newModerator(server);
after(() => server.stop());

const listed = async (path) => (await moderator.get(path)).body.items;

test("a source's failure is shown without its key, and it can be made due", async () => {
  await server.context.db.insert(sources).values({
    ...{ id: 'paper', name: 'Paper', address: 'https://me:pass@paper.example/rss?key=secret' },
    ...{ imagesAllowed: false, privateAllowed: false, failures: 4, error: 'HTTP 410' },
  });
  const [{ address, failures, error, nextPollAt }] = await listed('/sources');
  assert.deepEqual(
    [address, failures, error, nextPollAt],
    ['https://paper.example/rss', 4, 'HTTP 410', null],
  );
  await moderator.post('/sources/poll', { id: 'paper' });
  assert.equal((await listed('/sources'))[0].nextPollAt, '2027-01-06T03:00:00.000Z');
  assert.equal((await moderator.post('/sources/poll', { id: 'other' })).status, 404);
});
