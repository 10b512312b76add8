import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { sourceDraft, SourceState } from '@/contract/schemas/sources';
import type { Context } from '@/server/context';
import { type SourceRow, sources } from '@/server/db/schema/ingest';
import { found, Refusal } from '@/server/http/refusal';
import { isPrivateHost } from '@/server/ingest/collect/private-address';
import { withoutSecrets } from '@/server/ingest/collect/read-source';
import { MAX_SOURCES, type Source, sourceOf, sourceRow } from '@/server/ingest/collect/source-list';
import {
  addSource,
  pollSourceNow,
  sourceHealth,
  updateSource,
} from '@/server/ingest/collect/source-table';
import { digestOf } from '@/server/ingest/digest';
import type { Action } from '../action-log';
import { FieldFault, requiredLine } from '../fields';

export type TypedSource = z.output<typeof sourceDraft>;

/** A source's id is its address. Where that holds more than may be shown, a digest stands for it. */
function shownId({ id, address }: SourceRow): string {
  return id !== address || withoutSecrets(address) === address ? id : digestOf(id);
}

export async function sourceStates(context: Context): Promise<SourceState[]> {
  return (await sourceHealth(context)).map((source) => ({
    ...source,
    id: shownId(source),
    address: withoutSecrets(source.address),
    polledAt: source.polledAt?.toISOString() ?? null,
    succeededAt: source.succeededAt?.toISOString() ?? null,
    nextPollAt: source.nextPollAt?.toISOString() ?? null,
  }));
}

/** By the id that the console shows, or by its whole address. */
export async function findSource(context: Context, id: string): Promise<SourceRow> {
  const all = await sourceHealth(context);
  return found(all.find((source) => source.id === id || shownId(source) === id));
}

/** The source that a moderator typed, by the rules of the operator's list. It is never private. */
export function typedSource({ name, address, kind, timeZone, images }: TypedSource): Source {
  const { data, error } = sourceRow.safeParse({
    name: requiredLine('name', name, CONSOLE_LENGTHS.sourceName),
    address: requiredLine('address', address, CONSOLE_LENGTHS.link),
    timeZone: timeZone.trim() || undefined,
    kind,
  });
  if (error) {
    const field = String(error.issues[0]!.path[0]);
    const faults = { name: 'field_too_long', timeZone: 'not_a_time_zone' } as const;
    throw new FieldFault(faults[field as keyof typeof faults] ?? 'not_a_link', field);
  }
  const { hostname, username, password } = new URL(data.address);
  if (username || password) throw new FieldFault('not_a_link', 'address');
  if (isPrivateHost(hostname)) throw new FieldFault('private_address', 'address');
  return sourceOf({ ...data, images, private: false });
}

export function addTypedSource(typed: TypedSource): Action {
  return async (context) => {
    const source = typedSource(typed);
    if (!(await addSource(context, source))) throw new FieldFault('source_taken', 'address');
    if ((await context.db.$count(sources)) > MAX_SOURCES) {
      throw new FieldFault('too_many_sources', 'address');
    }
    return { action: 'source_added', detail: source.name };
  };
}

export function pollSource(id: string): Action {
  return async (context) => {
    const source = await findSource(context, id);
    if (source.paused) throw new Refusal('conflict');
    await pollSourceNow(context, source.id);
    return { action: 'source_polled', detail: source.name };
  };
}

export function pauseSource(id: string, paused: boolean): Action {
  return async (context) => {
    const source = await findSource(context, id);
    await updateSource(context, source.id, { paused });
    if (!paused) await pollSourceNow(context, source.id);
    return { action: paused ? 'source_paused' : 'source_resumed', detail: source.name };
  };
}

/** Its items stay. One that the operator listed would be back at the next start, so it is refused. */
export function removeSource(id: string): Action {
  return async (context) => {
    const source = await findSource(context, id);
    if (!source.added) throw new Refusal('conflict');
    await context.db.delete(sources).where(eq(sources.id, source.id));
    return { action: 'source_removed', detail: source.name };
  };
}
