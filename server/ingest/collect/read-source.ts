import { STATUS_CODES } from 'node:http';
import { messageOf } from '@/server/operator-error';
import type { CollectedPost } from '../post';
import { type Fetched, fetchCapped } from './fetcher';
import { plain } from './parse/entry';
import { oneLine, opening, plainText } from './parse/text';
import { parseFeed } from './parser';
import type { SourceSettings } from './source-table';

export const ACCEPT_FEEDS =
  'application/rss+xml, application/atom+xml, application/feed+json, application/json, application/xml, */*;q=0.5';
const MAX_ERROR_LENGTH = 300;

/** An address with no password, and no query but a Bluesky actor: either may hold a key. */
export function withoutSecrets(address: string): string {
  const { origin, pathname, searchParams } = new URL(address);
  const actor = searchParams.get('actor');
  return origin + pathname + (actor && pathname.startsWith('/xrpc/') ? `?actor=${actor}` : '');
}

export function fetchFor(
  source: SourceSettings,
  address: string,
  headers: Record<string, string>,
  signal?: AbortSignal,
): Promise<Fetched> {
  const trusted = source.privateAllowed ? source.address : null;
  return fetchCapped(address, { headers, trusted, signal });
}

/** The posts in a source's reply. One that is no feed throws, naming the cause. */
export async function postsIn(
  reply: Fetched,
  source: SourceSettings,
  now: Date,
): Promise<CollectedPost[]> {
  const { status, body, charset, url } = reply;
  if (status !== 200) throw new Error(`it answered ${status} ${STATUS_CODES[status] ?? ''}`);
  const listing = { ...source.listing, name: source.name };
  const posts = await parseFeed({ document: { body, charset, url }, listing, now });
  return source.imagesAllowed ? posts : posts.map((post) => ({ ...post, imageUrl: null }));
}

/** Why a source cannot be read, as one short line. It may quote the publisher. */
export const causeOf = (error: unknown): string =>
  opening(oneLine(plainText(plain(messageOf(error)))), MAX_ERROR_LENGTH);
