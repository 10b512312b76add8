import { and, arrayContains, desc, eq, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import type { ReelIssue } from '@/contract/schemas/stories';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { among, type Database } from '../db/database';
import { clusters } from '../db/schema/news';
import { type DevelopmentRow, developments } from '../db/schema/stories';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { indexBy } from '../ingest/glossary/per-glossary';
import { STORY_WINDOW_MS } from '../ingest/stories/group-stories';
import { newsById } from '../news/present';
import { describe, findSummaries, heaviestFirst, isStanding } from './present';

/** For each issue. A long saga's quotes and features would otherwise have no end. */
const MOST_EVENTS = 20;
const MOST_WITHOUT_EVENT = 20;
const MOST_EARLIER = 8;

interface ReelsQuery {
  team?: TeamId;
  cursor?: string;
  limit: number;
}

const newer = alias(developments, 'newer');

/** Each issue's newest development that nothing has overtaken, newest first. */
function latestOfIssues(db: Database, { team, cursor, limit }: ReelsQuery) {
  const { id, at, issueId, standsAs, teamIds } = developments;
  const newerOfIssue = db
    .select({ id: newer.id })
    .from(newer)
    .where(
      and(
        eq(newer.issueId, issueId),
        eq(newer.standsAs, newer.id),
        sql`(${newer.at}, ${newer.id}) > (${at}, ${id})`,
      ),
    );
  // The planner expects few rows to pass these, and would sort the whole archive for them. It
  // has no such estimate for a `coalesce`, and walks the index.
  const isWanted = and(
    eq(standsAs, id),
    team && or(arrayContains(teamIds, [team]), arrayContains(clusters.teamIds, [team])),
    notExists(newerOfIssue),
  );
  return db
    .select({ id, at, issueId, teamIds: clusters.teamIds })
    .from(developments)
    .leftJoin(clusters, eq(clusters.id, issueId))
    .where(and(sql`coalesce(${isWanted}, false)`, beyondCursor([at, id], 'older', cursor)))
    .orderBy(desc(at), desc(id))
    .limit(limit + 1);
}

function candidatesAmong(rows: DevelopmentRow[], movedAt: Date): DevelopmentRow[] {
  const standings = rows.filter(isStanding).sort(heaviestFirst);
  const isRecent = ({ at }: DevelopmentRow): boolean =>
    movedAt.getTime() - at.getTime() <= STORY_WINDOW_MS;
  return [
    ...standings.filter(({ step }) => step !== null).slice(0, MOST_EVENTS),
    ...standings.filter((row) => row.step === null && isRecent(row)).slice(0, MOST_WITHOUT_EVENT),
  ];
}

/** Two items with no event are two developments, but under one title only the older is a card. */
function withoutEchoes(heaviest: DevelopmentRow[], leads: Map<string, NewsItem>): DevelopmentRow[] {
  const titles = heaviest.map(({ leadItemId }) => leads.get(leadItemId)?.titleKo);
  return heaviest.filter(
    ({ step }, at) =>
      titles[at] !== undefined && (step !== null || titles.lastIndexOf(titles[at]) === at),
  );
}

function earlierThan({ turn }: DevelopmentRow, thread: DevelopmentRow[] = []): DevelopmentRow[] {
  return thread
    .filter((row) => row.turn < turn && !row.late)
    .sort((a, b) => b.turn - a.turn)
    .slice(0, MOST_EARLIER);
}

/** Each issue once, with all of it that is still news. An issue is a team's when any of its items is. */
export async function reelsPage(context: Context, query: ReelsQuery): Promise<List<ReelIssue>> {
  const { db, glossary } = context;
  const page = pageOf(
    await latestOfIssues(db, query),
    ({ at, id }) => cursorAt(at, id),
    query.limit,
  );
  const inIssues = among(
    developments.issueId,
    page.items.map(({ issueId }) => issueId),
  );
  const threadIds = db.select({ id: developments.threadId }).from(developments).where(inIssues);
  const rows = await db
    .select()
    .from(developments)
    .where(or(inIssues, sql`${developments.threadId} = any(array(${threadIds}))`));
  const byIssue = indexBy(rows, ({ issueId }) => [issueId]);
  const byThread = indexBy(rows, ({ threadId }) => (threadId ? [threadId] : []));
  const candidates = page.items.map(({ issueId, at }) =>
    candidatesAmong(byIssue.get(issueId) ?? [], at),
  );
  const earlier = new Map(
    candidates.flat().map((row) => [row, earlierThan(row, byThread.get(row.threadId!))]),
  );
  const leads = await newsById(
    context,
    candidates.flat().map(({ leadItemId }) => leadItemId),
  );
  const earlierIds = [...earlier.values()].flat().map(({ id }) => id);
  const summaries = await findSummaries(context, among(developments.id, earlierIds));
  const steps = new Map(summaries.map(({ summary }) => [summary.id, summary]));

  const items = page.items.flatMap(({ issueId, at, teamIds }, place) => {
    const shown = withoutEchoes(candidates[place]!, leads);
    if (shown.length === 0) return [];
    return {
      ...leads.get(shown[0]!.leadItemId)!,
      issueId,
      issueTeamIds: [...new Set([...(teamIds ?? []), ...shown.flatMap((row) => row.teamIds)])],
      movedAt: at.toISOString(),
      developments: shown.map((row, rank) => {
        const item = leads.get(row.leadItemId)!;
        return {
          ...describe(row, item.highlight, glossary()),
          item: rank === 0 ? null : item,
          earlier: earlier.get(row)!.flatMap(({ id }) => steps.get(id) ?? []),
        };
      }),
    };
  });
  return { items, nextCursor: page.nextCursor };
}
