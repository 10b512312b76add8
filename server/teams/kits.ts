import { z } from 'zod';
import { paintOf } from '@/contract/colors';
import type { Club } from '../ingest/glossary/entries';
import { packagePath } from '../paths';
import { readTable } from '../tables/read-table';

/** The part of a kit that is in its second colour, on a shirt 100 wide and 116 high. */
export const PATTERNS = {
  collar: 'M18 0H82L50 28Z',
  sleeves: 'M0 0H26L17 40V116H0ZM100 0H74L83 40V116H100Z',
  shorts: 'M0 80H100V116H0Z',
  stripes: 'M17 0H30V116H17ZM43.5 0H56.5V116H43.5ZM70 0H83V116H70Z',
  hoops: 'M0 17H100V34H0ZM0 51H100V68H0ZM0 85H100V100H0Z',
  band: 'M0 14H100V30H0Z',
  halves: 'M50 0H100V116H50Z',
  quarters: 'M50 0H100V54H50ZM0 54H50V116H0Z',
  diagonal: 'M0 0 100 100V116H0Z',
  sash: 'M78 0H100V16L10 116H0V88Z',
  centre: 'M33 0H67V116H33Z',
} as const;
export type Pattern = keyof typeof PATTERNS;

export interface Kit {
  pattern: Pattern;
  body: string;
  trim: string;
}

const color = z
  .string()
  .regex(/^#[\dA-F]{6}$/i)
  .optional();
/** An empty colour is the club's own, from the glossary. */
const kitRow = z.object({
  club: z.string(),
  pattern: z.enum(Object.keys(PATTERNS) as Pattern[]),
  body: color,
  trim: color,
});

export function readKits(): z.output<typeof kitRow>[] {
  return readTable(packagePath('data', 'kits.tsv'), kitRow, { uniqueBy: ({ club }) => club });
}

let listed: ReturnType<typeof readKits> | undefined;

/** A club that is not listed plays in its own colour, with a plain collar. */
export function kitOf({ id, color }: Pick<Club, 'id' | 'color'>): Kit {
  const row = (listed ??= readKits()).find(({ club }) => club === id);
  if (!row) return { pattern: 'collar', body: color, trim: paintOf(color).ink };
  return { pattern: row.pattern, body: row.body ?? color, trim: row.trim ?? color };
}
