import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Reading } from '../reading';
import type { Facts, Side } from './event';
import { parseSentence, type ParsedSentence } from './parser/clauses';

/** News is at the top of a post. Nothing further down is read. */
const MOST_SENTENCES = 10;
const TOP_SENTENCES = 3;

export interface ParsedPost {
  sentences: ParsedSentence[];
  headline: ParsedSentence | undefined;
  /** The first sentence of the body that is more than a label. */
  lead: ParsedSentence | undefined;
  /** What the labels before the news say. */
  label: Facts;
  postingClub: Side | undefined;
}

export function parsePost(
  { sentences: all, postingClub }: Reading,
  glossary: Glossary,
): ParsedPost {
  const sentences: ParsedSentence[] = [];
  for (const sentence of all.slice(0, MOST_SENTENCES)) {
    // Further down, a second reading pays only where there is an event to add to.
    const retries =
      sentences.length < TOP_SENTENCES || sentences.some(({ clauses }) => clauses[0]?.facts.kind);
    sentences.push(
      parseSentence(sentence, glossary, { isList: sentences[0]?.label.gossip, retries }),
    );
  }
  const headline = sentences.find(({ sentence }) => sentence.role === 'headline');
  const lead = sentences.find((parsed) => parsed !== headline && !parsed.onlyLabel);
  const top = sentences.slice(0, lead ? sentences.indexOf(lead) + 1 : undefined);
  return {
    sentences,
    headline,
    lead,
    label: Object.assign({}, ...top.map(({ label }) => label).reverse()),
    postingClub: postingClub ? { name: postingClub.name, entry: postingClub } : undefined,
  };
}
