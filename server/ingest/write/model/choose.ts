import { SUMMARY_MAX_SENTENCES } from '@/contract/limits';
import { findCues } from '@/server/ingest/understand/cues';
import type { Reading, Sentence } from '@/server/ingest/understand/reading';
import type { Understanding } from '@/server/ingest/understand/understanding';
import { leadClause } from './clauses';

interface Choice {
  title: Sentence;
  lead: Sentence;
  /** The sentences after the lead. */
  rest: Sentence[];
  /** The first of `rest` takes back what the lead says, so the summary needs both. */
  isUndone: boolean;
}

const MAX_BODY_SENTENCES = 4;
const MAX_SENTENCE_LENGTH = 400;
/** English of this length makes a Korean title of 30 to 40 characters. */
const TITLE_LENGTH = 85;
const FEWEST_WORDS = 4;
const CUT_OFF = /(?:…|\.\.\.|:)\]?$/;
const POINTS_ELSEWHERE =
  /^(?:read|watch|listen|follow|click|tap|sign up|subscribe|get|more (?:on|here|to follow)|full story|story (?:with|by)|details)\b/i;

const ABOUT_THE_DEAL =
  /\b(?:deal|move|transfer|switch|talks|negotiations|bid|offer|medical|agreement|reports?|it|this)\b|^(?:\S+ ){1,7}\S+$/i;
const LOOKS_BACK = /\b(?:had|after|last|earlier|previous\w*|initial\w*|first|opening|ago)\b/i;

function withinLength(sentence: Sentence): Sentence | null {
  const fitting = sentence.text.length <= MAX_SENTENCE_LENGTH ? sentence : leadClause(sentence);
  return fitting && fitting.text.length <= MAX_SENTENCE_LENGTH ? fitting : null;
}

const carriesNews = ({ text }: Sentence): boolean =>
  text.split(' ').length >= FEWEST_WORDS && !CUT_OFF.test(text) && !POINTS_ELSEWHERE.test(text);

const namesSomeone = ({ mentions }: Sentence): boolean =>
  mentions.some(({ kind }) => kind === 'club' || kind === 'person' || kind === 'competition');

const subjectsOf = ({ mentions }: Sentence): string[] =>
  mentions.flatMap((mention) =>
    mention.kind === 'club' ? mention.club.id : mention.kind === 'person' ? mention.name : [],
  );

const namesAPerson = ({ mentions }: Sentence): boolean =>
  mentions.some(({ kind }) => kind === 'person');

/** A summary is read without what came before it, so it opens with a sentence that names someone. */
function leadPlace(body: Sentence[], headline: Sentence): number {
  const subjects = subjectsOf(headline);
  const isOnTopic = (sentence: Sentence): boolean =>
    subjectsOf(sentence).some((subject) => subjects.includes(subject));
  // A column's body may list other people's news, which would be no summary of its headline.
  const isColumn =
    namesAPerson(headline) && body.some((one) => namesAPerson(one) && !isOnTopic(one));
  return body.findIndex(isColumn ? isOnTopic : namesSomeone);
}

/** The opening sentences that carry the news. An article's last sentence is never among them. */
export function bodySentences({ post, sentences }: Reading): Sentence[] {
  const body = sentences.filter(({ role }) => role === 'body');
  const isArticle = post.sourceKind === 'outlet' && body.length > SUMMARY_MAX_SENTENCES;
  return (isArticle ? body.slice(0, -1) : body)
    .filter(carriesNews)
    .slice(0, MAX_BODY_SENTENCES)
    .flatMap((sentence) => withinLength(sentence) ?? []);
}

const undoes = ({ text }: Sentence): boolean =>
  findCues(text).some(({ kind }) => kind === 'undoing');

/** A post about a deal may end, often after an edit, by saying that the deal is off. */
function laterUndoing({ reading, category }: Understanding, lead: Sentence): Sentence | null {
  if (category !== 'transfer' || undoes(lead)) return null;
  // The lead may have been shortened.
  const at = reading.sentences.findIndex(({ text }) => text.startsWith(lead.text.slice(0, -1)));
  const later = reading.sentences.slice(at + 1);
  const undoing = later
    .filter(({ text }) => ABOUT_THE_DEAL.test(text) && !LOOKS_BACK.test(text))
    .find(undoes);
  return undoing ? withinLength(undoing) : null;
}

/** Null when the post has no sentence that can be translated whole. */
export function chooseSentences(understanding: Understanding): Choice | null {
  const { reading } = understanding;
  const first = reading.sentences.find(({ role }) => role === 'headline');
  const headline = first && withinLength(first);
  const body = bodySentences(reading);
  const leadAt = headline ? leadPlace(body, headline) : 0;
  const lead = body[leadAt] ?? headline;
  if (!lead) return null;
  const title = headline ?? lead;
  const undoing = laterUndoing(understanding, lead);
  const rest = body.slice(leadAt + 1);
  // The undoing takes another's place, so that no more of an article is used than otherwise.
  const others = rest.filter(({ text }) => text !== undoing?.text).slice(0, rest.length - 1);
  return {
    title: (title.text.length > TITLE_LENGTH && leadClause(title)) || title,
    lead,
    rest: undoing ? [undoing, ...others] : rest,
    isUndone: undoing !== null,
  };
}

/** The originals whose Korean must be remembered for the post to be written with no model. */
export function sentencesToTranslate(understanding: Understanding): string[] {
  const choice = chooseSentences(understanding);
  const sentences = choice ? [choice.title, choice.lead, ...choice.rest] : [];
  return [...new Set(sentences.map(({ text }) => text))];
}
