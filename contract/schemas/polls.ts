import { z } from 'zod';
import { POLL_OPTIONS } from '../limits';
import { id, instant, pageQuery } from './common';

const pollOption = z.object({ id, label: z.string(), votes: z.int() });

export const poll = z
  .object({
    id,
    question: z.string(),
    options: z.array(pollOption),
    opensAt: instant,
    closesAt: instant,
    status: z.enum(['scheduled', 'open', 'closed']),
    clusterId: id.nullable().describe('The issue that it was started from'),
    myOptionId: id.nullable().describe("The caller's vote"),
  })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof poll>;

export const pollTally = z.object({
  pollId: id,
  options: z.array(pollOption.pick({ id: true, votes: true })),
});
export type PollTally = z.infer<typeof pollTally>;

export const voteRequest = z.object({ optionId: id });

export const pollsQuery = pageQuery.extend({ cluster: id.optional().describe('An issue') });

/** A cursor holds a time from 1970 to 2286. */
const plannedTime = z.iso
  .datetime({ offset: true })
  .refine((time) => /^2[01]/.test(time), 'must be in the years 2000 to 2199');

export const pollDraft = z.object({
  question: z.string(),
  options: z.array(z.string()).min(POLL_OPTIONS.min).max(POLL_OPTIONS.max),
  opensAt: plannedTime,
  closesAt: plannedTime,
  clusterId: id.optional().describe('The issue on whose page it also shows'),
});
export type PollDraft = z.infer<typeof pollDraft>;
