import type { Poll, PollTally } from '@/contract/schemas/polls';

/** A poll that is on the screen as its time runs out closes there too. */
export function isOpen(poll: Poll, now: number): boolean {
  return poll.status === 'open' && Date.parse(poll.closesAt) > now;
}

export function totalVotes({ options }: Pick<Poll, 'options'>): number {
  return options.reduce((sum, option) => sum + option.votes, 0);
}

/** Each share is rounded alone, so equal votes show equal shares, though three ties make 99. */
export function percentages(poll: Pick<Poll, 'options'>): number[] {
  const total = Math.max(1, totalVotes(poll));
  return poll.options.map(({ votes }) => Math.round((votes * 100) / total));
}

export function withTally(poll: Poll, tally: PollTally): Poll {
  const votes = new Map(tally.options.map((option) => [option.id, option.votes]));
  const options = poll.options.map((one) => ({ ...one, votes: votes.get(one.id) ?? one.votes }));
  return { ...poll, options };
}
