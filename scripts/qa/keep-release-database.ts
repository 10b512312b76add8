// Run at a release that changes what is stored. It uses the built server for a moment in sample
// mode, then keeps its data folder, and what it served, for server/db/releases.test.ts.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { eventually } from '@/server/testing/client';
import { scratchFolder } from '@/server/testing/database';
import { signUp, startProcess } from '@/server/testing/process';
import { openEmbedded } from '@/server/db/embedded';
import { packagePath } from '@/server/paths';
import { everyRow } from '@/server/testing/rows';

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
const kept = packagePath('server', 'db', 'releases', version);
const DATA_DIR = scratchFolder();

const server = await startProcess([], { DATA_DIR });
const [fan, rival] = [await signUp(server.url, '첫회원'), await signUp(server.url, '라이벌')];
const [asFan, asRival] = [fan.at(server.url), rival.at(server.url)];
const story = await eventually(async () =>
  (await asFan.get('/clusters')).body.items.find(({ sourceCount }) => sourceCount > 2),
);
const newsItemId = story.latest.id;
const [poll] = (await asFan.get('/polls')).body.items;
const comment = (client, body) =>
  client.post('/comments', { targetType: 'news', targetId: newsItemId, body });

await comment(asFan, '첫 댓글 ⚽');
const rude = (await comment(asRival, '신고될 댓글')).body;
await asFan.post('/reports', { commentId: rude.id, reason: 'abuse' });
await asFan.put('/blocks', { blockedId: rude.authorId });
await asFan.post('/reactions', { newsItemId, kind: 'fire', active: true });
await asFan.post(`/polls/${poll.id}/vote`, { optionId: poll.options[0].id });

const paths = ['/me', '/blocks', `/news/${newsItemId}`, `/polls/${poll.id}`];
paths.push(
  `/comments?targetType=news&targetId=${newsItemId}`,
  `/reactions?newsItemIds=${newsItemId}`,
);
// The pause lets the newsroom's first posts all arrive, and the cached counts lapse.
await new Promise((resolve) => setTimeout(resolve, 8000));
const replies = Object.fromEntries(
  await Promise.all(paths.map(async (path) => [path, (await asFan.get(path)).body])),
);
const madeAt = new Date().toISOString();
await server.kill();

const { db, close } = await openEmbedded(DATA_DIR);
const rowCounts = Object.fromEntries(
  Object.entries(await everyRow(db)).map(([table, rows]) => [table, rows.length]),
);
await close();

execFileSync('tar', [
  '--owner=0',
  '--group=0',
  '-czf',
  `${kept}.tar.gz`,
  '-C',
  DATA_DIR,
  'database',
]);
writeFileSync(
  `${kept}.json`,
  `${JSON.stringify({ madeAt, sampleSession: fan.token, rowCounts, replies })}\n`,
);
rmSync(DATA_DIR, { recursive: true });
