import type { Club, Glossary } from '@/server/ingest/glossary/entries';
import type { Reading } from '../reading';
import type { Side } from './event';
import type { Facts } from './parser/facts';
import { parseSentence, type ParsedSentence, type Passage } from './parser/passages';

/** News is at the top of a post. Nothing further down is read. */
const MOST_SENTENCES = 10;
const COLUMN = /\bgossip\b|\bpapers? talk\b|\btransfer rumou?rs\b|\brumour mill\b/i;

export interface ParsedPost {
  reading: Reading;
  sentences: ParsedSentence[];
  passages: Passage[];
  headline: ParsedSentence | undefined;
  /** The first sentence of the body that is more than a label. */
  lead: ParsedSentence | undefined;
  /** What the labels before the news say. */
  label: Facts;
  /** A gossip column or a review of the papers. */
  isColumn: boolean;
}

export const sideOf = (club: Club): Side => ({ name: club.name, entry: club });

export function parsePost(reading: Reading, glossary: Glossary): ParsedPost {
  const titledColumn = COLUMN.test(reading.post.title ?? '');
  const sentences = reading.sentences
    .slice(0, MOST_SENTENCES)
    .map((sentence) => parseSentence(sentence, glossary, titledColumn));
  const headline = sentences.find(({ sentence }) => sentence.role === 'headline');
  const lead = sentences.find((parsed) => parsed !== headline && parsed.passages.length > 0);
  const top = sentences.slice(0, lead ? sentences.indexOf(lead) + 1 : undefined);
  const label: Facts = Object.assign({}, ...top.map((parsed) => parsed.label).reverse());
  const passages = sentences.flatMap((parsed) => parsed.passages);
  const isColumn = titledColumn || !!label.gossip;
  return { reading, sentences, passages, headline, lead, label, isColumn };
}
