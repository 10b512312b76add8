import type { SourcePostRow } from '@/server/db/schema/ingest';
import type { CollectedPost } from '../post';
import { readPost } from '../understand/read-post';
import { understand } from '../understand/understand';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from '../write/copy';
import { sentencesToTranslate } from '../write/model';
import { writeCopy } from '../write/writer/write-copy';
import type { Reader } from './change';

/** Begins the source id of a post that a moderator added, which is league news on their word. */
export const DESK_SOURCE = 'desk:';

export const isFromDesk = (sourceId?: string | null): boolean =>
  sourceId?.startsWith(DESK_SOURCE) ?? false;

/** What becomes one item. */
export interface Story {
  understanding: Understanding;
  /** The writer's Korean. */
  copy: KoreanCopy | null;
  /** The writer left sentences that the model could add to the detail. */
  canGrow: boolean;
}

/** A post, with all that can be made of it without the model. */
export interface Draft {
  post: CollectedPost;
  understanding: Understanding;
  /** The main one first. Only that can lack Korean, since the model translates a post's opening. */
  stories: Story[];
}

/** Whom a story is about, or else which clubs. */
export function subjectOf({ people, clubIds }: Pick<Understanding, 'people' | 'clubIds'>): string {
  return people[0] ?? clubIds.toSorted().join();
}

function storiesOf({ config }: Reader, understanding: Understanding): Story[] {
  const copy = understanding.skipReason === null ? writeCopy(understanding) : null;
  // The sample's sentences are remembered, so they need no model.
  const canTranslate = config.translator.kind !== 'none' || config.mode === 'sample';
  // In a post of several stories, the other sentences are about someone else.
  const isWholePost = understanding.others.length === 0 && !understanding.gossip;
  const canGrow =
    copy !== null &&
    canTranslate &&
    isWholePost &&
    sentencesToTranslate(understanding).some((text) => !copy.originalSentences.includes(text));
  const others = understanding.others.map((other) => ({
    understanding: other,
    copy: writeCopy(other),
    canGrow: false,
  }));
  return [{ understanding, copy, canGrow }, ...others];
}

export function draftOf(reader: Reader, post: CollectedPost, sourceId?: string | null): Draft {
  const read = understand(post, reader.glossary());
  const understanding = isFromDesk(sourceId)
    ? { ...read, skipReason: null, holdReason: null }
    : read;
  return { post, understanding, stories: storiesOf(reader, understanding) };
}

type StoredWords = Pick<SourcePostRow, Exclude<keyof CollectedPost, 'text'> | 'originalText'>;

export function toStored({ text, via = null, ...post }: CollectedPost): StoredWords {
  return { ...post, via, originalText: text };
}

export function fromStored(row: SourcePostRow): CollectedPost {
  const { id, sourceId, fetchedAt, backlog, withdrawn, superseded, originalText, ...post } = row;
  return { ...post, text: originalText };
}

/** A stored post's stories, read without the sentences that its edits have superseded. */
export function readStored(reader: Reader, row: SourcePostRow): Draft {
  const whole = draftOf(reader, fromStored(row), row.sourceId);
  if (row.superseded.length === 0) return whole;
  const current = readPost(whole.post, reader.glossary()).sentences.filter(
    ({ text }) => !row.superseded.includes(text),
  );
  const words = (role: string): string =>
    current.flatMap((sentence) => (sentence.role === role ? sentence.text : [])).join('\n');
  const rest = { ...whole.post, title: words('headline') || null, text: words('body') };
  // What is left may be a fragment, such as "The fee is £65m", that tells no story by itself.
  const subjects = whole.stories.map(({ understanding }) => subjectOf(understanding));
  const stories = draftOf(reader, rest, row.sourceId).stories.filter(
    ({ understanding }) =>
      understanding.skipReason === null && subjects.includes(subjectOf(understanding)),
  );
  return { ...whole, stories };
}
