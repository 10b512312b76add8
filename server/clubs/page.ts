import { subYears } from 'date-fns/subYears';
import { type SQL, sql } from 'drizzle-orm';
import type { ClubPage, ClubRow } from '@/contract/schemas/lookup';
import type { Context } from '../context';
import { developments } from '../db/schema/stories';
import { Refusal } from '../http/refusal';
import { clubRef } from '../ingest/glossary';
import { matchesAround } from '../matches/queries';
import { personRefOf } from '../people/ids';
import { partyRefOf } from '../stories/labels';
import type { Shelf } from '../stories/lists';
import { findSummaries, heaviestFirst, newestFirst, type Told } from '../stories/present';
import { previousWindowClosed } from './window';

const MOST_ROWS: Record<Shelf, number> = { in: 30, out: 30, ongoing: 12, linked: 12, absent: 12 };

type Section = Exclude<Shelf, 'linked'>;

/** Picks the newest developments of each of a club's lists. One that has lapsed is left out. */
function shelvedAt(clubId: string, since: Date, now: Date): SQL {
  const lists = Object.entries(MOST_ROWS).map(([shelf, most]) => ({
    list: `${shelf}:${clubId}`,
    start: shelf === 'absent' ? subYears(now, 1) : since,
    most,
  }));
  return sql`${developments.id} = any(array(
    select shelved.id
    from jsonb_to_recordset(${JSON.stringify(lists)}::text::jsonb)
        as shelf(list text, start timestamptz, most int),
      lateral (select told.id from listings join developments told on told.lead_item_id = item_id
        where listings.list = shelf.list and sort_at >= shelf.start
          and coalesce(told.lapses_at > ${now}, true)
        order by sort_at desc limit shelf.most) shelved))`;
}

function placeOf(
  { step, facts }: Told,
  clubId: string,
): { shelf: Section; direction: ClubRow['direction'] } {
  if (facts!.matter !== 'move') return { shelf: 'absent', direction: null };
  const direction = facts!.to?.id === clubId ? 'in' : 'out';
  return { shelf: step === 'done' || step === 'left' ? direction : 'ongoing', direction };
}

export async function clubPageOf(context: Context, id: string): Promise<ClubPage> {
  const glossary = context.glossary();
  const club = glossary.clubsById.get(id);
  if (!club) throw new Refusal('not_found', 'No club has this id');
  const now = context.clock();
  const since = previousWindowClosed(now);
  const [shelved, matches] = await Promise.all([
    findSummaries(context, shelvedAt(id, since, now)),
    matchesAround(context, id),
  ]);

  /** A player with several suitors, or one who is both hurt and banned, has one row. */
  function rowsOn(shelf: Section, order: typeof newestFirst): ClubRow[] {
    const rows = new Map<string, ClubRow>();
    const own = shelved.filter(({ row }) => placeOf(row, id).shelf === shelf);
    for (const { row, summary } of own.sort((a, b) => order(a.row, b.row))) {
      const { person, to, from } = row.facts!;
      const named = personRefOf(person!, glossary);
      if (rows.has(named.id)) continue;
      const { direction } = placeOf(row, id);
      const otherClub = direction && partyRefOf(direction === 'in' ? from : to, glossary);
      rows.set(named.id, {
        ...named,
        threadId: row.threadId!,
        direction,
        otherClub,
        development: summary,
      });
    }
    return [...rows.values()];
  }

  return {
    ...{ ...clubRef(club), name: club.name, since: since.toISOString(), ...matches },
    in: rowsOn('in', newestFirst),
    out: rowsOn('out', newestFirst),
    ongoing: rowsOn('ongoing', heaviestFirst),
    absent: rowsOn('absent', heaviestFirst),
  };
}
