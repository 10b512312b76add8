import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import { searchResults } from '@/contract/schemas/lookup';
import { startTestServer, type TestServer } from '../testing/server';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const daysAgo = (days) => new Date(NOW - days * 86_400_000);

let server: TestServer;
const items: Record<string, string> = {};

before(async () => {
  server = await startTestServer({ frozenAt: new Date(NOW).toISOString() });
  const stored = {
    son: {
      people: ['Son Heung-min'],
      clubIds: ['tottenham'],
      titleKo: '주장, 햄스트링을 다쳐 결장',
    },
    united: { clubIds: ['man-utd'], titleKo: '수비수 부상', originalTitle: 'Defender hurts ankle' },
    clause: { titleKo: '셀온 50% 조항', originalTitle: 'snake_case', postedAt: daysAgo(900) },
    arsenal: { titleKo: '공격수 부상', postedAt: daysAgo(40), sourceName: 'Harbour Mail' },
    unlisted: { people: ['Zoë Quillfeather'], clubIds: ['fulham'] },
    waiting: { people: ['Yann Waitwell'], clubIds: ['fulham'], status: 'pending' },
    failed: { people: ['Xavi Failwell'], titleKo: '실패한 부상', status: 'failed' },
    hidden: { people: ['Wim Hidewell'], titleKo: '숨긴 부상', sourceName: 'Hidewell Herald' },
  };
  for (const [name, fields] of Object.entries(stored)) {
    items[name] = (
      await server.storeItem({ summaryKo: '요약.', originalTitle: '', ...fields } as never)
    ).id;
  }
  await server.changeItem(items.hidden, { status: 'hidden' });
});
after(() => server.stop());

async function find(query: string) {
  const { status, body } = await server.guest.get(`/search?q=${encodeURIComponent(query)}`);
  assert.equal(status, 200, query);
  const found = searchResults.strict().parse(body);
  const ids = (list) => list.map(({ id }) => id);
  const names = ids(found.items).map((id) => Object.keys(items).find((name) => items[name] === id));
  return {
    people: ids(found.people),
    clubs: ids(found.clubs),
    posters: ids(found.posters),
    items: names,
  };
}

const NOTHING = { people: [], clubs: [], posters: [], items: [] };

test('a person is found in Korean, in English, by initials and half typed', async () => {
  const queries = ['손흥민', '흥민', 'Son Heung-min', 'son heung', 'HEUNG MIN', 'ㅅㅎㅁ', '손ㅎㅁ'];
  for (const query of [
    ...queries,
    '손흥ㅁ',
    '손흐',
    '손흥미',
    ' 손 흥민 ',
    '손흥민'.normalize('NFD'),
  ]) {
    const found = await find(query);
    assert.deepEqual([found.people[0], found.items], ['son-heung-min', ['son']], query);
  }
});

test('a club is found by its nickname, a rival spelling and joined initials', async () => {
  const clubs = {
    맨유: 'man-utd',
    'man utd': 'man-utd',
    아스널: 'arsenal',
    아슨: 'arsenal',
    spurs: 'tottenham',
    ㄼㅍ: 'liverpool',
  };
  for (const [query, id] of Object.entries(clubs))
    assert.equal((await find(query)).clubs[0], id, query);
  assert.deepEqual((await find('맨유')).items, ['united']);
});

test('posters and people are found whether or not the glossary has them', async () => {
  assert.equal((await find('로마노')).posters[0], 'fabrizio-romano');
  assert.deepEqual(await find('harbour m'), {
    ...NOTHING,
    posters: ['harbour-mail'],
    items: ['arsenal'],
  });
  assert.deepEqual(await find('zoe quill'), {
    ...NOTHING,
    people: ['zoe-quillfeather'],
    items: ['unlisted'],
  });
  assert.deepEqual(await find('waitwell'), { ...NOTHING, people: ['yann-waitwell'] });
});

test('a word is found at every keystroke, under its particle, and with a club', async () => {
  const keys = [...disassemble('햄스트링')];
  for (let typed = 2; typed <= keys.length; typed += 1) {
    const query = assemble(keys.slice(0, typed));
    assert.ok((await find(query)).items.includes('son'), query);
  }
  assert.deepEqual((await find('햄스트라')).items, []);
  assert.deepEqual((await find('부상')).items, ['united', 'arsenal']);
  assert.deepEqual((await find('아스널 부상')).items, ['arsenal']);
  assert.deepEqual((await find('ankle def')).items, ['united']);
});

test('an edit changes what finds an item', async () => {
  const { id } = await server.storeItem({ titleKo: '개막전 연기' });
  items.edited = id;
  await server.changeItem(id, { titleKo: '폐막전 연기' });
  assert.deepEqual([(await find('개막전')).items, (await find('폐막전')).items], [[], ['edited']]);
});

test('items of every age come newest first', async () => {
  const ages = [0, 1, 3, 9, 17, 33, 70, 150, 300, 600, 1200, 9000];
  for (const days of ages.toReversed()) {
    items[days] = (await server.storeItem({ titleKo: '잔디 교체', postedAt: daysAgo(days) })).id;
  }
  assert.deepEqual((await find('잔디')).items, ages.map(String));
});

test('two people of one Korean name stay two', async () => {
  const { people } = (await server.guest.get(`/search?q=${encodeURIComponent('루이스 엔히키')}`))
    .body;
  const namesakes = people.filter(({ nameKo }) => nameKo === '루이스 엔히키');
  assert.equal(new Set(namesakes.map(({ id }) => id)).size, 2);
});

test('hidden and failed items appear nowhere, nor do the names that only they hold', async () => {
  for (const query of ['hidewell', 'failwell', '숨긴', '실패한'])
    assert.deepEqual(await find(query), NOTHING);
});

test('symbols are text, an empty query finds nothing, and a long one is refused', async () => {
  for (const query of ['%', '50%', '_', 'snake_'])
    assert.deepEqual((await find(query)).items, ['clause']);
  for (const query of [
    '',
    '  ',
    '손_민',
    '손%',
    'sn_ke',
    "' | ! & :* \\",
    '\u0000',
    '😀',
    'ㅏ',
    '@club:arsenal;zz',
  ]) {
    assert.deepEqual(await find(query), NOTHING, query);
  }
  const { status, body } = await server.guest.get(`/search?q=${'a'.repeat(500)}`);
  assert.deepEqual([status, /at most 100 characters/.test(body.message)], [400, true]);
});
