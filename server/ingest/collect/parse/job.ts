import type { CollectedPost } from '@/server/ingest/post';
import { type FeedDocument, type Listing, readPosts } from './read-posts';

const MAX_POSTS = 5000;
const ENTRY_START = /<(?:item|entry)[\s>]|"(?:id|post|postedAt)"\s*:/gi;

export interface ParseJob {
  document: FeedDocument;
  listing: Listing;
  now: Date;
}

/** The posts of a polled feed, within a source's limits. */
export function runParseJob({ document, listing, now }: ParseJob): CollectedPost[] {
  // Counted before parsing, which would take seconds and hundreds of megabytes on such a feed.
  const entryCount = document.body.toString('latin1').match(ENTRY_START)?.length ?? 0;
  if (entryCount > MAX_POSTS) throw new Error(`it holds more than ${MAX_POSTS} posts`);
  const { posts, unlinked, wantedLink } = readPosts(document, listing, now);
  if (posts.length === 0 && unlinked > 0) throw new Error(`no entry has ${wantedLink}`);
  return posts;
}
