import assert from 'node:assert/strict';
import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { packagePath } from '@/server/paths';
import { clubRef, findClub, findPerson, foldName, loadGlossary, withPeople } from '.';

const glossary = loadGlossary();

test('every season has twenty clubs, and each of this season has a squad', () => {
  const inSeason = (year: number) => glossary.clubs.filter((c) => c.leagueSeasons.includes(year));
  for (let year = 2021; year <= 2026; year += 1) assert.equal(inSeason(year).length, 20);
  for (const { id } of inSeason(2026)) {
    assert.ok(glossary.people.filter(({ clubId }) => clubId === id).length >= 20, id);
  }
  assert.ok(glossary.people.length >= 1500);
});

test('every club and person is found by each of their names', () => {
  for (const club of glossary.clubs) {
    for (const name of [club.name, ...club.aliases])
      assert.equal(findClub(glossary, name), club, name);
  }
  for (const person of glossary.people) {
    for (const name of [person.name, ...person.aliases]) {
      assert.equal(findPerson(glossary, name), person, name);
    }
    assert.match(person.nameKo, /[가-힣]/);
  }
});

test("a manager's spells are read, with the last one open", () => {
  assert.deepEqual(findPerson(glossary, 'Andoni Iraola')?.spells, [
    { clubId: 'bournemouth', from: '2023-07', to: '2026-05' },
    { clubId: 'liverpool', from: '2026-06', to: null },
  ]);
});

test('accents, case and hyphens do not tell names apart, and Hangul stays whole', () => {
  assert.equal(foldName('Ødegaard'), foldName('ODEGAARD'));
  assert.equal(foldName('Kadıoğlu'), foldName('Kadioglu'));
  assert.equal(foldName('İlkay Gündoğan'), 'ilkay gundogan');
  assert.equal(foldName('Aït-Nouri'), foldName('Ait Nouri'));
  assert.equal(foldName('손흥민'), '손흥민');
});

test("a fixture list's club names are found, and a shared nickname is not", () => {
  const idOf = (name: string) => findClub(glossary, name)?.id;
  assert.deepEqual(
    ['Arsenal FC', 'Wolves', 'Brighton & Hove Albion FC', 'Sunderland AFC', 'United'].map(idOf),
    ['arsenal', 'wolves', 'brighton', 'sunderland', undefined],
  );
  assert.equal(clubRef(findClub(glossary, 'Spurs')!).badgeUrl, '/badges/tottenham.svg');
});

test("a line-up's initial and club settle which person is meant", () => {
  const nameOf = (name: string, club?: string) => findPerson(glossary, name, club)?.name;
  assert.equal(nameOf('E. Haaland', 'man-city'), 'Erling Haaland');
  assert.equal(nameOf('V. van Dijk'), 'Virgil van Dijk');
  assert.equal(nameOf('J. Araujo'), 'Julián Araujo');
  assert.equal(nameOf('Gabriel', 'arsenal'), 'Gabriel Magalhães');
  assert.equal(nameOf('Martinez', 'man-utd'), 'Lisandro Martínez');
  assert.equal(nameOf('Heung-Min Son'), 'Son Heung-min');
  assert.equal(nameOf('Martinez'), undefined);
  assert.equal(nameOf('Z. Haaland', 'man-city'), undefined);
});

test("a moderator's spelling wins, in a new glossary", () => {
  const edited = withPeople(glossary, [
    { name: 'erling haaland', nameKo: '엘링 홀란드' },
    { name: 'Tomas Verhulst', nameKo: '토마스 페르휠스트' },
  ]);
  const haaland = findPerson(edited, 'Erling Haaland');
  assert.deepEqual([haaland?.shortKo, haaland?.clubId], ['홀란드', 'man-city']);
  assert.ok(haaland?.rivalsKo.includes('홀란') && !haaland.rivalsKo.includes('홀란드'));
  assert.equal(findPerson(edited, 'Verhulst')?.shortKo, '페르휠스트');
  assert.equal(findPerson(glossary, 'Erling Haaland')?.shortKo, '홀란');
});

for (const [row, message] of [
  ['New Player\t뉴 플레이어\t\t\t\tarsnal', /people\.tsv, line \d+, column club: "arsnal"/],
  ['Martin Odegaard\t마틴', /"martin odegaard" is already on line/],
  ['New Player\t?? ???', /column korean: .* UTF-8/],
  ['<b>New Player</b>\t뉴 플레이어', /column name: .*plain text/],
  ['New Coach\t뉴 코치\t\t\tmanager\t\t\tarsenal 2026', /column spells: .*such as/],
  ['New Coach\t뉴 코치\t\t\tmanager\t\t\tarsnal 2026-01..', /column spells: .*no club/],
  ['뉴 플레이어\tNew Player', /column name: .*Latin/],
] as const) {
  test(`a faulty row stops the load with ${message.source}`, (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'glossary-'));
    t.after(() => rmSync(folder, { recursive: true }));
    cpSync(packagePath('data', 'glossary'), folder, { recursive: true });
    appendFileSync(join(folder, 'people.tsv'), row);
    assert.throws(() => loadGlossary(folder), message);
  });
}
