import { and, asc, eq, type SQL, sql } from 'drizzle-orm';
import type { Highlight } from '@/contract/schemas/highlight';
import type { Development, DevelopmentSummary, StoryStep } from '@/contract/schemas/news';
import type { Context } from '../context';
import { newsItems, type NewsRow } from '../db/schema/news';
import { type DevelopmentRow, developments } from '../db/schema/stories';
import type { Glossary } from '../ingest/glossary/entries';
import { indexBy } from '../ingest/glossary/per-glossary';
import { isPublished, itemColumns, ORIGIN } from '../news/present';
import { factOf, labelOf, partyRefOf } from './labels';

const REPORTS_PER_DEVELOPMENT = 20;

const REPORT = { ...ORIGIN, ...itemColumns('titleKo', 'transferStage', 'announced', 'hereWeGo') };
type ReportRow = Pick<NewsRow, keyof typeof REPORT>;

const { id, threadId, step, facts, sourceCount, at, weight, turn, firstItemId } = developments;
const TOLD = { id, threadId, step, facts, sourceCount, at, weight, turn, firstItemId };
export type Told = Pick<DevelopmentRow, keyof typeof TOLD>;

type Ranked = Pick<DevelopmentRow, 'id' | 'weight' | 'at' | 'turn'>;

export function newestFirst(a: Ranked, b: Ranked): number {
  return b.at.getTime() - a.at.getTime() || b.turn - a.turn || (a.id < b.id ? 1 : -1);
}

/** By weight, and the newer breaks a tie. The first of any standings is the deciding one. */
export function heaviestFirst(a: Ranked, b: Ranked): number {
  return b.weight - a.weight || newestFirst(a, b);
}

export const isStanding = ({ id, standsAs }: Pick<DevelopmentRow, 'id' | 'standsAs'>): boolean =>
  standsAs === id;

export function describe(
  { id, threadId, step, facts, sourceCount, at }: Told,
  drawn: Highlight | null,
  glossary: Glossary,
): Omit<DevelopmentSummary, 'lead'> {
  return {
    ...{ id, threadId, step, sourceCount, at: at.toISOString() },
    matter: facts?.matter ?? null,
    label: labelOf(step, facts),
    suitor: partyRefOf(facts?.to, glossary),
    fact: factOf(step, facts, drawn, glossary),
  };
}

/** Only an absence takes its fact from its lead's picture. */
const absence = sql<Highlight | null>`case when ${newsItems.highlight} ->> 'kind' in ('injury', 'fitness', 'ban') then ${newsItems.highlight} end`;

function toReport(report: ReportRow, { firstItemId }: Told): StoryStep {
  const postedAt = report.postedAt?.toISOString() ?? null;
  return { ...report, postedAt, first: report.id === firstItemId };
}

/** The developments that meet `condition`, each with its lead. */
export async function findSummaries(
  { db, glossary }: Context,
  condition: SQL,
): Promise<{ row: Told; summary: DevelopmentSummary }[]> {
  const found = await db
    .select({ row: TOLD, lead: REPORT, drawn: absence })
    .from(developments)
    .innerJoin(newsItems, eq(newsItems.id, developments.leadItemId))
    .where(condition);
  return found.map(({ row, lead, drawn }) => ({
    row,
    summary: { ...describe(row, drawn, glossary()), lead: toReport(lead, row) },
  }));
}

/** Newest first, each with its earliest reports, its lead, and the item `alsoId` if it is one of them. */
export async function developmentsOf(
  { db, glossary }: Context,
  rows: DevelopmentRow[],
  decidingIds: string[],
  alsoId: string | null = null,
): Promise<Development[]> {
  if (rows.length === 0) return [];
  const earliest = sql`array(
    select report.id from unnest(${sql.param(rows.map(({ id }) => id))}::text[]) as told(id),
      lateral (select id from news_items where development_id = told.id and status = 'published'
        order by sort_at, id limit ${REPORTS_PER_DEVELOPMENT}) report)`;
  const named = [alsoId, ...rows.map(({ leadItemId }) => leadItemId)];
  const wanted = sql`${newsItems.id} = any(${earliest} || ${sql.param(named)}::text[])`;
  const found = await db
    .select({ report: REPORT, drawn: absence, developmentId: newsItems.developmentId })
    .from(newsItems)
    .where(and(isPublished, wanted))
    .orderBy(asc(newsItems.sortAt), asc(newsItems.id));
  const byDevelopment = indexBy(found, ({ developmentId }) => [developmentId!]);
  return rows.toSorted(newestFirst).flatMap((row) => {
    const own = byDevelopment.get(row.id) ?? [];
    const lead = own.find(({ report }) => report.id === row.leadItemId);
    // Its lead was hidden since the development was read.
    if (!lead) return [];
    return {
      ...describe(row, lead.drawn, glossary()),
      lead: toReport(lead.report, row),
      deciding: decidingIds.includes(row.id),
      late: row.late,
      reports: own.map(({ report }) => toReport(report, row)),
    };
  });
}
