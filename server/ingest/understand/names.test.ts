import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { mentioned, understood } from './testing/understood';

function each(kind, cases) {
  for (const [post, expected] of cases) {
    test(post.title ?? post.text ?? post, () => assert.deepEqual(mentioned(kind, post), expected));
  }
}

describe('people', () =>
  each('person', [
    ['Gabriel heads in; Gabriel Jesus stays on the bench', ['Gabriel Magalhães', 'Gabriel Jesus']],
    ['Gabriel heads in for Arsenal', ['Gabriel Magalhães']],
    ['Gabriel heads in for Leeds', []],
    ['Silva wants two more signings at Fulham', []],
    ['James Trafford starts; James misses out for Chelsea', ['James Trafford', 'Reece James']],
    ['James Trafford starts; James misses out', ['James Trafford']],
    ['Son of former striker signs for Leeds', []],
    ["Oh dear: defeat at St James' Park, writes Sam Lee", []],
    ['Rice ruled out for two weeks', ['Declan Rice']],
    ['Rice prices worry the canteen', []],
    ['Injuries Mount As United Mount Title Challenge', []],
    ['Injuries Mount As Man Utd Mount Title Challenge', []],
    ['Man Utd lose Mount for a month', ['Mason Mount']],
    ['Slot eyes a slot for Timber; Frank is frank about Wood', []],
    ['Arne Slot finds a slot for Arsenal defender Timber', ['Arne Slot', 'Jurriën Timber']],
    [
      'Bruno Fernandes, Mateus Fernandes and Enzo Fernández start',
      ['Bruno Fernandes', 'Mateus Fernandes', 'Enzo Fernández'],
    ],
    ['Martínez fouls Díaz', []],
    ['J. Araujo and Ronald Araujo', ['Julián Araujo', 'Ronald Araújo']],
    ['Ødegaard and Odegaard', ['Martin Ødegaard', 'Martin Ødegaard']],
    ['Kadıoğlu and Kadioglu', ['Ferdi Kadıoğlu', 'Ferdi Kadıoğlu']],
    ['Dom Solanke and Victor Gyokeres score', ['Dominic Solanke', 'Viktor Gyökeres']],
    ['Will Haaland start for Man City?', ['Erling Haaland']],
    [
      'Fulham bid for Tavi van der Brekel as Van der Brekel waits',
      ['Tavi van der Brekel', 'Tavi van der Brekel'],
    ],
    ['Leeds bid for Andre Garcia', ['Andre Garcia']],
    ['Leeds want Tavinho as winger Tavinho waits', ['Tavinho', 'Tavinho']],
    ['Leeds To Sign Wonderkid Ivo Brandtner In £9m Deal', ['Ivo Brandtner']],
    ['Everton watch Oriel Saka', ['Oriel Saka']],
    ['Leeds track Park Do-yun', ['Park Do-yun']],
    ['Leeds sign winger from Dravna Kolpec', []],
    ['Dravna Kolpec winger is wanted', []],
  ]));

describe('clubs', () =>
  each('club', [
    ['Newcastle United bid for Leeds United defender', ['newcastle', 'leeds']],
    ['Blues win the Merseyside derby', ['everton']],
    [{ title: 'Reds confirm deal', sourceName: 'Manchester Evening News' }, []],
    [
      { title: 'Reds confirm deal', text: 'Liverpool have a new winger.' },
      ['liverpool', 'liverpool'],
    ],
    ['Mbeumo scores as United beat Leeds', ['man-utd', 'leeds']],
    ['FA charge AFC Bournemouth player out with ACL injury', ['bournemouth']],
    [{ text: 'Saka is back in #AFC training' }, ['arsenal']],
    [{ text: 'A big week in the #AFC Champions League' }, []],
    [
      'Sporting director leaves Forest Green for Inter Miami',
      ['forest-green-rovers', 'inter-miami'],
    ],
    [
      'Brighton sign striker from Royale Union Saint-Gilloise',
      ['brighton', 'union-saint-gilloise'],
    ],
  ]));

test('a reporter, a club and a player with names alike are told apart', () => {
  const post = 'Romano: Roma ask about Romero';
  assert.deepEqual(mentioned('reporter', post), ['Fabrizio Romano']);
  assert.deepEqual(mentioned('club', post), ['roma']);
  assert.deepEqual(mentioned('person', post), ['Cristian Romero']);
});

test('two reporters with surnames alike are two reporters', () => {
  assert.deepEqual(mentioned('reporter', 'Ben Jacobs and Gary Jacob report'), [
    'Ben Jacobs',
    'Gary Jacob',
  ]);
});

test('Athletic is a club and The Athletic an outlet', () => {
  const post = 'Athletic want him, reports The Athletic';
  assert.deepEqual(mentioned('club', post), ['athletic-club']);
  assert.deepEqual(mentioned('reporter', post), ['The Athletic']);
});

test('a lost apostrophe leaves a club and a person, and is restored', () => {
  const [{ text, mentions }] = understood('Brightons Ivo Brandtner wants £5m').reading.sentences;
  assert.equal(text, "Brighton's Ivo Brandtner wants £5m");
  assert.deepEqual(
    mentions.map(({ kind, start, end }) => [kind, text.slice(start, end)]),
    [
      ['club', 'Brighton'],
      ['person', 'Ivo Brandtner'],
      ['amount', '£5m'],
    ],
  );
});

test('a name outside the glossary is a subject, and is listed as unknown', () => {
  const { people, unknownNames } = understood('Arsenal bid £9m for Ivo Brandtner');
  assert.deepEqual(people, ['Ivo Brandtner']);
  assert.deepEqual(unknownNames, ['Ivo Brandtner']);
});
