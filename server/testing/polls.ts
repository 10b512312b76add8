import type { Context } from '../context';
import { createPoll, type NewPoll } from '../polls/create';

const HOUR_MS = 3_600_000;

/** Stores a poll that is open unless `fields` says otherwise, and returns its id. */
export function storePoll({ db, clock }: Context, fields: Partial<NewPoll> = {}) {
  return createPoll(db, {
    question: '올 시즌 우승 팀은?',
    options: [{ label: '아스날' }, { label: '리버풀' }, { label: '맨시티' }],
    opensAt: new Date(clock().getTime() - HOUR_MS),
    closesAt: new Date(clock().getTime() + HOUR_MS),
    ...fields,
  });
}
