import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { sourcePosts } from '@/server/db/schema/ingest';
import { newsItems, type NewsRow } from '@/server/db/schema/news';
import { readPost } from '../understand/read-post';
import type { Sentence } from '../understand/reading';
import { addStories } from './add-items';
import type { Change } from './change';
import { type Draft, fromStored, readStored, type Story, subjectOf, toStored } from './draft';
import { type Edit, isStillTrue, supersededBy } from './edits';
import { creditFacts } from './item-facts';
import { pairStories } from './pair-stories';
import { leaveToDesk, place, takeDownKorean, withdrawItem, withdrawPost } from './place';
import { hasKorean, lockItems, saveItem, type StoredItem } from './stored-items';

function namesSubject({ people: [person], clubIds }: NewsRow, sentences: Sentence[]): boolean {
  return sentences
    .flatMap(({ mentions }) => mentions)
    .some((each) =>
      person
        ? each.kind === 'person' && each.name === person
        : each.kind === 'club' && clubIds.includes(each.club.id),
    );
}

/** Whether the item's Korean is still true of the edited post. */
function survives({ item, post }: StoredItem, story: Story | undefined, edit: Edit): boolean {
  const { originalSentences, happening: was } = item;
  const is = story?.understanding.happening;
  if (was && is && (was.matter !== is.matter || was.step !== is.step)) return false;
  // The writer fails closed. It vouches for what it reads as before, and doubts what it no longer can.
  if (isDeepStrictEqual(story?.copy?.originalSentences, originalSentences)) return true;
  const isEdited = edit.after.some(({ text }, at) => text !== edit.before[at]?.text);
  const isLost = item.engine === 'writer' ? !story?.copy : was && !is;
  if (isLost && isEdited) return false;
  const isSuperseded = originalSentences.some((text) => post.superseded.includes(text));
  return !isSuperseded && isStillTrue(originalSentences, edit);
}

/** For an item whose story can no longer be read in its post. */
async function setAside(change: Change, earlier: StoredItem, { after }: Edit): Promise<void> {
  // Another story may be the main one now.
  const stored = await saveItem(change, earlier, { storyKey: subjectOf(earlier.item) });
  if (namesSubject(stored.item, after)) await leaveToDesk(change, stored);
  else await withdrawItem(change, stored, 'An edit took its story out of the post');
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
    const isUntrue = hasKorean(earlier.item) && !survives(earlier, story, edit);
    const stored = isUntrue ? await takeDownKorean(change, earlier, story?.copy ?? null) : earlier;
    if (understanding.skipReason !== null) continue;
    await (story ? place(change, stored, story) : setAside(change, stored, edit));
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
