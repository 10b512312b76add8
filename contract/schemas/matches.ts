import { z } from 'zod';
import { MATCH_STATUSES } from '../kinds';
import { id } from './common';

export const matchScore = z.object({
  matchId: id,
  status: z.enum(MATCH_STATUSES),
  minute: z.int().nullable(),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
});
export type MatchScore = z.infer<typeof matchScore>;
