import { isDeepStrictEqual } from 'node:util';
import { CONSOLE_LENGTHS, SUMMARY_MAX_LENGTH } from '@/contract/limits';
import type { Correction, TypedKorean } from '@/contract/schemas/desk';
import { isTeamId } from '@/contract/teams';
import type { NewsRow } from '../db/schema/news';
import type { Glossary } from '../ingest/glossary/entries';
import type { Change } from '../ingest/publish/change';
import { keptFacts } from '../ingest/publish/kept-facts';
import { dequeue } from '../ingest/publish/queue';
import {
  closeReports,
  hasKorean,
  readsAlike,
  saveItem,
  type StoredItem,
} from '../ingest/publish/stored-items';
import { trimToSummary } from '../ingest/write/korean/sentences';
import { sentencesToTranslate } from '../ingest/write/model';
import type { Action } from '../moderation/action-log';
import { FieldFault, optionalLine, requiredLine } from '../moderation/fields';
import { versionOf } from './find-items';
import { isUnwritten, mayBeRestored, onItem, refuseUnless, storyOf } from './item-actions';

type Tags = Pick<NewsRow, 'clubIds' | 'category' | 'transferStage'>;

function koreanOf(typed: TypedKorean): Pick<NewsRow, 'titleKo' | 'summaryKo' | 'detailKo'> {
  const titleKo = requiredLine('titleKo', typed.titleKo, CONSOLE_LENGTHS.title);
  const summaryKo = requiredLine('summaryKo', typed.summaryKo, SUMMARY_MAX_LENGTH);
  if (trimToSummary([summaryKo]) !== summaryKo) {
    throw new FieldFault('too_many_sentences', 'summaryKo');
  }
  const moreKo = optionalLine('moreKo', typed.moreKo, CONSOLE_LENGTHS.detail);
  return { titleKo, summaryKo, detailKo: `${summaryKo} ${moreKo}`.trim() };
}

function tagsOf(typed: Correction, item: Tags, { clubsById }: Glossary): Tags {
  const { clubIds = item.clubIds, category = item.category } = typed;
  if (clubIds.some((id) => !clubsById.has(id) && !item.clubIds.includes(id))) {
    throw new FieldFault('unknown_club', 'clubIds');
  }
  // Only a transfer has a stage.
  const stage = category === 'transfer' ? (typed.transferStage ?? item.transferStage) : 'none';
  return { clubIds: [...new Set(clubIds)], category, transferStage: stage };
}

function retagging(item: NewsRow, tags: Tags): Partial<NewsRow> | null {
  const { clubIds, category, transferStage } = item;
  if (isDeepStrictEqual(tags, { clubIds, category, transferStage })) return null;
  return {
    ...{ ...tags, teamIds: tags.clubIds.filter(isTeamId), retagged: true },
    ...(tags.transferStage !== transferStage && { announced: false, hereWeGo: false }),
  };
}

/** An edit to one of these takes the moderator's Korean down, as it would the model's. */
function sentencesBehind(change: Change, stored: StoredItem): string[] {
  const story = storyOf(change, stored);
  if (!story) return [];
  return story.copy?.originalSentences ?? sentencesToTranslate(story.understanding);
}

/** Writes an item's Korean and publishes it, or corrects what it says and how it is filed. */
export function correctItem(id: string, typed: Correction): Action {
  return onItem(id, async (change, stored) => {
    const { item } = stored;
    const isWriting = isUnwritten(stored);
    refuseUnless(
      isWriting || item.status === 'published' || (mayBeRestored(stored) && hasKorean(item)),
    );
    refuseUnless(typed.version === undefined || typed.version === versionOf(stored));
    const glossary = change.reader.glossary();
    const [korean, tags] = [koreanOf(typed), tagsOf(typed, item, glossary)];
    const retagged = retagging(item, tags);
    const isReworded = !readsAlike(item, { ...item, ...korean });
    // Where there was no Korean, the new words contradict nothing; the tags still can.
    const before = hasKorean(item) ? item : { ...item, ...korean };
    const facts = keptFacts(before, { ...korean, ...tags }, glossary);
    const isCorrection = item.publishedAt !== null && (isReworded || retagged !== null);

    await saveItem(change, stored, {
      ...{ ...korean, ...retagged, ...facts },
      ...(typed.removePicture && { highlight: null }),
      ...((isReworded || isWriting) && { engine: 'moderator', detailEngine: 'moderator' }),
      ...(isCorrection && { correctedAt: change.now }),
      ...(isWriting && { status: 'published', statusReason: null, released: true }),
      ...(!hasKorean(item) && { originalSentences: sentencesBehind(change, stored) }),
    });
    if (isReworded || isWriting) await dequeue(change, id);
    if (isCorrection) await closeReports(change, id);
    return isWriting ? 'item_written' : 'item_corrected';
  });
}
