import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { chatMessages } from '../db/schema/chat';

/** Leaves a member's messages in place with no author, which reads as "deleted user". */
export async function anonymiseChat(tx: Database, userId: string): Promise<void> {
  await tx
    .update(chatMessages)
    .set({ authorId: null, draftId: null })
    .where(eq(chatMessages.authorId, userId));
}
