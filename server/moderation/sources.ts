import type { SourceState } from '@/contract/schemas/moderation';
import type { Context } from '../context';
import { found } from '../http/refusal';
import { pollSourceNow, sourceHealth } from '../ingest/oversight';
import type { Action } from './action-log';

/** A user and password before the host, and the query. */
const SECRET_PARTS = /(?<=\/\/)[^/]*@|\?.*/gs;

export async function sourceStates(context: Context): Promise<SourceState[]> {
  return (await sourceHealth(context)).map((source) => ({
    ...source,
    address: source.address.replace(SECRET_PARTS, ''),
    polledAt: source.polledAt?.toISOString() ?? null,
    succeededAt: source.succeededAt?.toISOString() ?? null,
    nextPollAt: source.nextPollAt?.toISOString() ?? null,
  }));
}

export function pollSource(id: string): Action {
  return async (context) => {
    const { name } = found((await sourceHealth(context)).find((source) => source.id === id));
    await pollSourceNow(context, id);
    return { action: 'source_polled', detail: name };
  };
}
