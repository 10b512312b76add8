// The thread that parses large feeds. It answers each job with its posts, in parts, and then its end.
import { parentPort } from 'node:worker_threads';
import type { CollectedPost } from '@/server/ingest/post';
import { messageOf } from '@/server/operator-error';
import { type ParseJob, runParseJob } from './job';

/** The server's thread unpacks a part in a millisecond or two. */
const POSTS_PER_PART = 250;

export type ParseAnswer = { posts: CollectedPost[] } | { error: string | null };

const port = parentPort!;
const answer = (message: ParseAnswer): void => port.postMessage(message);

port.on('message', ({ document, ...job }: ParseJob) => {
  try {
    // A Buffer arrives as a plain array of bytes.
    const body = Buffer.from(document.body);
    const posts = runParseJob({ ...job, document: { ...document, body } });
    while (posts.length > 0) answer({ posts: posts.splice(0, POSTS_PER_PART) });
    answer({ error: null });
  } catch (error) {
    answer({ error: messageOf(error) });
  }
});
