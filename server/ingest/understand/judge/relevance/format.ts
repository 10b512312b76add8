import {
  ADVERT_TAG,
  FANTASY,
  FORMATS,
  GOODS,
  PRICE_CUT,
  REPORTED_WORDS,
  REPOST,
  SALES_TALK,
  SECTIONS,
  SKIP,
  VIDEO_SECTIONS,
} from '@/server/ingest/understand/lexicon/off-topic';
import { says, type Gist } from '../gist';
import type { Topic } from '../topic';

function isAdvert({ reading, top, lead, all }: Gist, { hasEvent, category }: Topic): boolean {
  if (ADVERT_TAG.test(reading.post.text)) return true;
  // A club ends the announcement of a signing by offering his shirt.
  if (hasEvent || category === 'transfer') return false;
  if (top.some(({ sentence }) => PRICE_CUT.test(sentence.text))) return true;
  const opening = reading.post.title ? top : lead;
  return says(opening, GOODS) && (says(all, SALES_TALK) || PRICE_CUT.test(reading.cleanedText));
}

/** The kind of page that a post is, where that is not a report. `path` is its link's. */
export function formatReason(gist: Gist, topic: Topic, path: string): string | null {
  const { title, text, sourceName, sourceKind, originalUrl } = gist.reading.post;
  if (REPOST.test(title ?? text)) return SKIP.repost;
  if (isAdvert(gist, topic)) return SKIP.advert;
  if (!title && FANTASY.test(`${sourceName} ${text}`)) return SKIP.quiz;
  const segments = sourceKind === 'outlet' ? path.split('/') : [];
  // A link to one entry of a live page is a report like any other.
  const sections = SECTIONS.filter(
    ([reason]) => reason !== SKIP.liveBlog || !originalUrl.includes('#'),
  );
  const section = sections.find(([, names]) => segments.some((segment) => names.has(segment)));
  const format = section ?? FORMATS.find(([, phrases]) => says(gist.top, phrases));
  if (format) return format[0];
  const isVideo = segments.some((segment) => VIDEO_SECTIONS.has(segment));
  const reportsNews = topic.category === 'transfer' || says(gist.lead, REPORTED_WORDS);
  return isVideo && !reportsNews ? SKIP.clip : null;
}
