import { desc, eq } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { LogEntry } from '@/contract/schemas/moderation';
import { POST_BODY } from '../comments/posts';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { chatMessages } from '../db/schema/chat';
import { comments } from '../db/schema/comments';
import { moderationLog } from '../db/schema/moderation';
import type { Events } from '../events';
import { pageOf } from '../http/paging';
import { announceChanges } from '../live/changes';
import { beforeId } from './id-paging';

/** What an action says of itself, for the log. */
export type Deed = Omit<typeof moderationLog.$inferInsert, 'id' | 'at' | 'moderator'>;

/** Its context's `db` is the transaction that also writes the log. */
export type Action = (context: Context) => Promise<Deed>;

/** Runs an action and logs it, both or neither. The events that it emits wait for the commit. */
export async function perform(
  context: Context,
  moderator: string | null,
  action: Action,
): Promise<Deed> {
  const { deed, held } = await inTransaction(context.db, async (tx) => {
    const held: (() => void)[] = [];
    const events: Events = {
      ...context.events,
      emit: (name, payload) => void held.push(() => context.events.emit(name, payload)),
    };
    const deed = await action({ ...context, db: tx, events });
    await tx.insert(moderationLog).values({ ...deed, moderator, at: context.clock() });
    return { deed, held };
  });
  for (const emit of held) emit();
  announceChanges(context.events, 'console:log');
  return deed;
}

export async function readLog({ db }: Context, cursor?: string): Promise<List<LogEntry>> {
  const { id, at, moderator, action, detail } = moderationLog;
  const rows = await db
    .select({
      ...{ id, at, moderator, action, detail },
      ...{ nickname: users.nickname, commentBody: POST_BODY },
    })
    .from(moderationLog)
    .leftJoin(users, eq(users.id, moderationLog.memberId))
    .leftJoin(comments, eq(comments.id, moderationLog.commentId))
    .leftJoin(chatMessages, eq(chatMessages.id, moderationLog.chatMessageId))
    .where(beforeId(id, cursor))
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  return pageOf(
    rows.map((row) => ({ ...row, at: row.at.toISOString() })),
    (entry) => entry.id,
  );
}
