import { STATUS_CODES } from 'node:http';
import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { type SourceRow, sources } from '@/server/db/schema/ingest';
import { messageOf } from '@/server/operator-error';
import type { CollectedPost } from '../post';
import { takeIn } from '../publish/take-in';
import { withdrawDeleted } from './deleted-posts';
import { fetchCapped, type Fetched } from './fetcher';
import type { InTurn } from './host-turns';
import { plain } from './parse/entry';
import { readPosts } from './parse/read-posts';
import { oneLine, opening, plainText } from './parse/text';
import type { Source } from './source-list';

const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/json, application/xml, */*;q=0.5';
/** Jitter only ever shortens a wait, so a post is seen within its source's interval. */
const JITTER = 0.15;
const MOST_BACK_OFF_DOUBLINGS = 4;
const LONGEST_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;
const MAX_ERROR_LENGTH = 300;
const MAX_POSTS = 5000;
const ENTRY_START = /<(?:item|entry)[\s>]|"(?:id|post|postedAt)"\s*:/gi;
const GONE = 410;

export interface Poll {
  context: Context;
  source: Source;
  /** The source's row as it was claimed. */
  state: SourceRow;
  inTurn: InTurn;
  stopping: AbortSignal;
}

type Outcome = Partial<SourceRow>;

/** Retry-After is a number of seconds or a date. */
function retryAfterMs(reply: Fetched | undefined, now: Date): number {
  const header = reply?.headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return Math.min(waitMs || 0, LONGEST_RETRY_AFTER_MS);
}

function get({ source, inTurn, stopping }: Poll, address: string, headers = {}): Promise<Fetched> {
  const trusted = source.privateAllowed ? source.address : null;
  return inTurn(address, () => fetchCapped(address, { headers, trusted, signal: stopping }));
}

function postsOf({ context, source }: Poll, reply: Fetched): CollectedPost[] {
  if (reply.status !== 200) {
    throw new Error(`it answered ${reply.status} ${STATUS_CODES[reply.status] ?? ''}`);
  }
  // Counted before parsing, which would block the server for seconds on such a feed.
  const entryCount = reply.body.toString('latin1').match(ENTRY_START)?.length ?? 0;
  if (entryCount > MAX_POSTS) throw new Error(`it holds more than ${MAX_POSTS} posts`);
  const { posts, unlinked } = readPosts(reply, source, context.clock());
  if (posts.length === 0 && unlinked > 0) throw new Error('no entry has an http or https link');
  return source.imagesAllowed ? posts : posts.map((post) => ({ ...post, imageUrl: null }));
}

function failure({ context, source, state }: Poll, cause: unknown, reply?: Fetched): Outcome {
  const now = context.clock();
  const error = opening(oneLine(plainText(plain(messageOf(cause)))), MAX_ERROR_LENGTH);
  const isGone = reply?.status === GONE;
  if (error !== state.error) {
    const advice = isGone ? '. It is no longer polled' : '';
    context.log.warn({ address: source.address }, `Cannot read ${source.name}: ${error}${advice}`);
  }
  const backOffMs = source.intervalMs * 2 ** Math.min(state.failures, MOST_BACK_OFF_DOUBLINGS);
  const waitMs = Math.max(backOffMs, retryAfterMs(reply, now));
  return {
    error,
    failures: state.failures + 1,
    nextPollAt: isGone ? null : new Date(now.getTime() + waitMs),
    // The listed address may since lead somewhere that works.
    movedTo: null,
  };
}

async function attempt(poll: Poll): Promise<Outcome> {
  const { context, source, state, stopping } = poll;
  const startedAt = context.clock();
  let reply: Fetched | undefined;
  let posts: CollectedPost[] | null;
  try {
    reply = await get(poll, state.movedTo ?? source.address, {
      accept: ACCEPT,
      ...(state.etag && { 'if-none-match': state.etag }),
      ...(state.lastModified && { 'if-modified-since': state.lastModified }),
    });
    posts = reply.status === 304 ? null : postsOf(poll, reply);
  } catch (error) {
    stopping.throwIfAborted();
    return failure(poll, error, reply);
  }

  if (posts) {
    await takeIn(context, { sourceId: source.id, backlog: !state.succeededAt }, posts, stopping);
    await withdrawDeleted(context, source, posts, (address) => get(poll, address));
  }
  if (state.error) context.log.info(`${source.name} can be read again`);
  const waitMs = source.intervalMs * (1 - JITTER * Math.random());
  return {
    ...{
      error: null,
      failures: 0,
      succeededAt: startedAt,
      movedTo: reply.movedTo ?? state.movedTo,
    },
    nextPollAt: new Date(startedAt.getTime() + waitMs),
    // Saved only now: with them saved earlier, a crash would turn unstored posts into a 304.
    ...(posts && {
      etag: reply.headers.get('etag'),
      lastModified: reply.headers.get('last-modified'),
      postCount: posts.length,
    }),
  };
}

/** Fetches a claimed source, stores its posts, and sets when it is next due. */
export async function pollSource(poll: Poll): Promise<void> {
  const { context, source, stopping } = poll;
  const outcome = await attempt(poll).catch((err: unknown): Outcome => {
    if (stopping.aborted) return {};
    context.log.error({ err }, `The posts of ${source.name} could not be stored`);
    const nextPollAt = new Date(context.clock().getTime() + source.intervalMs);
    return { error: 'its posts could not be stored; see the log', nextPollAt };
  });
  await context.db
    .update(sources)
    .set({ ...outcome, polledAt: context.clock(), leaseUntil: null })
    .where(eq(sources.id, source.id));
}
