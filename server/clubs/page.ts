import { subYears } from 'date-fns/subYears';
import { and, desc, eq, getTableColumns, gt, gte, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { ClubPage, ClubRow } from '@/contract/schemas/lookup';
import type { Context } from '../context';
import { type DevelopmentRow, developments, listings } from '../db/schema/stories';
import { Refusal } from '../http/refusal';
import { clubRef } from '../ingest/glossary';
import { matchesAround } from '../matches/queries';
import { personRefOf } from '../people/ids';
import { partyRefOf } from '../stories/labels';
import type { Shelf } from '../stories/lists';
import { heaviestFirst, newestFirst, summariesOf } from '../stories/present';
import { previousWindowClosed } from './window';

const MOST_ROWS = 30;

type Shelved = DevelopmentRow & { shelf: Shelf };

function shelvedAt({ db, clock }: Context, clubId: string, since: Date): Promise<Shelved[]> {
  const now = clock();
  const goesOn = gt(developments.lapsesAt, now);
  const shelf = (name: Shelf, from: Date, condition?: SQL) =>
    db
      .select({ ...getTableColumns(developments), shelf: sql<Shelf>`${name}::text` })
      .from(listings)
      .innerJoin(developments, eq(developments.leadItemId, listings.itemId))
      .where(and(eq(listings.list, `${name}:${clubId}`), gte(listings.sortAt, from), condition))
      .orderBy(desc(listings.sortAt))
      .limit(MOST_ROWS);
  return unionAll(
    shelf('in', since),
    shelf('out', since),
    shelf('ongoing', since, goesOn),
    shelf('absent', subYears(now, 1), goesOn),
  );
}

/** A player with several suitors, or one who is both hurt and banned, has one row. */
function oncePerPerson(rows: Shelved[]): Shelved[] {
  const people = rows.map(({ subject }) => subject!.replace(/^\w+:/, ''));
  return rows.filter((_, at) => people.indexOf(people[at]!) === at);
}

export async function clubPageOf(context: Context, id: string): Promise<ClubPage> {
  const glossary = context.glossary();
  const club = glossary.clubsById.get(id);
  if (!club) throw new Refusal('not_found', 'No club has this id');
  const since = previousWindowClosed(context.clock());
  const shelved = await shelvedAt(context, id, since);
  const summaries = await summariesOf(context, shelved);

  const rowsOn = (shelf: Shelf, order: typeof newestFirst): ClubRow[] =>
    oncePerPerson(shelved.filter((row) => row.shelf === shelf).sort(order)).flatMap((row) => {
      const development = summaries.get(row.id);
      if (!development) return [];
      const { person, to, from } = row.facts!;
      const direction = shelf === 'absent' ? null : to?.id === id ? 'in' : 'out';
      return {
        ...personRefOf(person!, glossary),
        threadId: row.threadId!,
        direction,
        otherClub: direction && partyRefOf(direction === 'in' ? from : to, glossary),
        development,
      };
    });

  return {
    ...clubRef(club),
    name: club.name,
    since: since.toISOString(),
    in: rowsOn('in', newestFirst),
    out: rowsOn('out', newestFirst),
    ongoing: rowsOn('ongoing', heaviestFirst),
    absent: rowsOn('absent', heaviestFirst),
    ...(await matchesAround(context, id)),
  };
}
