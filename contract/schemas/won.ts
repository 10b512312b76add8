import { z } from 'zod';
import { CURRENCIES } from '../kinds';
import { instant } from './common';

export const wonRate = z
  .object({
    currency: z.enum(CURRENCIES),
    won: z.number().describe('For one unit of the currency'),
    setAt: instant,
  })
  .meta({ id: 'WonRate' });
export type WonRate = z.infer<typeof wonRate>;

export const wonRateDraft = z.object({
  currency: z.enum(CURRENCIES),
  won: z.string().max(40).describe('As typed, such as 1,850.5'),
});
export type WonRateDraft = z.infer<typeof wonRateDraft>;
