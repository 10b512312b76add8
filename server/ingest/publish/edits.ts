import { findCues } from '../understand/cues';
import type { Sentence } from '../understand/reading';

/** A post's sentences before an edit, and after it. */
export interface Edit {
  before: Sentence[];
  after: Sentence[];
}

/** A fee, a length of time or a score. A figure can only correct one of its own unit. */
interface Figure {
  unit: string;
  value: string;
}

const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const LENGTH = new RegExp(
  String.raw`\b(\d+|${COUNTS.join('|')})[ -](day|week|month|year|match|game)(?:e?s)?\b(?![ -]old)`,
  'g',
);
const SCORE = /(?<![\d£€$.])\d{1,2}[-–]\d{1,2}(?!\w)/g;
const LAST_YEAR = /\b(?:until|to) (?:june )?(20\d\d)\b/g;

function figuresIn({ text, mentions }: Sentence): Figure[] {
  const lower = text.toLowerCase();
  const amounts = mentions.flatMap((each) => (each.kind === 'amount' ? each.amount : []));
  return [
    ...amounts.map(({ currency, value, upTo }) => ({
      unit: 'money',
      value: `${currency} ${value} ${upTo}`,
    })),
    ...[...lower.matchAll(LENGTH)].map(([, count, unit]) => ({
      unit: /match|game/.test(unit!) ? 'matches' : 'time',
      value: `${COUNTS.indexOf(count!) + 1 || count} ${unit}`,
    })),
    ...[...lower.matchAll(SCORE)].map(([value]) => ({ unit: 'score', value })),
    ...[...lower.matchAll(LAST_YEAR)].map(([, year]) => ({ unit: 'year', value: year! })),
  ];
}

const without = (these: Sentence[], those: Sentence[]): Sentence[] =>
  these.filter(({ text }) => !those.some((other) => other.text === text));

const gives = (sentences: Sentence[], { value }: Figure): boolean =>
  sentences.flatMap(figuresIn).some((figure) => figure.value === value);

const peopleIn = (sentences: Sentence[]): string[] =>
  sentences.flatMap(({ mentions }) =>
    mentions.flatMap((each) => (each.kind === 'person' ? each.name : [])),
  );

/**
 * Whether Korean that came from `originals` is still true. It fails closed: those sentences must
 * all remain, and no new one may undo, deny, hedge or put a new figure on anything.
 */
export function isStillTrue(originals: string[], { before, after }: Edit): boolean {
  const qualifies = (sentence: Sentence): boolean =>
    findCues(sentence.text).length > 0 ||
    figuresIn(sentence).some((figure) => !gives(before, figure));
  const added = without(after, before);
  const kept = without(after, added);
  // The model may have been given a sentence's lead clause, closed with a stop of its own.
  const remains = (original: string): boolean =>
    kept.some(({ text }) => text.startsWith(original.replace(/[.”"'’]+$/, '')));
  return originals.every(remains) && !added.some(qualifies);
}

/**
 * The sentences that still give a figure which an edit has corrected elsewhere in the post, such
 * as a headline's fee once the body's was changed. `earlier` are those of earlier edits.
 */
export function supersededBy({ before, after }: Edit, earlier: string[]): string[] {
  const [removed, added] = [without(before, after), without(after, before)];
  const isSuperseded = (sentence: Sentence, figure: Figure): boolean => {
    if (gives(added, figure)) return false;
    if (earlier.includes(sentence.text)) return true;
    const corrections = added.filter((other) =>
      figuresIn(other).some((fresh) => fresh.unit === figure.unit && !gives(before, fresh)),
    );
    // In a round-up, another player may have the same fee.
    const [named, corrected] = [peopleIn([sentence]), peopleIn(corrections)];
    const isSomeoneElse =
      named.length > 0 && corrected.length > 0 && !named.some((name) => corrected.includes(name));
    return gives(removed, figure) && corrections.length > 0 && !isSomeoneElse;
  };
  return without(after, added)
    .filter((sentence) => figuresIn(sentence).some((figure) => isSuperseded(sentence, figure)))
    .map(({ text }) => text);
}
