import { eq } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { NoticeDraft } from '@/contract/schemas/moderation';
import { notices } from '../db/schema/notices';
import { found } from '../http/refusal';
import { announceChanges } from '../live/changes';
import type { Action } from './action-log';
import { requiredLine, requiredText } from './fields';

export function postNotice(draft: NoticeDraft): Action {
  return async ({ db, clock, events }) => {
    const title = requiredLine('title', draft.title, CONSOLE_LENGTHS.title);
    const body = requiredText('body', draft.body, CONSOLE_LENGTHS.notice);
    const [notice] = await db
      .insert(notices)
      .values({ title, body, postedAt: clock() })
      .returning();
    announceChanges(events, 'notices');
    return { action: 'notice_posted', subjectId: notice!.id, detail: title };
  };
}

export function removeNotice(id: string): Action {
  return async ({ db, events }) => {
    const [notice] = await db.delete(notices).where(eq(notices.id, id)).returning();
    announceChanges(events, 'notices');
    return { action: 'notice_removed', subjectId: id, detail: found(notice).title };
  };
}
