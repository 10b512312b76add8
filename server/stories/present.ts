import { and, asc, type SQL, sql } from 'drizzle-orm';
import type { Highlight } from '@/contract/schemas/highlight';
import type { Development, DevelopmentSummary, StoryStep } from '@/contract/schemas/news';
import type { Context } from '../context';
import { among } from '../db/database';
import { newsItems } from '../db/schema/news';
import type { DevelopmentRow } from '../db/schema/stories';
import type { Glossary } from '../ingest/glossary/entries';
import { indexBy } from '../ingest/glossary/per-glossary';
import { isPublished, itemColumns, ORIGIN } from '../news/present';
import { factOf, labelOf, partyRefOf } from './labels';

const REPORTS_PER_DEVELOPMENT = 20;

const REPORT = {
  ...ORIGIN,
  ...itemColumns('titleKo', 'transferStage', 'announced', 'hereWeGo', 'developmentId'),
};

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
  { id, threadId, step, facts, sourceCount, at }: DevelopmentRow,
  drawn: Highlight | null,
  glossary: Glossary,
): Omit<DevelopmentSummary, 'lead'> {
  return {
    ...{ id, threadId, step, sourceCount, at: at.toISOString() },
    matter: facts?.matter ?? null,
    label: labelOf(step, facts),
    suitor: partyRefOf(facts?.to, glossary),
    fact: factOf(facts, drawn, glossary),
  };
}

/** Only an absence takes its fact from its lead's picture. */
const absence = sql<Highlight | null>`case when ${newsItems.highlight} ->> 'kind' in ('injury', 'fitness', 'ban') then ${newsItems.highlight} end`;

/** A development whose lead was hidden a moment ago is left out. */
async function withReports(
  { db, glossary }: Context,
  rows: DevelopmentRow[],
  condition: SQL | undefined,
): Promise<{ row: DevelopmentRow; summary: DevelopmentSummary; reports: StoryStep[] }[]> {
  if (rows.length === 0) return [];
  const found = await db
    .select({ ...REPORT, drawn: absence })
    .from(newsItems)
    .where(and(isPublished, condition))
    .orderBy(asc(newsItems.sortAt), asc(newsItems.id));
  const byDevelopment = indexBy(found, ({ developmentId }) => [developmentId!]);
  return rows.flatMap((row) => {
    const own = byDevelopment.get(row.id) ?? [];
    const reports = own.map(({ developmentId, drawn, ...report }) => ({
      ...report,
      postedAt: report.postedAt?.toISOString() ?? null,
      first: report.id === row.firstItemId,
    }));
    const leadAt = own.findIndex(({ id }) => id === row.leadItemId);
    if (leadAt < 0) return [];
    const summary = { ...describe(row, own[leadAt]!.drawn, glossary()), lead: reports[leadAt]! };
    return { row, summary, reports };
  });
}

/** By id. */
export async function summariesOf(
  context: Context,
  rows: DevelopmentRow[],
): Promise<Map<string, DevelopmentSummary>> {
  const leads = among(
    newsItems.id,
    rows.map(({ leadItemId }) => leadItemId),
  );
  const found = await withReports(context, rows, leads);
  return new Map(found.map(({ summary }) => [summary.id, summary]));
}

/** Newest first, each with its earliest reports, its lead, and the item `alsoId` if it is one of them. */
export async function developmentsOf(
  context: Context,
  rows: DevelopmentRow[],
  decidingIds: string[],
  alsoId: string | null = null,
): Promise<Development[]> {
  const earliest = sql`array(
    select report.id from unnest(${sql.param(rows.map(({ id }) => id))}::text[]) as told(id),
      lateral (select id from news_items where development_id = told.id and status = 'published'
        order by sort_at, id limit ${REPORTS_PER_DEVELOPMENT}) report)`;
  const named = [alsoId, ...rows.map(({ leadItemId }) => leadItemId)];
  const wanted = sql`${newsItems.id} = any(${earliest} || ${sql.param(named)}::text[])`;
  const found = await withReports(context, rows.toSorted(newestFirst), wanted);
  return found.map(({ row, summary, reports }) => ({
    ...summary,
    deciding: decidingIds.includes(row.id),
    late: row.late,
    reports,
  }));
}
