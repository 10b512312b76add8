import { join } from 'node:path';
import { z } from 'zod';
import { TEAM_IDS } from '@/contract/teams';
import { OperatorError } from '@/server/operator-error';
import { packagePath } from '@/server/paths';
import { readTable } from '@/server/tables/read-table';
import type { Club, Glossary, Named, Person, Reporter } from './entries';
import { foldName } from './fold-name';
import { surnameOf } from './people';
import { clubRow, countryRow, namedRow, personRow, reporterRow, termRow } from './rows';

const BY_NAME = { uniqueBy: (row: { name: string }) => foldName(row.name) };

/** Throws an OperatorError that names the file, line and column of the first fault. */
export function loadGlossary(directory = packagePath('data', 'glossary')): Glossary {
  const file = (table: string): string => join(directory, `${table}.tsv`);
  const countries = readTable(file('countries'), countryRow, BY_NAME).map((row) => ({
    ...named(row),
    demonyms: row.demonyms,
  }));
  const clubs = readClubs(file('clubs'), countries);
  const clubsById = new Map(clubs.map((club) => [club.id, club]));
  return {
    clubs,
    clubsById,
    people: readPeople(file('people'), clubsById),
    reporters: readReporters(file('reporters')),
    countries,
    competitions: readTable(file('competitions'), namedRow, BY_NAME).map(named),
    terms: readTable(file('terms'), termRow).map(({ english, korean, otherKorean }) => ({
      english,
      korean,
      rivalsKo: otherKorean,
    })),
  };
}

function named(row: z.output<typeof namedRow>): Named {
  return {
    name: row.name,
    aliases: row.aliases,
    nameKo: row.korean,
    shortKo: row.shortKorean ?? row.korean,
    rivalsKo: row.otherKorean,
  };
}

function readClubs(file: string, countries: Named[]): Club[] {
  const countryNames = new Map(countries.map(({ name }) => [foldName(name), name]));
  const schema = clubRow.extend({
    country: z
      .string()
      .transform((name) => countryNames.get(foldName(name)))
      .pipe(z.string('no country in countries.tsv has this name')),
  });
  const clubs = readTable(file, schema, { uniqueBy: (row) => row.id }).map((row) => ({
    ...named(row),
    id: row.id,
    weakAliases: row.weakAliases,
    hashtags: row.hashtags,
    handles: row.handles,
    grounds: row.grounds,
    country: row.country,
    leagueSeasons: row.leagueSeasons,
    code: row.code,
    color: row.color,
  }));
  const missing = TEAM_IDS.find((id) => !clubs.some((club) => club.id === id));
  if (missing) throw new OperatorError(`${file}: the app needs a club with the id ${missing}`);
  return clubs;
}

function readPeople(file: string, clubsById: ReadonlyMap<string, Club>): Person[] {
  const error = 'no club in clubs.tsv has this id';
  const schema = personRow
    .refine((row) => !row.club || clubsById.has(row.club), { path: ['club'], error })
    .refine((row) => row.spells.every(({ clubId }) => clubsById.has(clubId)), {
      path: ['spells'],
      error,
    });
  return readTable(file, schema, BY_NAME).map((row) => ({
    ...named(row),
    shortName: row.shortName ?? surnameOf(row.name),
    shortKo: row.shortKorean ?? surnameOf(row.korean),
    role: row.role,
    clubId: row.club ?? null,
    spells: row.spells,
    leagueSeasons: row.leagueSeasons,
  }));
}

function readReporters(file: string): Reporter[] {
  return readTable(file, reporterRow, BY_NAME).map((row) => ({
    ...named(row),
    kind: row.kind,
    outlet: row.outlet ?? null,
    handles: row.handles,
    sites: row.sites,
    paywalled: row.paywalled,
    note: row.note ?? null,
  }));
}
