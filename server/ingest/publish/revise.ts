import { eq } from 'drizzle-orm';
import { sourcePosts, type SourcePostRow } from '@/server/db/schema/ingest';
import { newsItems, type NewsRow } from '@/server/db/schema/news';
import { readPost } from '../understand/read-post';
import type { Sentence } from '../understand/reading';
import { addStories } from './add-items';
import type { Change } from './change';
import { type Draft, fromStored, readStored, type Story, subjectOf, toStored } from './draft';
import { type Edit, isStillTrue, supersededBy } from './edits';
import { creditFacts } from './item-facts';
import { leaveToDesk, place, takeDownKorean, withdrawItem, withdrawPost } from './place';
import { hasKorean, lockItems, saveItem, type StoredItem } from './stored-items';

type Likeness = (item: NewsRow, story: Story['understanding']) => boolean;

const sameSubject: Likeness = (item, story) => subjectOf(item) === subjectOf(story);
/** An item of 1.0.0 has no key until it is brought forward, and is its post's main story. */
const sameKey: Likeness = (item, story) => (item.storyKey || 'main') === story.storyKey;

/** An editor may put a new story at the top of a column, so whom it is about counts before its key. */
const LIKENESSES: Likeness[] = [
  (item, story) => sameSubject(item, story) && sameKey(item, story),
  sameSubject,
  sameKey,
];

/** Each item's story, by the item's id. */
export function pairStories(items: NewsRow[], stories: Story[]): Map<string, Story> {
  const pairs = new Map<string, Story>();
  const unpaired = new Set(stories);
  for (const isAlike of LIKENESSES) {
    for (const item of items.filter(({ id }) => !pairs.has(id))) {
      const story = [...unpaired].find(({ understanding }) => isAlike(item, understanding));
      if (!story) continue;
      pairs.set(item.id, story);
      unpaired.delete(story);
    }
  }
  return pairs;
}

function namesSubject({ people: [person], clubIds }: NewsRow, sentences: Sentence[]): boolean {
  return sentences
    .flatMap(({ mentions }) => mentions)
    .some((each) =>
      person
        ? each.kind === 'person' && each.name === person
        : each.kind === 'club' && clubIds.includes(each.club.id),
    );
}

/** The writer fails closed, so once it cannot read a post, what it read there before is in doubt. */
function survives(
  item: NewsRow,
  story: Story | undefined,
  edit: Edit,
  post: SourcePostRow,
): boolean {
  if (item.originalSentences.some((text) => post.superseded.includes(text))) return false;
  const isUnchanged = (sentence: Sentence, at: number): boolean =>
    sentence.text === edit.before[at]?.text;
  if (item.engine === 'writer' && !story?.copy && !edit.after.every(isUnchanged)) return false;
  const [was, is] = [item.happening, story?.understanding.happening];
  if (was && is && (was.matter !== is.matter || was.step !== is.step)) return false;
  return isStillTrue(item.originalSentences, edit);
}

async function followEdit(
  change: Change,
  items: StoredItem[],
  { understanding, stories }: Draft,
  edit: Edit,
): Promise<void> {
  const { post } = items[0]!;
  const pairs = pairStories(
    items.map(({ item }) => item),
    stories,
  );
  for (const earlier of items) {
    const story = pairs.get(earlier.item.id);
    const isUntrue = hasKorean(earlier.item) && !survives(earlier.item, story, edit, post);
    const stored = isUntrue ? await takeDownKorean(change, earlier, story?.copy ?? null) : earlier;
    if (understanding.skipReason !== null) continue;
    if (story) await place(change, stored, story);
    else if (namesSubject(stored.item, edit.after)) await leaveToDesk(change, stored);
    else await withdrawItem(change, stored, 'An edit took its story out of the post');
  }
  if (understanding.skipReason !== null) {
    const reason = `No longer league news after an edit: ${understanding.skipReason}`;
    return withdrawPost(change, post.id, reason);
  }
  const paired = new Set(pairs.values());
  await addStories(change, [{ post, stories: stories.filter((story) => !paired.has(story)) }]);
}

/** Brings a post's items up to date with it. Their ids, comments and reactions stay. */
export async function revise(
  change: Change,
  postId: string,
  draft: Draft,
  feedChangedWords: boolean,
): Promise<void> {
  const locked = await lockItems(change, eq(newsItems.sourcePostId, postId));
  const old = locked[0]?.post;
  if (!old) return;
  const { title, originalText, postedAt, postedDateOnly, language, ...details } = toStored(
    draft.post,
  );
  const isReworded = feedChangedWords && (title !== old.title || originalText !== old.originalText);
  const glossary = change.reader.glossary();
  const before = readPost(fromStored(old), glossary).sentences;
  const edit = { before, after: isReworded ? readPost(draft.post, glossary).sentences : before };

  const set = {
    ...details,
    ...(isReworded && { title, originalText, superseded: supersededBy(edit, old.superseded) }),
    withdrawn: false,
  };
  await change.tx.update(sourcePosts).set(set).where(eq(sourcePosts.id, postId));
  const post = { ...old, ...set };
  const current = readStored(change.reader, post);
  const credit = { ...creditFacts(current.understanding), hasImage: post.imageUrl !== null };
  const items: StoredItem[] = [];
  for (const { item } of locked) items.push(await saveItem(change, { item, post }, credit));
  if (isReworded || old.withdrawn) await followEdit(change, items, current, edit);
}
