import { z } from 'zod';
import { PAGE_SIZE } from '../limits';
import { MOST_REELS_PER_PAGE } from '../steps';
import { cursor, id, instant, teamId } from './common';
import { developmentSummary, newsItem } from './news';

export const reelCandidate = developmentSummary
  .omit({ lead: true })
  .extend({
    item: newsItem.nullable().describe('Its lead item. Null for the first, which is the reel'),
    earlier: z.array(developmentSummary).describe("Its thread's earlier steps, newest first"),
  })
  .meta({ id: 'ReelCandidate' });
/** A development that is still news: nothing in its thread has overtaken it. */
export type ReelCandidate = z.infer<typeof reelCandidate>;

export const reel = newsItem
  .extend({
    issueId: id.describe('The `clusterId`, or the `developmentId` of an item in no cluster'),
    issueTeamIds: z.array(teamId).describe('The teams of all its items'),
    movedAt: instant.describe('The `at` of its newest development. It orders the list'),
    developments: z
      .array(reelCandidate)
      .describe('Heaviest first. Show the first that is unseen. None is in two reels'),
  })
  .meta({ id: 'Reel' });
/** An issue, as the lead item of its deciding development. */
export type ReelIssue = z.infer<typeof reel>;

export const reelsQuery = z.object({
  team: teamId.optional(),
  cursor: cursor.optional(),
  limit: z.coerce.number().int().min(1).max(MOST_REELS_PER_PAGE).default(PAGE_SIZE),
});
