import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { like } from 'drizzle-orm';
import { addedNames } from '../db/schema/ingest';
import { findPerson } from '../ingest/glossary';
import { pushPosts } from '../ingest/testing/push-posts';
import { newModerator } from '../moderation/testing/moderator';
import { eventually } from '../testing/client';
import { startTestServer } from '../testing/server';

const server = await startTestServer();
const moderator = await newModerator(server);
after(() => server.stop());

const listed = async (path) => (await moderator.get(path)).body.items;
const signing = (player) => ({ title: `Arsenal sign ${player} from Everton for £20m` });

test('an unknown name is listed until it is added, and the next item uses it', async () => {
  const name = 'Tomas Vellacott';
  await pushPosts(server.context, [signing(name)]);
  assert.equal((await listed('/names/unknown'))[0].name, name);

  await moderator.post('/names', { name, nameKo: '토마스 벨라콧' });
  await eventually(() => findPerson(server.context.glossary(), name));
  assert.deepEqual(await listed('/names/unknown'), []);
  const [item] = await pushPosts(server.context, [{ title: `Chelsea make £30m bid for ${name}` }]);
  assert.match(item.titleKo, /벨라콧/);
});

test('a name is checked, and adding it again in any spelling replaces it', async () => {
  const add = (name, nameKo) => moderator.post('/names', { name, nameKo });
  assert.equal((await add('조제 퀸', '조제 퀸')).body.code, 'not_latin');
  assert.equal((await add('José Quin', 'Jose')).body.code, 'not_hangul');
  await add('José Quin', '호세 퀸');
  await add('Jose Quin', '조제 킨');
  const { db } = server.context;
  assert.deepEqual(await db.select().from(addedNames).where(like(addedNames.name, '%Quin')), [
    { name: 'Jose Quin', nameKo: '조제 킨', shortKo: '킨' },
  ]);
});

test("the clubs to file an item under include the league's twenty", async () => {
  const clubs = await listed('/names/clubs');
  assert.equal(clubs.filter(({ inLeague }) => inLeague).length, 20);
  assert.ok(clubs.some(({ id, inLeague }) => id === 'ajax' && !inLeague));
});
