import { z } from 'zod';
import { PROBLEMS } from '../kinds';
import { instant } from './common';
import { deskState } from './desk';

export const operatingStatus = z.object({
  problems: z.array(z.enum(PROBLEMS)),
  lastPublishedAt: instant.nullable(),
  sources: z.object({
    active: z.int().describe('Those that are not paused'),
    failing: z.int(),
    lastPolledAt: instant.nullable(),
  }),
  desk: deskState,
  reports: z.object({ open: z.int(), oldestAt: instant.nullable() }),
  tomorrowsPoll: z.string().nullable().describe('The question that is open at noon in Korea'),
});
export type OperatingStatus = z.infer<typeof operatingStatus>;
