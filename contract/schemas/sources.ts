import { z } from 'zod';
import { instant } from './common';

export const sourceState = z.object({
  id: z.string().describe('Names the source in the calls below. It never holds a key'),
  name: z.string(),
  address: z.string().describe('Without a password or a query, which may hold a key'),
  added: z.boolean().describe('Added in the console, and so removable there'),
  paused: z.boolean(),
  polledAt: instant.nullable(),
  succeededAt: instant.nullable(),
  nextPollAt: instant.nullable().describe('Null once the source has answered 410 Gone'),
  failures: z.int().describe('In a row'),
  error: z.string().nullable(),
  postCount: z.int().nullable(),
});
export type SourceState = z.infer<typeof sourceState>;

export const sourceChoice = sourceState.pick({ id: true });

export const sourcePause = sourceState.pick({ id: true, paused: true });

export const sourceDraft = z.object({
  name: z.string(),
  address: z.string().describe('A feed, a Bluesky profile or a Telegram channel, on a public host'),
  kind: z.enum(['outlet', 'account']).optional(),
  timeZone: z.string().default('').describe("The zone of the feed's dates; empty for UTC"),
  images: z.boolean().default(false),
});
export type SourceDraft = z.input<typeof sourceDraft>;

export const sourceTrial = z.object({
  error: z.string().nullable().describe('Why the source cannot be read'),
  postCount: z.int(),
  posts: z
    .array(
      z.object({
        originalUrl: z.string(),
        poster: z.string(),
        postedAt: instant.nullable(),
        opening: z.string().describe('The headline, or else the start of the text'),
        outcome: z.enum(['published', 'pending', 'held', 'skipped']),
        titleKo: z.string().nullable(),
        reason: z.string().nullable().describe('Why it would be held or skipped'),
      }),
    )
    .describe('The ten newest'),
});
export type SourceTrial = z.infer<typeof sourceTrial>;
