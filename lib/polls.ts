import type { Poll, PollTally } from '@/contract/schemas/polls';

/** A poll that is on the screen as its time runs out closes there too. */
export function isOpen(poll: Poll, now: number): boolean {
  return poll.status === 'open' && Date.parse(poll.closesAt) > now;
}

export function totalVotes({ options }: Pick<Poll, 'options'>): number {
  return options.reduce((sum, option) => sum + option.votes, 0);
}

/** Whole percentages that add up to 100: the points lost in rounding go to the largest remainders. */
export function percentages(poll: Pick<Poll, 'options'>): number[] {
  const total = totalVotes(poll);
  if (total === 0) return poll.options.map(() => 0);
  const shares = poll.options.map(({ votes }) => ({
    whole: Math.floor((votes * 100) / total),
    remainder: (votes * 100) % total,
  }));
  const lost = 100 - shares.reduce((sum, share) => sum + share.whole, 0);
  const raised = [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, lost);
  return shares.map((share) => share.whole + Number(raised.includes(share)));
}

export function withTally(poll: Poll, tally: PollTally): Poll {
  const votes = new Map(tally.options.map((option) => [option.id, option.votes]));
  const options = poll.options.map((one) => ({ ...one, votes: votes.get(one.id) ?? one.votes }));
  return { ...poll, options };
}
