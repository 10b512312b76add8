import type { Glossary, Person } from '@/server/ingest/glossary/entries';
import { indexBy, perGlossary } from '@/server/ingest/glossary/per-glossary';

/** The last round is played in May, and by June the news belongs to the coming season's clubs. */
const SEASON_TURNS_IN_MONTH = 5;

const seasonsOf = perGlossary(({ clubs }) =>
  [...indexBy(clubs, (club) => club.leagueSeasons.map(String))]
    .map(([year, members]) => ({ year: Number(year), ids: new Set(members.map(({ id }) => id)) }))
    .sort((a, b) => a.year - b.year),
);

export interface League {
  clubIds: ReadonlySet<string>;
  /** The year in which the season starts. */
  season: number | null;
}

/** The club that a manager was in charge of on a date. */
export function clubManagedBy(person: Person, date: Date | null): string | null {
  const month = date?.toISOString().slice(0, 7);
  const spell = person.spells.findLast(({ from, to }) =>
    month ? from <= month && month <= (to ?? month) : to === null,
  );
  return spell?.clubId ?? null;
}

/** The league's clubs on a date. Outside the glossary's seasons, the nearest one stands in. */
export function leagueOn(date: Date | null, glossary: Glossary): League {
  const seasons = seasonsOf(glossary);
  const year = date
    ? date.getUTCFullYear() - (date.getUTCMonth() < SEASON_TURNS_IN_MONTH ? 1 : 0)
    : Infinity;
  const season = seasons.findLast((known) => known.year <= year) ?? seasons[0];
  return { clubIds: season?.ids ?? new Set(), season: season?.year ?? null };
}
