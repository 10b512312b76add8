import type { Glossary } from '@/server/ingest/glossary/entries';
import { OTHER_SPORTS, SKIP, YOUTH } from '@/server/ingest/understand/lexicon/off-topic';
import type { Understanding } from '@/server/ingest/understand/understanding';
import { says, type Gist } from '../gist';
import type { Topic } from '../topic';
import { angleReason } from './angle';
import { isChatter } from './chatter';
import { formatReason } from './format';
import { gameOf } from './women';

export type Relevance = Pick<Understanding, 'skipReason' | 'holdReason'>;

function subjectReason(gist: Gist, topic: Topic): string | null {
  if (says(gist.top, OTHER_SPORTS)) return SKIP.otherSport;
  if (says(gist.top, YOUTH)) return SKIP.youth;
  const isEmpty = gist.all.length === 0 || (!gist.reading.post.title && isChatter(gist, topic));
  return isEmpty ? SKIP.noNews : angleReason(gist, topic);
}

/** Why a post is not news of the men's Premier League, or why a moderator must say whether it is. */
export function relevanceOf(gist: Gist, topic: Topic, glossary: Glossary): Relevance {
  const path = URL.parse(gist.reading.post.originalUrl)?.pathname.toLowerCase() ?? '';
  const game = gameOf(gist, topic, path, glossary);
  const skipReason =
    formatReason(gist, topic, path) ??
    (game.of === 'women' ? SKIP.women : subjectReason(gist, topic));
  const isDoubtful = skipReason === null && game.of === 'either';
  return { skipReason, holdReason: isDoubtful ? `${game.person} may play women's football` : null };
}
