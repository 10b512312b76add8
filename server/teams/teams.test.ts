import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { TEAM_IDS } from '@/contract/teams';
import { startTestServer } from '../testing/server';
import { kitOf, readKits } from './kits';

const server = await startTestServer();
after(() => server.stop());
const { clubsById } = server.context.glossary();

async function colorAt(path: string, x: number, y: number) {
  const drawing = Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
  const area = { left: x, top: y, width: 1, height: 1 };
  return (await sharp(drawing).extract(area).raw().toBuffer()).toString('hex');
}

test('every listed kit belongs to a club, and the six clubs differ by more than colour', () => {
  assert.deepEqual(
    readKits().filter(({ club }) => !clubsById.has(club)),
    [],
  );
  const looks = TEAM_IDS.map((id) => kitOf(clubsById.get(id)!));
  assert.equal(new Set(looks.map(({ pattern, trim }) => pattern + trim)).size, TEAM_IDS.length);
});

test("a shield is drawn in its kit's pattern and two colours", async () => {
  assert.equal(await colorAt('/badges/newcastle.svg', 45, 20), '241f20ff');
  assert.equal(await colorAt('/badges/newcastle.svg', 58, 20), 'ffffffff');
  assert.equal(await colorAt('/badges/arsenal.svg', 58, 20), 'ef0107ff');
  assert.equal(await colorAt('/badges/arsenal.svg', 20, 20), 'ffffffff');
});

test('a club with no listed kit gets a collar, and an unknown club no drawing', async () => {
  assert.equal(await colorAt('/badges/getafe.svg', 58, 12), 'ffffffff');
  assert.equal(await colorAt('/badges/getafe.svg', 58, 90), '005999ff');
  for (const folder of ['badges', 'kits']) {
    assert.equal((await fetch(`${server.url}/${folder}/nobody.svg`)).status, 404);
  }
});
