import type { Glossary } from '@/server/ingest/glossary/entries';
import { indexBy, perGlossary } from '@/server/ingest/glossary/per-glossary';

/** The last round is played in May, and by June the news belongs to the coming season's clubs. */
const SEASON_TURNS_IN_MONTH = 5;

const seasonsOf = perGlossary(({ clubs }) =>
  [...indexBy(clubs, (club) => club.leagueSeasons.map(String))]
    .map(([year, members]) => ({ year: Number(year), ids: new Set(members.map(({ id }) => id)) }))
    .sort((a, b) => a.year - b.year),
);

/** The league's clubs on a date. Outside the glossary's seasons, the nearest one stands in. */
export function leagueOn(date: Date | null, glossary: Glossary): ReadonlySet<string> {
  const seasons = seasonsOf(glossary);
  const year = date
    ? date.getUTCFullYear() - (date.getUTCMonth() < SEASON_TURNS_IN_MONTH ? 1 : 0)
    : Infinity;
  return (seasons.findLast((season) => season.year <= year) ?? seasons[0])?.ids ?? new Set();
}
