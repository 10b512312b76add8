import { setMaxListeners } from 'node:events';
import { and, inArray, isNull, lte, notInArray, or, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { type SourceRow, sources } from '@/server/db/schema/ingest';
import { repeat, type Stop } from '@/server/jobs';
import { hostTurns } from './host-turns';
import { pollSource } from './poll';
import type { Source } from './source-list';

const TICK_MS = 250;
/** Longer than a poll takes. One that overruns is merely repeated, which stores nothing twice. */
const LEASE_MS = 60_000;

/** Makes the table match the list. A source that stays keeps its validators and its back-off. */
export async function registerSources({ db, clock }: Context, list: Source[]): Promise<void> {
  const ids = list.map(({ id }) => id);
  await db.delete(sources).where(notInArray(sources.id, ids));
  if (list.length === 0) return;
  const nextPollAt = clock();
  const rows = list.map(({ id, name, address, imagesAllowed, privateAllowed }) => ({
    ...{ id, name, address, imagesAllowed, privateAllowed, nextPollAt },
  }));
  // A row that the operator has just mended need not sit out its back-off.
  const isMended = sql`(${sources.address}, ${sources.privateAllowed}) <> (excluded.address, excluded.private_allowed)`;
  await db
    .insert(sources)
    .values(rows)
    .onConflictDoUpdate({
      target: sources.id,
      set: {
        name: sql`excluded.name`,
        address: sql`excluded.address`,
        imagesAllowed: sql`excluded.images_allowed`,
        privateAllowed: sql`excluded.private_allowed`,
        nextPollAt: sql`case when ${isMended} or ${sources.failures} = 0 then excluded.next_poll_at else ${sources.nextPollAt} end`,
      },
    });
}

function claimDue({ db, clock }: Context, ids: string[]): Promise<SourceRow[]> {
  const now = clock();
  const isFree = or(isNull(sources.leaseUntil), lte(sources.leaseUntil, now));
  const due = db
    .select({ id: sources.id })
    .from(sources)
    .where(and(inArray(sources.id, ids), lte(sources.nextPollAt, now), isFree))
    .for('update', { skipLocked: true });
  return db
    .update(sources)
    .set({ leaseUntil: new Date(now.getTime() + LEASE_MS) })
    .where(inArray(sources.id, due))
    .returning();
}

/** Polls each source when it is due, all side by side. Workers on one database share the work. */
export async function startCollector(context: Context, list: Source[]): Promise<Stop> {
  const { log } = context;
  await registerSources(context, list);
  const byId = new Map(list.map((source) => [source.id, source]));
  const inTurn = hostTurns();
  const underWay = new Map<string, Promise<unknown>>();

  const stopClaiming = repeat(log, 'Collecting', TICK_MS, async (stopping) => {
    setMaxListeners(0, stopping);
    const idle = [...byId.keys()].filter((id) => !underWay.has(id));
    const claimed = await claimDue(context, idle);
    // Sources that are known to fail take their host's last turns.
    for (const state of claimed.sort((a, b) => a.failures - b.failures)) {
      const polling = pollSource({ context, source: byId.get(state.id)!, state, inTurn, stopping })
        .catch((err: unknown) => log.error({ err }, `Polling ${state.name} failed`))
        .finally(() => underWay.delete(state.id));
      underWay.set(state.id, polling);
    }
  });
  return async () => {
    await stopClaiming();
    await Promise.all(underWay.values());
  };
}
