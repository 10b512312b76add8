import { subDays } from 'date-fns/subDays';
import { and, eq } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { PollDraft } from '@/contract/schemas/polls';
import type { Database } from '../db/database';
import { newsItems } from '../db/schema/news';
import { polls } from '../db/schema/polls';
import { found, Refusal } from '../http/refusal';
import { announceChanges } from '../live/changes';
import { isPublished } from '../news/present';
import { createPoll } from '../polls/create';
import { pollStatus } from '../polls/queries';
import type { Action } from './action-log';
import { FieldFault, requiredLine } from './fields';

function optionsOf(typed: string[]): { label: string }[] {
  const seen = new Set<string>();
  return typed.map((text, position) => {
    const field = `options.${position}`;
    const label = requiredLine(field, text, CONSOLE_LENGTHS.option);
    if (seen.has(label.toLowerCase())) throw new FieldFault('option_repeated', field);
    seen.add(label.toLowerCase());
    return { label };
  });
}

async function firstItemOf(db: Database, clusterId: string): Promise<string> {
  const [item] = await db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(and(isPublished, eq(newsItems.clusterId, clusterId)))
    .orderBy(newsItems.sortAt)
    .limit(1);
  return found(item).id;
}

export function writePoll(draft: PollDraft): Action {
  return async ({ db, clock, events }) => {
    const question = requiredLine('question', draft.question, CONSOLE_LENGTHS.question);
    const options = optionsOf(draft.options);
    const [opensAt, closesAt] = [new Date(draft.opensAt), new Date(draft.closesAt)];
    if (closesAt <= opensAt) throw new FieldFault('closes_before_opening', 'closesAt');
    if (closesAt <= clock()) throw new FieldFault('closes_in_the_past', 'closesAt');
    // A daily poll may be dated from the day's start. Anything earlier is a slip.
    if (opensAt < subDays(clock(), 1)) throw new FieldFault('opens_in_the_past', 'opensAt');
    const { clusterId } = draft;
    const issue = clusterId && { clusterId, newsItemId: await firstItemOf(db, clusterId) };
    const subjectId = await createPoll(db, { question, options, opensAt, closesAt, ...issue });
    announceChanges(events, 'polls');
    return { action: 'poll_written', subjectId, detail: question };
  };
}

export function removePoll(id: string): Action {
  return async ({ db, clock }) => {
    const [row] = await db.select().from(polls).where(eq(polls.id, id)).for('update');
    const poll = found(row);
    if (pollStatus(poll, clock()) !== 'scheduled') {
      throw new Refusal('conflict', 'A poll that has opened cannot be removed');
    }
    await db.delete(polls).where(eq(polls.id, id));
    return { action: 'poll_removed', subjectId: id, detail: poll.question };
  };
}

export function closePoll(id: string): Action {
  return async ({ db, clock, events }) => {
    const [row] = await db.select().from(polls).where(eq(polls.id, id)).for('no key update');
    const poll = found(row);
    if (pollStatus(poll, clock()) !== 'open')
      throw new Refusal('conflict', 'This poll is not open');
    await db.update(polls).set({ closesAt: clock() }).where(eq(polls.id, id));
    announceChanges(events, 'polls');
    return { action: 'poll_closed', subjectId: id, detail: poll.question };
  };
}
