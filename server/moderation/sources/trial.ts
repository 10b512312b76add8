import type { SourceTrial } from '@/contract/schemas/sources';
import type { Context } from '@/server/context';
import { oneLine, opening } from '@/server/ingest/collect/parse/text';
import { ACCEPT_FEEDS, causeOf, fetchFor, postsIn } from '@/server/ingest/collect/read-source';
import type { SourceSettings } from '@/server/ingest/collect/source-table';
import { nextTurn } from '@/server/ingest/collect/turns';
import type { CollectedPost } from '@/server/ingest/post';
import { draftOf } from '@/server/ingest/publish/draft';

const POSTS_SHOWN = 10;
const OPENING_LENGTH = 200;

function fateOf(context: Context, post: CollectedPost): SourceTrial['posts'][number] {
  const { understanding, stories } = draftOf(context, post);
  const { skipReason, holdReason, byline } = understanding;
  const titleKo = stories[0]?.copy?.titleKo ?? null;
  const posters = [...byline.authors, byline.outlet].flatMap((poster) => poster?.name ?? []);
  return {
    ...{ originalUrl: post.originalUrl, poster: posters.join(' · '), titleKo },
    postedAt: post.postedAt?.toISOString() ?? null,
    opening: opening(oneLine(post.title ?? post.text), OPENING_LENGTH),
    outcome: skipReason ? 'skipped' : holdReason ? 'held' : titleKo ? 'published' : 'pending',
    reason: skipReason ?? holdReason,
  };
}

/** Reads a source as a poll would, and says what would become of its newest posts. Stores nothing. */
export async function trySource(context: Context, source: SourceSettings): Promise<SourceTrial> {
  let all: CollectedPost[];
  try {
    const reply = await fetchFor(source, source.address, { accept: ACCEPT_FEEDS });
    all = await postsIn(reply, source, context.clock());
  } catch (error) {
    return { error: causeOf(error), postCount: 0, posts: [] };
  }
  all.sort((a, b) => Number(b.postedAt) - Number(a.postedAt));
  const posts: SourceTrial['posts'] = [];
  for (const post of all.slice(0, POSTS_SHOWN)) {
    await nextTurn();
    posts.push(fateOf(context, post));
  }
  return { error: null, postCount: all.length, posts };
}
