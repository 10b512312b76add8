import { and, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { ClubRef } from '@/contract/schemas/common';
import type { NewsItem, ReactionCounts } from '@/contract/schemas/news';
import type { Context } from '../context';
import { among, type Database } from '../db/database';
import { clusters, newsItems, type NewsRow } from '../db/schema/news';
import { developments } from '../db/schema/stories';
import { cursorAt } from '../http/paging';
import { clubRef } from '../ingest/glossary';
import type { Glossary } from '../ingest/glossary/entries';
import { personRefOf } from '../people/ids';
import { labelOf } from '../stories/labels';

export const isPublished = eq(newsItems.status, 'published');
export const isWaiting = eq(newsItems.status, 'pending');
/** An item that waits to be rewritten keeps its page. */
export const hasPage = or(isPublished, and(isWaiting, isNotNull(newsItems.publishedAt)))!;
export const NEWEST_FIRST = [desc(newsItems.sortAt), desc(newsItems.id)];

export function itemColumns<Name extends keyof NewsRow>(
  ...names: Name[]
): Pick<typeof newsItems, Name> {
  return Object.fromEntries(names.map((name) => [name, newsItems[name]])) as never;
}

/** Who posted it, when and where. */
export const ORIGIN = itemColumns(
  ...(['id', 'sourceName', 'byline', 'postedAt', 'postedDateOnly'] as const),
  ...(['originalUrl', 'via', 'paywalled', 'gossip'] as const),
);

// Every column costs the embedded database time, so a card leaves out those that it does not show.
const CARD = {
  ...ORIGIN,
  ...itemColumns('sourcePostId', 'status', 'sortAt', 'publishedAt', 'correctedAt', 'authorHandle'),
  ...itemColumns('titleKo', 'summaryKo', 'detailKo', 'engine', 'detailEngine', 'highlight'),
  ...itemColumns('category', 'transferStage', 'announced', 'hereWeGo', 'hasImage'),
  ...itemColumns('people', 'teamIds', 'clubIds', 'clusterId', 'developmentId'),
  ...itemColumns('likeCount', 'fireCount', 'doubtCount', 'commentCount'),
  sourceCount: clusters.sourceCount,
  itemCount: clusters.itemCount,
  development: {
    leadItemId: developments.leadItemId,
    firstItemId: developments.firstItemId,
    sourceCount: developments.sourceCount,
    step: developments.step,
    facts: developments.facts,
  },
};

function selectCards(db: Database, condition: SQL | undefined, limit: number) {
  return db
    .select(CARD)
    .from(newsItems)
    .leftJoin(clusters, eq(clusters.id, newsItems.clusterId))
    .leftJoin(developments, eq(developments.id, newsItems.developmentId))
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

type CardRow = Awaited<ReturnType<typeof selectCards>>[number];

export function reactionCountsOf(
  row: Pick<NewsRow, 'likeCount' | 'fireCount' | 'doubtCount'>,
): ReactionCounts {
  return { like: row.likeCount, fire: row.fireCount, doubt: row.doubtCount };
}

export function clubRefsOf(clubIds: string[], glossary: Glossary): ClubRef[] {
  return clubIds.flatMap((id) => glossary.clubsById.get(id) ?? []).map(clubRef);
}

/** An item stands alone while it is rewritten, and until the start-up pass has reached it. */
function developmentOf({ id, status, development }: CardRow): NewsItem['development'] {
  const alone = { leadItemId: id, firstItemId: null, sourceCount: 1, step: null, facts: null };
  const { facts, ...told } = (status === 'published' && development) || alone;
  const label = labelOf(told.step, facts);
  return { ...told, matter: facts?.matter ?? null, label, track: facts?.track ?? null };
}

function toNewsItem(row: CardRow, glossary: Glossary): NewsItem {
  const { sortAt, hasImage, likeCount, fireCount, doubtCount, ...shown } = row;
  return {
    ...shown,
    people: row.people.map((name) => personRefOf(name, glossary)),
    clubs: clubRefsOf(row.clubIds, glossary),
    imageUrl: hasImage ? `/images/${row.id}` : null,
    postedAt: row.postedAt?.toISOString() ?? null,
    publishedAt: (row.publishedAt ?? sortAt).toISOString(),
    correctedAt: row.correctedAt?.toISOString() ?? null,
    rewriting: row.status === 'pending',
    position: cursorAt(sortAt, row.id),
    developmentId: row.developmentId ?? row.id,
    development: developmentOf(row),
    sourceCount: row.sourceCount ?? 1,
    itemCount: row.itemCount ?? 1,
    reactionCounts: reactionCountsOf(row),
  };
}

/** Published items that meet `condition`, newest first. The condition may name their cluster. */
export async function findNews(
  { db, glossary }: Context,
  condition: SQL | undefined,
  limit: number,
  shown: SQL = isPublished,
): Promise<NewsItem[]> {
  const rows = await selectCards(db, and(shown, condition), limit);
  return rows.map((row) => toNewsItem(row, glossary()));
}

/** Those of the items that are published, newest first. */
export async function newsById(context: Context, ids: string[]): Promise<Map<string, NewsItem>> {
  const items = ids.length > 0 ? await findNews(context, among(newsItems.id, ids), ids.length) : [];
  return new Map(items.map((item) => [item.id, item]));
}
