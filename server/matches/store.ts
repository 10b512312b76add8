import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { matches, type MatchRow } from '../db/schema/matches';
import { findClub, foldName } from '../ingest/glossary';
import type { Glossary } from '../ingest/glossary/entries';
import { announceChanges } from '../live/changes';
import { progressOf } from './present';
import { isNews, stateAfter } from './rules';
import type { MatchReport } from './sources/source';

/** A season has 380 matches. */
const MOST_REPORTS = 1000;
const CLUB_ID_LENGTH = 28;

const REPLACE_ALL = Object.fromEntries(
  Object.keys(getTableColumns(matches)).map((key) => {
    const column = key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    return [key, sql`excluded.${sql.identifier(column)}`];
  }),
);

function clubIdOf(glossary: Glossary, name: string): string {
  const words = foldName(name).match(/[a-z0-9]+/g) ?? [];
  const slug = words.filter((word) => !/^a?fc$/.test(word)).join('-');
  return findClub(glossary, name)?.id ?? slug.slice(0, CLUB_ID_LENGTH);
}

/** Two clubs meet once a season at each ground, so these name a match whoever tells of it. */
function identify(
  glossary: Glossary,
  { season, homeName, awayName }: MatchReport,
): Pick<MatchRow, 'id' | 'homeId' | 'awayId'> {
  const [homeId, awayId] = [clubIdOf(glossary, homeName), clubIdOf(glossary, awayName)];
  return { id: `${season}_${homeId}_${awayId}`, homeId, awayId };
}

/** Stores what a source reported, tells the sockets, and returns the rows that it changed. */
export async function storeReports(
  { db, events, clock, glossary }: Context,
  source: string,
  reports: MatchReport[],
): Promise<MatchRow[]> {
  if (reports.length > MOST_REPORTS) throw new Error(`The reply has over ${MOST_REPORTS} matches`);
  const now = clock();
  const told = reports.map((report) => ({ report, identity: identify(glossary(), report) }));

  const changes = await inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('matches'))`);
    const ids = told.map(({ identity }) => identity.id);
    const stored = await tx.select().from(matches).where(inArray(matches.id, ids));
    const before = new Map(stored.map((row) => [row.id, row]));
    const after = new Map<string, MatchRow>();
    for (const { report, identity } of told) {
      const known = after.get(identity.id) ?? before.get(identity.id);
      if (known && !isNews(report, known, now)) continue;
      after.set(identity.id, { ...stateAfter(report, known, now), ...identity, source });
    }
    const rows = [...after.values()];
    if (rows.length > 0) {
      const replace = { target: matches.id, set: REPLACE_ALL };
      await tx.insert(matches).values(rows).onConflictDoUpdate(replace);
    }
    return rows.map((row) => ({ row, previous: before.get(row.id) }));
  });

  // A live match's minute and score reach the list in `score`, without a read of the whole list.
  const movesOn = ({ row, previous }: (typeof changes)[number]): boolean =>
    row.status === 'live' && previous?.status === 'live';
  const named = changes.flatMap((change) =>
    movesOn(change) ? [`match:${change.row.id}` as const] : ['matches' as const],
  );
  announceChanges(events, ...named);
  for (const { row, previous } of changes) {
    if (row.status === 'live' || (previous && previous.status !== row.status)) {
      events.emit('score', { matchId: row.id, ...progressOf(row, now, false) });
    }
  }
  return changes.map(({ row }) => row);
}
