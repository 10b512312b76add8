import { SUMMARY_MAX_LENGTH, SUMMARY_MAX_SENTENCES } from '@/contract/limits';
import type { Highlight } from '@/contract/schemas/highlight';
import { clubRef, findPerson } from '@/server/ingest/glossary';
import type { Sentence } from '@/server/ingest/understand/reading';
import type { KoreanCopy } from '../copy';
import { trimToSummary } from '../korean';
import { quotationsIn } from '../korean/quotations';
import type { Translation, TranslationJob } from '../translator';
import { bodySentences, chooseSentences } from './choose';
import { leadClause } from './clauses';
import { asSentence } from './house-style';
import type { Failure } from './sentence-translator';
import { asTitle } from './title';

export type TranslateSentence = (sentence: Sentence) => Promise<string | Failure>;

interface Pair {
  original: string;
  korean: string;
}

const ADDED_SENTENCES = 2;

const koreanOf = (pairs: Pair[]): string[] => pairs.map(({ korean }) => korean);
const originalsOf = (pairs: Pair[]): string[] => [
  ...new Set(pairs.map(({ original }) => original)),
];

/** Translates in order and stops at a failure, since a later sentence leans on the one before. */
async function translateRun(
  sentences: Sentence[],
  translate: TranslateSentence,
): Promise<{ pairs: Pair[]; failure: Failure | null }> {
  const pairs: Pair[] = [];
  for (const sentence of sentences) {
    const korean = await translate(sentence);
    if (typeof korean !== 'string') return { pairs, failure: korean };
    pairs.push({ original: sentence.text, korean: asSentence(korean) });
  }
  return { pairs, failure: null };
}

/** Whole originals only: a model may split one in two, and put its "not" in the second half. */
function fitsSummary(pairs: Pair[]): boolean {
  return trimToSummary(koreanOf(pairs)) === koreanOf(pairs).join(' ');
}

/** The first of the candidates whose Korean fits a summary, together with what must follow it. */
async function firstThatFits(
  candidates: (Sentence | null)[],
  following: Pair[],
  translate: TranslateSentence,
): Promise<Pair | Failure> {
  for (const sentence of candidates.filter((candidate) => candidate !== null)) {
    const korean = await translate(sentence);
    if (typeof korean !== 'string') return korean;
    const pair = { original: sentence.text, korean: asSentence(korean) };
    if (fitsSummary([pair, ...following])) return pair;
  }
  return { outcome: 'refused', reason: `No sentence fits in ${SUMMARY_MAX_LENGTH} characters` };
}

function quoteHighlight(
  { understanding, glossary }: TranslationJob,
  pairs: Pair[],
): Highlight | null {
  const { quote, clubIds } = understanding;
  if (!quote) return null;
  // The sentence may have been shortened, and its quotation closed early.
  const pair = pairs.find(
    ({ original }) =>
      quote.sentence.text.startsWith(original.slice(0, -1)) &&
      original.includes(quote.text.slice(0, 20)),
  );
  const [quotation, another] = quotationsIn(pair?.korean ?? '');
  const text = quotation?.replace(/[.,]$/, '');
  if (!text || another || text.length > SUMMARY_MAX_LENGTH) return null;
  const speaker = findPerson(glossary, quote.speaker);
  const club = glossary.clubsById.get(clubIds.find((id) => id === speaker?.clubId) ?? '');
  return {
    kind: 'quote',
    text,
    speaker: speaker?.nameKo ?? quote.speaker,
    club: club ? clubRef(club) : null,
  };
}

export async function composeCopy(
  job: TranslationJob,
  translate: TranslateSentence,
): Promise<Translation> {
  const choice = chooseSentences(job.understanding);
  if (!choice) return { outcome: 'refused', reason: 'The post has no whole sentence to translate' };

  const titleKo = await translate(choice.title);
  if (typeof titleKo !== 'string') return titleKo;
  const undoing = await translateRun(choice.rest.slice(0, choice.isUndone ? 1 : 0), translate);
  if (undoing.failure) return undoing.failure;
  const leads = [choice.lead, leadClause(choice.lead), choice.title];
  const lead = await firstThatFits(leads, undoing.pairs, translate);
  if ('outcome' in lead) return lead;

  const isWhole = lead.original === choice.lead.text;
  const { pairs, failure } = await translateRun(
    isWhole ? choice.rest : [choice.lead, ...choice.rest],
    translate,
  );
  // The summary's sentences must pass. The detail just ends early.
  if (failure && pairs.length < SUMMARY_MAX_SENTENCES - 1) return failure;
  const detail = isWhole ? [lead, ...pairs] : pairs;
  const opening = detail.slice(0, SUMMARY_MAX_SENTENCES);
  const summary = isWhole && fitsSummary(opening) ? opening : [lead, ...undoing.pairs];
  const title = { original: choice.title.text, korean: titleKo };
  const ownTitle = choice.title.role === 'headline' ? [title] : [];
  return {
    outcome: 'written',
    copy: {
      titleKo: asTitle(titleKo, job.glossary),
      summaryKo: koreanOf(summary).join(' '),
      detailKo: koreanOf(detail).join(' '),
      highlight: quoteHighlight(job, [title, lead, ...pairs]),
      originalSentences: originalsOf([...ownTitle, ...detail]),
    },
  };
}

export async function lengthenCopy(
  job: TranslationJob,
  written: KoreanCopy,
  translate: TranslateSentence,
): Promise<Translation> {
  const { reading, gossip, others, storyKey } = job.understanding;
  // The other sentences of such a post belong to its other stories.
  if (gossip || others.length > 0 || storyKey !== 'main')
    return { outcome: 'written', copy: written };
  const unused = bodySentences(reading)
    .filter(({ text }) => !written.originalSentences.includes(text))
    .slice(0, ADDED_SENTENCES);
  const { pairs, failure } = await translateRun(unused, translate);
  if (failure && pairs.length === 0) return failure;
  return {
    outcome: 'written',
    copy: {
      ...written,
      detailKo: [written.detailKo, ...koreanOf(pairs)].join(' '),
      originalSentences: [...written.originalSentences, ...originalsOf(pairs)],
    },
  };
}
