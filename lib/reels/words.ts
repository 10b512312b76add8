import { pictureOf, type Picture } from '@/contract/picture';
import type { NewsItem } from '@/contract/schemas/news';

/** What a card has to say, each thing once. */
export interface CardWords {
  picture: Picture;
  /** What is set as plain text when there is no room for the picture. */
  title: string;
  /** Null when the picture holds all of it. */
  summary: string | null;
  /** The sentence that the detail adds to the summary. */
  reason: string | null;
}

const FIRST_SENTENCE = /^(?:[^"“”]|["“][^"“”]*["”])+?[다요까][.?](?=\s|$)/;
/** A title drops first names and particles, so a sentence that repeats it is a little longer. */
const SAME_SENTENCE = { leastShared: 0.8, mostLength: 1.5 };

const lettersOf = (text: string): string => text.replace(/[\s.,…"'“”‘’]/g, '');

function retells(sentence: string, title: string): boolean {
  const [long, short] = [lettersOf(sentence), lettersOf(title)];
  const pairs = [...short].slice(1).map((_, at) => short.slice(at, at + 2));
  const shared = pairs.filter((pair) => long.includes(pair)).length / pairs.length;
  return (
    shared >= SAME_SENTENCE.leastShared && long.length <= short.length * SAME_SENTENCE.mostLength
  );
}

export function reasonOf({ summaryKo, detailKo, engine, detailEngine }: NewsItem): string | null {
  // The card's 기계 번역 mark follows `engine`, so it would not cover a sentence of the model's.
  if (!detailKo.startsWith(summaryKo) || (detailEngine === 'model' && engine !== 'model'))
    return null;
  return FIRST_SENTENCE.exec(detailKo.slice(summaryKo.length).trim())?.[0] ?? null;
}

/**
 * A post with no headline takes its title from its first sentence. That sentence is then set large
 * in the title's place, and the rest of the summary follows it.
 */
export function wordsOf(item: NewsItem): CardWords {
  const { titleKo, summaryKo, highlight } = item;
  const opening = FIRST_SENTENCE.exec(summaryKo)?.[0] ?? summaryKo;
  const leads = !highlight && retells(opening, titleKo);
  const title = leads ? opening.replace(/\.$/, '') : titleKo;
  return {
    picture: pictureOf({ ...item, titleKo: title }),
    title,
    summary: leads ? summaryKo.slice(opening.length).trim() || null : summaryKo,
    reason: reasonOf(item),
  };
}
