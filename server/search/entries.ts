import { millisecondsInDay } from 'date-fns/constants';
import { type SQL, sql } from 'drizzle-orm';
import type { Poster } from '@/contract/schemas/news';
import { among, type Database } from '../db/database';
import { newsItems, type NewsRow } from '../db/schema/news';
import { type archivedNames, searchEntries } from '../db/schema/stories';
import { itemColumns } from '../news/present';
import { personIdOf } from '../people/ids';
import { openingsOf, tailsOf, wordsOf } from './words';

/**
 * An index of words has no order of time, so a common word would fetch the whole archive to give
 * twenty items. Each entry therefore also holds the periods of these lengths that it lies in, and
 * a search walks back through ever longer ones until it has enough.
 */
const PERIOD_DAYS = [1, 16, 256];
const FIRST_DAY = Date.UTC(2020, 0) / millisecondsInDay;
/** A byline may be of any length, and an index cannot hold one. */
const MOST_NAME_LETTERS = 60;

const INDEXED = {
  ...itemColumns('id', 'status', 'sortAt', 'titleKo', 'summaryKo', 'originalTitle'),
  ...itemColumns('people', 'clubIds', 'byline'),
};
type Indexed = Pick<NewsRow, keyof typeof INDEXED>;
type Name = typeof archivedNames.$inferSelect;

export type NameKind = Name['kind'] | 'club';

/** Stands among an item's words for a person, club or poster, however the item spells them. */
export const markOf = (kind: NameKind, id: string): string => `@${kind}:${id};`;

const dayOf = (time: Date): number =>
  Math.max(Math.floor(time.getTime() / millisecondsInDay) - FIRST_DAY, 0);
const periodOf = (day: number, length: number): string => `#${length}:${Math.floor(day / length)}`;

/** All time up to tomorrow, newest first. */
function periodsUntil(now: Date): string[] {
  const periods: string[] = [];
  for (let end = dayOf(now) + 2; end > 0;) {
    const walked = dayOf(now) + 2 - end;
    const length = PERIOD_DAYS.findLast((days) => end % days === 0 && days <= walked * 4) ?? 1;
    end -= length;
    periods.push(periodOf(end, length));
  }
  return periods;
}

const postersOf = ({ byline }: Indexed): Poster[] =>
  [...byline.authors, byline.outlet, byline.cited].filter((poster) => poster !== null);

function entryOf(item: Indexed) {
  const words = new Set(wordsOf(`${item.titleKo} ${item.summaryKo} ${item.originalTitle}`));
  const marks = [
    ...item.people.map((name) => markOf('person', personIdOf(name))),
    ...item.clubIds.map((id) => markOf('club', id)),
    ...postersOf(item).map(({ id }) => markOf('poster', id)),
  ];
  const periods = PERIOD_DAYS.map((length) => periodOf(dayOf(item.sortAt), length));
  return {
    id: item.id,
    at: item.sortAt,
    words: ['', ...words, ...marks].join(' '),
    terms: [...[...words].flatMap(openingsOf), ...marks, ...periods],
  };
}

function namesIn(items: Indexed[]): Name[] {
  const named = new Map<string, Omit<Name, 'key'>>();
  for (const item of items) {
    for (const poster of postersOf(item))
      named.set(`poster ${poster.id}`, { ...poster, kind: 'poster' });
    for (const name of item.people) {
      named.set(`person ${name}`, { kind: 'person', id: personIdOf(name), name, nameKo: null });
    }
  }
  const keysOf = (name: string | null): string[] =>
    tailsOf(wordsOf((name ?? '').slice(0, MOST_NAME_LETTERS)));
  return [...named.values()].flatMap((each) =>
    // The empty key keeps a name that has no letters at all.
    [...keysOf(each.name), ...keysOf(each.nameKo), ''].map((key) => ({ ...each, key })),
  );
}

/** Brings the search index up to date with these items. */
export async function indexForSearch(tx: Database, itemIds: string[]): Promise<void> {
  const items = await tx.select(INDEXED).from(newsItems).where(among(newsItems.id, itemIds));
  const published = items.filter(({ status }) => status === 'published');
  const gone = items.flatMap(({ id, status }) => (status === 'published' ? [] : id));
  const names = namesIn(
    items.filter(({ status }) => status === 'published' || status === 'pending'),
  );
  await tx.execute(sql`
    with dropped as (delete from search_entries where ${among(searchEntries.itemId, gone)}),
    named as (
      insert into archived_names (kind, id, key, name, name_ko)
      select * from jsonb_to_recordset(${JSON.stringify(names)}::text::jsonb)
        as named(kind text, id text, key text, name text, "nameKo" text)
      on conflict do nothing)
    insert into search_entries (item_id, sort_at, words, terms)
    select id, at, words, array_to_tsvector(terms)
    from jsonb_to_recordset(${JSON.stringify(published.map(entryOf))}::text::jsonb)
      as entry(id text, at timestamptz, words text, terms text[])
    on conflict (item_id) do update
      set sort_at = excluded.sort_at, words = excluded.words, terms = excluded.terms
      where (search_entries.sort_at, search_entries.words) <> (excluded.sort_at, excluded.words)`);
}

/** An item must meet every clause, and it meets one by holding any of its words or marks. */
export type Clauses = string[][];

/** Picks the newest items that meet either set of clauses. Null where nothing can. */
export function newestMatching(either: Clauses[], now: Date, limit: number): SQL | null {
  const termOf = (word: string): string | undefined =>
    word.startsWith('@') ? word : openingsOf(word).at(-1);
  const askable = either
    .map((clauses) => clauses.map((words) => words.filter(termOf)))
    .filter((clauses) => clauses.length > 0 && clauses.every((words) => words.length > 0));
  if (askable.length === 0) return null;

  const quoted = (word: string): string => `'${termOf(word)!.replace(/['\\]/g, '\\$&')}'`;
  const query = askable
    .map((clauses) => clauses.map((words) => `(${words.map(quoted).join('|')})`).join('&'))
    .join('|');
  const group = (parts: SQL[], joiner: string): SQL => sql`(${sql.join(parts, sql.raw(joiner))})`;
  const holds = (word: string): SQL => sql`strpos(words, ${` ${word}`}) > 0`;
  const spelledOut = group(
    askable.map((clauses) =>
      group(
        clauses.map((words) => group(words.map(holds), ' or ')),
        ' and ',
      ),
    ),
    ' or ',
  );
  const queries = periodsUntil(now).map((period) => `'${period}'`);
  return sql`${newsItems.id} = any(array(
    select hit.item_id
    from unnest(${sql.param(queries)}::tsquery[]) as period(query),
      lateral (select item_id from search_entries
        where terms @@ (${query}::tsquery && period.query) and ${spelledOut}
        order by sort_at desc, item_id desc limit ${limit}) hit
    limit ${limit}))`;
}
