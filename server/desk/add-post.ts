import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { PostDraft } from '@/contract/schemas/desk';
import type { Context } from '../context';
import { sightings } from '../db/schema/ingest';
import { Refusal } from '../http/refusal';
import { seenAs } from '../ingest/collect/identity';
import { canonicalLink } from '../ingest/collect/parse/links';
import type { CollectedPost } from '../ingest/post';
import { DESK_SOURCE } from '../ingest/publish/draft';
import { takeIn } from '../ingest/publish/take-in';
import type { Action } from '../moderation/action-log';
import { FieldFault, optionalLine, requiredLine, requiredText } from '../moderation/fields';

const EARLIEST = Date.UTC(2000, 0);
/** The moderator's clock may be a little ahead of ours. */
const LEEWAY_MS = 2 * 60_000;

function postOf(typed: PostDraft, now: Date): CollectedPost {
  const link = canonicalLink(requiredLine('url', typed.url, CONSOLE_LENGTHS.link));
  if (!link) throw new FieldFault('not_a_link', 'url');
  const sourceName = requiredLine('poster', typed.poster, CONSOLE_LENGTHS.name);
  const time = Date.parse(typed.postedAt);
  if (time < EARLIEST || time > now.getTime() + LEEWAY_MS) {
    throw new FieldFault('not_past', 'postedAt');
  }
  return {
    ...{ sourceName, sourceKind: typed.posterKind, authors: [], originalUrl: link.href },
    ...{ postedAt: new Date(Math.min(time, now.getTime())), postedDateOnly: false },
    title: optionalLine('title', typed.title, CONSOLE_LENGTHS.headline) || null,
    text: requiredText('text', typed.text, CONSOLE_LENGTHS.post),
    ...{ guid: null, language: 'en', imageUrl: null },
  };
}

async function postIdAt({ db }: Context, links: string[]): Promise<string | undefined> {
  const [sighting] = await db
    .select({ postId: sightings.postId })
    .from(sightings)
    .where(and(inArray(sightings.link, links), isNotNull(sightings.postId)));
  return sighting?.postId ?? undefined;
}

/** The post goes the way of a collected one, so a feed that lists it later makes no second item. */
export function addPost(typed: PostDraft): Action {
  return async (context) => {
    const post = postOf(typed, context.clock());
    const { link, links } = seenAs(post, DESK_SOURCE);
    if (await postIdAt(context, links)) throw new FieldFault('link_taken', 'url');
    // Each is a feed of its own, or one added post could pass for an edit of the last.
    const sourceId = DESK_SOURCE + link;
    // It may have been added before, and have failed and been pruned.
    await context.db
      .delete(sightings)
      .where(and(eq(sightings.link, link), eq(sightings.sourceId, sourceId)));
    await takeIn(context, { sourceId, backlog: false }, [post]);
    const subjectId = await postIdAt(context, links);
    if (!subjectId) throw new Refusal('bad_request', 'The post could not be read; see the log');
    return { action: 'item_added', subjectId, detail: post.title ?? post.originalUrl };
  };
}
