import { addHours } from 'date-fns/addHours';
import {
  and,
  arrayOverlaps,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  lte,
  or,
  type SQL,
} from 'drizzle-orm';
import { MATCH_NEWS_HOURS, PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { Match } from '@/contract/schemas/matches';
import type { NewsItem } from '@/contract/schemas/news';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { fixtureCalls, matches, type MatchRow } from '../db/schema/matches';
import { newsItems } from '../db/schema/news';
import { beyondCursor, pageOf } from '../http/paging';
import { found } from '../http/refusal';
import { findNews } from '../news/present';
import { progressOf, toMatch } from './present';

/** Three rounds. */
export const LISTED_EACH_WAY = 30;

const { lineups, stats, events, ...WITHOUT_DETAILS } = getTableColumns(matches);

export async function requireMatch(db: Database, id: string): Promise<MatchRow> {
  const [row] = await db.select().from(matches).where(eq(matches.id, id));
  return found(row);
}

async function present({ db, clock, glossary }: Context, rows: MatchRow[]): Promise<Match[]> {
  const failing = await db.select().from(fixtureCalls).where(eq(fixtureCalls.failing, true));
  return rows.map((row) => {
    const sourceFailing = failing.some(({ source }) => source === row.source);
    return toMatch(row, progressOf(row, clock(), sourceFailing), glossary());
  });
}

export async function findMatch(context: Context, id: string): Promise<Match> {
  const [match] = await present(context, [await requireMatch(context.db, id)]);
  return match!;
}

/** The latest matches to kick off and the next ones, in order, without their details. */
export async function listMatches(context: Context): Promise<Match[]> {
  const { kickoffAt, id } = matches;
  const now = context.clock();
  const all = () => context.db.select(WITHOUT_DETAILS).from(matches).limit(LISTED_EACH_WAY);
  const begun = await all().where(lte(kickoffAt, now)).orderBy(desc(kickoffAt), desc(id));
  const coming = await all().where(gt(kickoffAt, now)).orderBy(asc(kickoffAt), asc(id));
  const rows = [...begun.reverse(), ...coming];
  return present(
    context,
    rows.map((row) => ({ ...row, lineups: [], stats: [], events: [] })),
  );
}

/** A club's latest result and its next match, without their details. */
export async function matchesAround(
  context: Context,
  clubId: string,
): Promise<Record<'lastMatch' | 'nextMatch', Match | null>> {
  const { homeId, awayId, kickoffAt, status } = matches;
  const first = (condition: SQL | undefined, order: SQL) =>
    context.db
      .select(WITHOUT_DETAILS)
      .from(matches)
      .where(and(or(eq(homeId, clubId), eq(awayId, clubId)), condition))
      .orderBy(order)
      .limit(1);
  const isComing = or(
    eq(status, 'live'),
    and(eq(status, 'scheduled'), gt(kickoffAt, context.clock())),
  );
  const rows = await first(eq(status, 'finished'), desc(kickoffAt)).unionAll(
    first(isComing, asc(kickoffAt)),
  );
  const found = await present(
    context,
    rows.map((row) => ({ ...row, lineups: [], stats: [], events: [] })),
  );
  return {
    lastMatch: found.find((match) => match.status === 'finished') ?? null,
    nextMatch: found.find((match) => match.status !== 'finished') ?? null,
  };
}

/** What time alone can change in the day's matches: a start that is due, or data that grows old. */
export async function statesOverTime({ db, clock }: Context): Promise<unknown[]> {
  const now = clock();
  const rows = await db
    .select(WITHOUT_DETAILS)
    .from(matches)
    .where(between(matches.kickoffAt, addHours(now, -24), now))
    .orderBy(matches.id);
  return rows.map((row) => {
    const { status, startingSoon, resultPending, stale } = progressOf(row, now, false);
    return [row.id, status, startingSoon, resultPending, stale];
  });
}

export async function relatedNews(
  context: Context,
  matchId: string,
  cursor: string | undefined,
): Promise<List<NewsItem>> {
  const { homeId, awayId, kickoffAt } = await requireMatch(context.db, matchId);
  const related = and(
    arrayOverlaps(newsItems.clubIds, [homeId, awayId]),
    between(
      newsItems.sortAt,
      addHours(kickoffAt, -MATCH_NEWS_HOURS),
      addHours(kickoffAt, MATCH_NEWS_HOURS),
    ),
    beyondCursor([newsItems.sortAt, newsItems.id], 'older', cursor),
  );
  return pageOf(await findNews(context, related, PAGE_SIZE + 1), (item) => item.position);
}
