import { SUMMARY_MAX_SENTENCES } from '@/contract/limits';
import type { Reading, Sentence } from '@/server/ingest/understand/reading';
import type { Understanding } from '@/server/ingest/understand/understanding';
import { leadClause } from './clauses';

interface Choice {
  title: Sentence;
  lead: Sentence;
  /** The sentences after the lead. */
  rest: Sentence[];
}

const MAX_BODY_SENTENCES = 4;
const MAX_SENTENCE_LENGTH = 400;
/** English of this length makes a Korean title of 30 to 40 characters. */
const TITLE_LENGTH = 85;
const FEWEST_WORDS = 4;
const CUT_OFF = /(?:…|\.\.\.|:)\]?$/;
const POINTS_ELSEWHERE =
  /^(?:read|watch|listen|follow|click|tap|sign up|subscribe|get|more (?:on|here|to follow)|full story|story (?:with|by)|details)\b/i;

function withinLength(sentence: Sentence): Sentence | null {
  const fitting = sentence.text.length <= MAX_SENTENCE_LENGTH ? sentence : leadClause(sentence);
  return fitting && fitting.text.length <= MAX_SENTENCE_LENGTH ? fitting : null;
}

const carriesNews = ({ text }: Sentence): boolean =>
  text.split(' ').length >= FEWEST_WORDS && !CUT_OFF.test(text) && !POINTS_ELSEWHERE.test(text);

const namesSomeone = ({ mentions }: Sentence): boolean =>
  mentions.some(({ kind }) => kind === 'club' || kind === 'person' || kind === 'competition');

/** The opening sentences that carry the news. An article's last sentence is never among them. */
export function bodySentences({ post, sentences }: Reading): Sentence[] {
  const body = sentences.filter(({ role }) => role === 'body');
  const isArticle = post.sourceKind === 'outlet' && body.length > SUMMARY_MAX_SENTENCES;
  return (isArticle ? body.slice(0, -1) : body)
    .filter(carriesNews)
    .slice(0, MAX_BODY_SENTENCES)
    .flatMap((sentence) => withinLength(sentence) ?? []);
}

/** Null when the post has no sentence that can be translated whole. */
export function chooseSentences(reading: Reading): Choice | null {
  const first = reading.sentences.find(({ role }) => role === 'headline');
  const headline = first && withinLength(first);
  const body = bodySentences(reading);
  // A summary is read without what came before it, so it opens with a sentence that names someone.
  const leadAt = headline ? body.findIndex(namesSomeone) : 0;
  const lead = body[leadAt] ?? headline;
  if (!lead) return null;
  const title = headline ?? lead;
  return {
    title: (title.text.length > TITLE_LENGTH && leadClause(title)) || title,
    lead,
    rest: body.slice(leadAt + 1),
  };
}

/** The originals whose Korean must be remembered for the post to be written with no model. */
export function sentencesToTranslate({ reading }: Understanding): string[] {
  const choice = chooseSentences(reading);
  const sentences = choice ? [choice.title, choice.lead, ...choice.rest] : [];
  return [...new Set(sentences.map(({ text }) => text))];
}
