import { type Database, inTransaction } from '../db/database';
import { pollOptions, polls } from '../db/schema/polls';
import { newId } from '../ids';

export interface NewPoll {
  id?: string;
  question: string;
  options: { label: string; votes?: number }[];
  opensAt: Date;
  closesAt: Date;
  clusterId?: string;
  newsItemId?: string;
}

/** Returns the poll's id. A poll that already has that id is left as it is. */
export async function createPoll(
  db: Database,
  { id = newId(), options, ...poll }: NewPoll,
): Promise<string> {
  await inTransaction(db, async (tx) => {
    const made = await tx
      .insert(polls)
      .values({ id, ...poll })
      .onConflictDoNothing()
      .returning();
    if (made.length === 0) return;
    await tx
      .insert(pollOptions)
      .values(options.map((option, position) => ({ ...option, pollId: id, position })));
  });
  return id;
}
