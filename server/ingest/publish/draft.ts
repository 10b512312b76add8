import type { Context } from '@/server/context';
import type { SourcePostRow } from '@/server/db/schema/ingest';
import type { CollectedPost } from '../post';
import { understand } from '../understand/understand';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from '../write/copy';
import { sentencesToTranslate } from '../write/model';
import { writeCopy } from '../write/writer/write-copy';

/** A post, with all that can be made of it without the model. */
export interface Draft {
  post: CollectedPost;
  understanding: Understanding;
  /** The writer's Korean. */
  copy: KoreanCopy | null;
  /** The writer left sentences that the model could add to the detail. */
  canGrow: boolean;
}

export function draftOf({ glossary, config }: Context, post: CollectedPost): Draft {
  const understanding = understand(post, glossary());
  const copy = understanding.skipReason === null ? writeCopy(understanding) : null;
  // The sample's sentences are remembered, so they need no model.
  const canTranslate = config.translator.kind !== 'none' || config.mode === 'sample';
  const canGrow =
    copy !== null &&
    canTranslate &&
    sentencesToTranslate(understanding).some((text) => !copy.originalSentences.includes(text));
  return { post, understanding, copy, canGrow };
}

type StoredWords = Pick<SourcePostRow, Exclude<keyof CollectedPost, 'text'> | 'originalText'>;

export function toStored({ text, via = null, ...post }: CollectedPost): StoredWords {
  return { ...post, via, originalText: text };
}

export function fromStored(row: SourcePostRow): CollectedPost {
  const { id, sourceId, fetchedAt, backlog, withdrawn, originalText, ...post } = row;
  return { ...post, text: originalText };
}
