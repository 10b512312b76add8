import assert from 'node:assert/strict';
import { test } from 'node:test';
import { understood } from '../testing/understood';

const TITLE = 'Arsenal agree deal for Ivo Brandtner';
const account = (handle, text = TITLE) => ({
  sourceName: handle,
  authors: [handle],
  text,
  originalUrl: `https://x.com/${handle}/status/1`,
});
const names = ({ authors, outlet, cited }) => [
  authors.map(({ name }) => name),
  outlet?.name,
  cited?.name,
];

test('an outlet that relays a reporter is the poster, and the reporter is cited', () => {
  for (const who of ['David Ornstein', 'Ornstein']) {
    const { byline, sourceKey } = understood({
      title: `${TITLE}, according to ${who}`,
      sourceName: 'The Sun',
    });
    assert.deepEqual(names(byline), [[], 'The Sun', 'David Ornstein']);
    assert.equal(byline.cited.nameKo, '데이비드 온스테인');
    assert.equal(sourceKey, 'the-sun');
  }
});

test('an outlet does not cite itself', () => {
  for (const desk of ['Sky Sports', 'Sky Sports News']) {
    const { byline } = understood({
      title: `${TITLE}, ${desk} understands`,
      sourceName: 'Sky Sports',
    });
    assert.equal(byline.cited, null);
  }
});

test('an unlisted account is cited by its handle', () => {
  const { byline } = understood(account('FabrizioRomano', `${TITLE}, as @club_watcher reports.`));
  assert.deepEqual(byline.cited, { id: 'club-watcher', name: '@club_watcher', nameKo: null });
});

test('The Athletic is known by its path, and is paywalled', () => {
  const at = (originalUrl) => understood({ title: TITLE, sourceName: 'A Feed', originalUrl });
  const athletic = at('https://www.nytimes.com/athletic/1/arsenal/');
  assert.equal(athletic.byline.outlet.name, 'The Athletic');
  assert.equal(athletic.paywalled, true);
  assert.notEqual(at('https://www.nytimes.com/athletics/1').byline.outlet.name, 'The Athletic');
  assert.equal(at('https://notnytimes.com/athletic/1').byline.outlet.name, 'A Feed');
});

test("an outlet's feeds and its account are one source", () => {
  const feed = (sourceName) => ({
    title: TITLE,
    sourceName,
    originalUrl: 'https://www.bbc.co.uk/sport/football/1',
  });
  const keys = [feed('Arsenal'), feed('BBC Sport'), account('BBCSport')].map(
    (post) => understood(post).sourceKey,
  );
  assert.deepEqual(keys, ['bbc-sport', 'bbc-sport', 'bbc-sport']);
});

test("a journalist's account is a source of its own, with their outlet beside", () => {
  const { byline, sourceKey, paywalled } = understood(account('David_Ornstein'));
  assert.deepEqual(names(byline), [['David Ornstein'], 'The Athletic', undefined]);
  assert.equal(sourceKey, 'david-ornstein');
  assert.equal(paywalled, false);
});

test("a club's account is the club", () => {
  const { byline, clubIds } = understood(
    account('SpursOfficial', 'Ivo Brandtner has joined Leeds on loan.'),
  );
  assert.deepEqual(names(byline), [[], 'Tottenham Hotspur', undefined]);
  assert.deepEqual(clubIds, ['tottenham', 'leeds']);
});

test('co-authors are both credited, and an unlisted one keeps the Latin spelling', () => {
  const { byline } = understood({ title: TITLE, authors: ['James Pearce', 'Ada Névé'] });
  assert.deepEqual(byline.authors, [
    { id: 'james-pearce', name: 'James Pearce', nameKo: '제임스 피어스' },
    { id: 'ada-neve', name: 'Ada Névé', nameKo: null },
  ]);
});

test("a desk's byline is one poster at each outlet, and a person is one at all of them", () => {
  const idAt = (sourceName: string, author: string) =>
    understood({ title: TITLE, sourceName, authors: [author] }).byline.authors[0]!.id;
  for (const desk of ['Sport Desk', 'Staff and agencies', 'Editorial Team', 'Redaktion']) {
    assert.notEqual(idAt('Touchline Post', desk), idAt('Corner Flag', desk));
    assert.equal(idAt('Touchline Post', desk), idAt('Touchline Post', desk.toUpperCase()));
  }
  for (const person of ['Ana Reyes', 'David Ornstein']) {
    assert.equal(idAt('Touchline Post', person), idAt('Corner Flag', person));
  }
});
