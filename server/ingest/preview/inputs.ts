import { readFile, stat } from 'node:fs/promises';
import { messageOf, OperatorError } from '@/server/operator-error';
import { fetchCapped } from '../collect/fetcher';
import { linkKeyOf } from '../collect/parse/links';
import { type FeedDocument, readPosts } from '../collect/parse/read-posts';
import type { CollectedPost } from '../post';

const MAX_FILE_BYTES = 64 * 1024 * 1024;

async function load(input: string): Promise<FeedDocument> {
  if (/^https?:\/\//i.test(input)) {
    const fetched = await fetchCapped(input, { trusted: input });
    if (fetched.status !== 200) throw new Error(`it answered with status ${fetched.status}`);
    return fetched;
  }
  if ((await stat(input)).size > MAX_FILE_BYTES) throw new Error('it is larger than 64 MB');
  return { body: await readFile(input) };
}

async function postsIn(input: string, now: Date): Promise<CollectedPost[]> {
  try {
    const { posts, unlinked } = readPosts(await load(input), {}, now);
    const dropped = unlinked > 0 ? `; ${unlinked} dropped for having no http or https link` : '';
    console.error(`${input}: ${posts.length} posts${dropped}`);
    return posts;
  } catch (error) {
    throw new OperatorError(`Cannot read ${input}: ${messageOf(error)}`);
  }
}

/** Each distinct post of all the inputs. A later input's version replaces an earlier one's. */
export async function readInputs(inputs: string[], now: Date): Promise<CollectedPost[]> {
  const distinct: CollectedPost[] = [];
  const places = new Map<string, number>();
  for (const input of inputs) {
    const posts = await postsIn(input, now);
    const links = posts.map(({ originalUrl }) => linkKeyOf(originalUrl));
    const stillLinked = new Set(links.map((link) => places.get(link)));
    for (const [at, post] of posts.entries()) {
      const guid = post.guid && `${post.sourceName}\n${post.guid}`;
      const sameGuid = guid ? places.get(guid) : undefined;
      const edited = stillLinked.has(sameGuid) ? undefined : sameGuid;
      const place = places.get(links[at]!) ?? edited ?? distinct.length;
      distinct[place] = post;
      places.set(links[at]!, place);
      if (guid) places.set(guid, place);
    }
  }
  return distinct;
}
