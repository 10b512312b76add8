import { readFile, stat } from 'node:fs/promises';
import { messageOf, OperatorError } from '@/server/operator-error';
import { fetchCapped } from '../collect/fetcher';
import { type Departed, findMoved, identify, seenAs } from '../collect/identity';
import { type FeedDocument, readPosts } from '../collect/parse/read-posts';
import { indexBy } from '../glossary/per-glossary';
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
    const { posts, unlinked, wantedLink } = readPosts(await load(input), {}, now);
    const dropped = unlinked > 0 ? `; ${unlinked} dropped for want of ${wantedLink}` : '';
    console.error(`${input}: ${posts.length} posts${dropped}`);
    return posts;
  } catch (error) {
    throw new OperatorError(`Cannot read ${input}: ${messageOf(error)}`);
  }
}

/**
 * Each distinct post of all the inputs. Those that bear one name count as readings of one feed, and
 * a later input's version replaces an earlier one's.
 */
export async function readInputs(inputs: string[], now: Date): Promise<CollectedPost[]> {
  const distinct: CollectedPost[] = [];
  const sighted: Departed[] = [];
  for (const input of inputs) {
    const all = (await postsIn(input, now)).map((post) => seenAs(post, post.sourceName));
    const links = new Set(all.map(({ link }) => link));
    const byKey = indexBy(sighted, ({ link, guid }) => [link, guid ?? link]);
    const names = new Set(all.map(({ sourceId }) => sourceId));
    const listed = new Set(sighted.flatMap(({ link, postId }) => (links.has(link) ? postId : [])));
    const departed = sighted.filter((each) => names.has(each.sourceId) && !listed.has(each.postId));
    const arrived = new Set(all.filter(({ link }) => !byKey.has(link)));
    const feed = { links, moved: findMoved(departed, all, arrived) };
    for (const seen of all) {
      const keys = [...seen.links, ...seen.pages, seen.guid ?? ''];
      const earlier = keys.flatMap((key) => byKey.get(key) ?? []);
      const place = Number(identify(seen, earlier, feed).postId ?? distinct.length);
      distinct[place] = seen.post;
      sighted.push({ ...seen.post, ...seen, postId: String(place) });
    }
  }
  return distinct;
}
