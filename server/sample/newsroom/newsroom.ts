import { z } from 'zod';
import { keptValue } from '@/server/db/constants';
import type { Context } from '@/server/context';
import { packagePath } from '@/server/paths';
import { readTable } from '@/server/tables/read-table';
import { SCENES } from './pictures';

export const NEWSROOM_PATH = '/newsroom';

const posterRow = z.object({
  id: z.string(),
  name: z.string(),
  korean: z.string(),
  /** Absent for a journalist who has no feed of their own. */
  format: z.enum(['rss', 'atom', 'json', 'bluesky']).optional(),
  outlet: z.string().optional(),
  note: z.string().optional(),
});

const postRow = z.object({
  /** Counted from the database's first start. */
  minute: z.coerce.number(),
  source: z.string(),
  authors: z
    .string()
    .transform((names) => names.split('; '))
    .default([]),
  title: z.string().optional(),
  text: z.string().default(''),
  picture: z.enum(SCENES).optional(),
  dateOnly: z.stringbool().default(false),
});

export type SamplePoster = z.infer<typeof posterRow>;
export type SamplePost = z.infer<typeof postRow> & { key: string; poster: SamplePoster; at: Date };

export function newsroomTable<Schema extends z.ZodObject>(
  name: string,
  row: Schema,
): z.output<Schema>[] {
  return readTable(packagePath('data', 'sample', 'newsroom', `${name}.tsv`), row);
}

export const readPosters = (): SamplePoster[] => newsroomTable('posters', posterRow);

/** All the posts, the newest first, with those whose time has not yet come. */
export async function schedule({ db, clock }: Context): Promise<SamplePost[]> {
  const openedAt = Date.parse(await keptValue(db, 'newsroom_opened', clock().toISOString()));
  const posters = readPosters();
  return newsroomTable('posts', postRow)
    .map((row, index) => ({
      ...row,
      // It is in the links that databases hold, so new rows go at the end of the table.
      key: String(index + 1),
      poster: posters.find(({ id }) => id === row.source)!,
      at: new Date(openedAt + row.minute * 60_000),
    }))
    .sort((a, b) => b.minute - a.minute);
}
