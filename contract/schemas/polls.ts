import { z } from 'zod';
import { id, instant } from './common';

const pollOption = z.object({ id, label: z.string(), votes: z.int() });

export const poll = z
  .object({
    id,
    question: z.string(),
    options: z.array(pollOption),
    opensAt: instant,
    closesAt: instant,
    status: z.enum(['scheduled', 'open', 'closed']),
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
