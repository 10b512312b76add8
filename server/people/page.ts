import { and, desc, eq, or, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { PersonPage, Thread } from '@/contract/schemas/lookup';
import type { Development, DevelopmentSummary } from '@/contract/schemas/news';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { type DevelopmentRow, developments, listings } from '../db/schema/stories';
import { Refusal } from '../http/refusal';
import { indexBy } from '../ingest/glossary/per-glossary';
import { findWaiting } from '../news/waiting';
import { archivedName } from '../search/names';
import { newestOn, sizesOf } from '../stories/lists';
import { developmentsOf, heaviestFirst, isStanding, newestFirst } from '../stories/present';
import { listedPeople, personRefOf } from './ids';

/** The timeline goes back this far. `GET /news?person=` has the rest. */
const MOST_DEVELOPMENTS = 30;

async function nameOf({ db, glossary }: Context, id: string): Promise<string> {
  const listed = listedPeople(glossary()).get(id);
  if (listed) return listed.name;
  const archived = await archivedName(db, 'person', id);
  const sizes = await sizesOf(db, [`person:${id}`, `awaited:${id}`]);
  if (archived && sizes(`person:${id}`) + sizes(`awaited:${id}`) > 0) return archived.name;
  throw new Refusal('not_found', 'No person has this id');
}

/** The newest, and whatever else says where their threads stand. */
function developmentsAbout(db: Database, id: string): Promise<DevelopmentRow[]> {
  const newest = db.$with('newest').as(
    db
      .select({ id: developments.id, threadId: developments.threadId })
      .from(listings)
      .innerJoin(developments, eq(developments.leadItemId, listings.itemId))
      .where(eq(listings.list, `turns:${id}`))
      .orderBy(desc(listings.sortAt))
      .limit(MOST_DEVELOPMENTS),
  );
  return db
    .with(newest)
    .select()
    .from(developments)
    .where(
      and(
        sql`${developments.threadId} = any(array(select thread_id from newest))`,
        or(developments.endsLane.getSQL(), sql`${developments.id} in (select id from newest)`),
      ),
    );
}

const summaryOf = ({ deciding, late, reports, ...summary }: Development): DevelopmentSummary =>
  summary;

async function threadsAbout(context: Context, id: string): Promise<Thread[]> {
  const rows = (await developmentsAbout(context.db, id)).sort(newestFirst);
  const byThread = [...indexBy(rows, ({ threadId }) => [threadId!]).values()];
  const standingFirst = (own: DevelopmentRow[]): DevelopmentRow[] =>
    own.toSorted((a, b) => Number(isStanding(b)) - Number(isStanding(a)) || heaviestFirst(a, b));
  const told = await developmentsOf(
    context,
    rows,
    byThread.map((own) => standingFirst(own)[0]!.id),
  );
  const byId = new Map(told.map((development) => [development.id, development]));
  const shown = (own: DevelopmentRow[]): Development[] =>
    own.flatMap((row) => byId.get(row.id) ?? []);

  return byThread.flatMap((own): Thread[] => {
    const [deciding] = shown(standingFirst(own));
    if (!deciding) return [];
    const suitors = own.filter(
      ({ endsLane, facts }) => endsLane && facts?.to && facts.matter !== 'contract',
    );
    const standing = {
      deciding: summaryOf(deciding),
      suitors: shown(standingFirst(suitors)).map(summaryOf),
    };
    return [
      { id: deciding.threadId!, matter: deciding.matter!, standing, developments: shown(own) },
    ];
  });
}

export async function personPageOf(context: Context, id: string): Promise<PersonPage> {
  const { db, glossary } = context;
  const [name, threads, waiting] = await Promise.all([
    nameOf(context, id),
    threadsAbout(context, id),
    findWaiting(context, newestOn(db, `awaited:${id}`, PAGE_SIZE), PAGE_SIZE),
  ]);
  return { ...personRefOf(name, glossary()), threads, waiting };
}
