import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '@/server/context';
import type { SourceRow } from '@/server/db/schema/ingest';
import type { CollectedPost } from '../post';
import { takeIn } from '../publish/take-in';
import { withdrawDeleted } from './deleted-posts';
import type { Fetched } from './fetcher';
import type { InTurn } from './host-turns';
import { ACCEPT_FEEDS, causeOf, fetchFor, postsIn, withoutSecrets } from './read-source';
import { updateSource } from './source-table';

/** Jitter only ever shortens a wait, so a post is seen within its source's interval. */
const JITTER = 0.15;
const MOST_BACK_OFF_DOUBLINGS = 4;
const LONGEST_RETRY_AFTER_MS = millisecondsInDay;
/** Some servers never change their validators, and would answer 304 for ever. */
const TRUST_VALIDATORS_MS = 15 * 60 * 1000;
const GONE = 410;

export interface Poll {
  context: Context;
  /** The source's row as it was claimed. */
  source: SourceRow;
  inTurn: InTurn;
  stopping: AbortSignal;
  onFetched(): void;
}

/** `waitMs` is null for a source that is not to be polled again. */
type Outcome = Partial<SourceRow> & { waitMs: number | null };

/** Retry-After is a number of seconds or a date. */
function retryAfterMs(reply: Fetched | undefined, now: Date): number {
  const header = reply?.headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return Math.min(waitMs || 0, LONGEST_RETRY_AFTER_MS);
}

function get({ source, inTurn, stopping }: Poll, address: string, headers = {}): Promise<Fetched> {
  return inTurn(address, () => fetchFor(source, address, headers, stopping));
}

function conditions({ etag, lastModified, readAt }: SourceRow, now: Date): Record<string, string> {
  if (!readAt || Math.abs(now.getTime() - readAt.getTime()) > TRUST_VALIDATORS_MS) return {};
  // Nothing is ever modified since a date that is yet to come.
  const isPast = Date.parse(lastModified ?? '') <= readAt.getTime();
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(lastModified && isPast && { 'if-modified-since': lastModified }),
  };
}

function failure({ context, source }: Poll, cause: unknown, reply?: Fetched): Outcome {
  const error = causeOf(cause);
  const isGone = reply?.status === GONE;
  if (error !== source.error) {
    const advice = isGone ? '. It is no longer polled' : '';
    const address = withoutSecrets(source.address);
    context.log.warn({ address }, `Cannot read ${source.name}: ${error}${advice}`);
  }
  const backOffMs = source.intervalMs * 2 ** Math.min(source.failures, MOST_BACK_OFF_DOUBLINGS);
  return {
    error,
    failures: source.failures + 1,
    waitMs: isGone ? null : Math.max(backOffMs, retryAfterMs(reply, context.clock())),
    // The listed address may since lead somewhere that works.
    movedTo: null,
  };
}

async function attempt(poll: Poll): Promise<Outcome> {
  const { context, source, stopping } = poll;
  const [startedAt, startedMs] = [context.clock(), performance.now()];
  let reply: Fetched | undefined;
  let posts: CollectedPost[] | null;
  try {
    const headers = { accept: ACCEPT_FEEDS, ...conditions(source, startedAt) };
    reply = await get(poll, source.movedTo ?? source.address, headers);
    poll.onFetched();
    posts = reply.status === 304 ? null : await postsIn(reply, source, context.clock());
  } catch (error) {
    stopping.throwIfAborted();
    return failure(poll, error, reply);
  }

  const readAt = context.clock();
  if (posts) {
    await takeIn(context, { sourceId: source.id, backlog: !source.succeededAt }, posts, stopping);
    await withdrawDeleted(context, source, posts, (address) => get(poll, address));
  }
  if (source.error) context.log.info(`${source.name} can be read again`);
  return {
    ...{ error: null, failures: 0, succeededAt: startedAt },
    movedTo: reply.movedTo ?? source.movedTo,
    waitMs: source.intervalMs * (1 - JITTER * Math.random()) - (performance.now() - startedMs),
    // Saved only now: with them saved earlier, a crash would turn unstored posts into a 304.
    ...(posts && {
      etag: reply.headers.get('etag'),
      lastModified: reply.headers.get('last-modified'),
      readAt,
      postCount: posts.length,
    }),
  };
}

/** Fetches a claimed source, stores its posts, and sets when it is next due. */
export async function pollSource(poll: Poll): Promise<void> {
  const { context, source, stopping } = poll;
  const { waitMs, ...outcome } = await attempt(poll).catch((err: unknown): Outcome => {
    if (stopping.aborted) return { waitMs: 0 };
    context.log.error({ err }, `The posts of ${source.name} could not be stored`);
    const error = 'its posts could not be stored; see the log';
    return { error, failures: source.failures + 1, waitMs: source.intervalMs };
  });
  // One reading of the clock gives the plan and its date, so a wrong one shows in `plannedAt`.
  const now = context.clock();
  await updateSource(context, source.id, {
    ...{ ...outcome, polledAt: now, plannedAt: now, leaseUntil: null },
    nextPollAt: waitMs === null ? null : new Date(now.getTime() + waitMs),
  });
}
