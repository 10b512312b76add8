import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/server';

test('a limit that was reached while the clock ran nine hours ahead ends when it is set back', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const [fan, { id: targetId }] = [await server.member(), await server.storeItem()];
  const comment = async () =>
    (await fan.post('/comments', { targetType: 'news', targetId, body: '좋아요' })).status;

  server.advance(9 * 3_600_000);
  for (let count = 0; count < 10; count += 1) await comment();
  assert.equal(await comment(), 429);
  server.advance(-9 * 3_600_000);
  assert.equal(await comment(), 200);
});
