import { eq } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { PollDraft } from '@/contract/schemas/moderation';
import { polls } from '../db/schema/polls';
import { found, Refusal } from '../http/refusal';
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

export function writePoll(draft: PollDraft): Action {
  return async ({ db, clock }) => {
    const question = requiredLine('question', draft.question, CONSOLE_LENGTHS.question);
    const options = optionsOf(draft.options);
    const [opensAt, closesAt] = [new Date(draft.opensAt), new Date(draft.closesAt)];
    if (closesAt <= opensAt) throw new FieldFault('closes_before_opening', 'closesAt');
    if (closesAt <= clock()) throw new FieldFault('closes_in_the_past', 'closesAt');
    const subjectId = await createPoll(db, { question, options, opensAt, closesAt });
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
