import type { Highlight } from '@/contract/schemas/highlight';
import { withParticle } from '../korean';
import type { Mood } from '@/server/ingest/understand/events/kinds';
import { fill, type Slots } from './template';

/** A title's wording and a sentence's. */
export type Pair = [title: string, sentence: string];

/** An event in Korean, before its source is credited and its lengths are fitted. */
export interface Draft {
  title: string;
  /** A longer wording, used where it leaves room for the tail. */
  fullerTitle?: string;
  /** A tail that the title is wrong without. */
  mustSay?: string;
  /** What may follow the title, best first. The first that fits is used. */
  titleTails: string[];
  /** Sentences have no full stop yet. */
  lead: string;
  more: string[];
  /** Sentences with a subject of their own, which are never joined to another. */
  asides?: string[];
  highlight: Highlight | null;
}

/** How one step is told. */
interface Wording {
  /** As a noun, which is also its title, and as a stem that takes 하다. With these it takes any mood. */
  noun?: string;
  stem?: string;
  /** Wordings that replace the general one for a mood, or for a plain `fact`. */
  as: Partial<Record<Mood | 'fact', Pair>>;
}

/** Something that is done to the subject, from the words before its verb, its past, and its future form. */
function passive([noun = '', words = '', past, future]: string[]): Wording {
  const lead = words.endsWith(']') ? words : `${words} `;
  const told = (title: string, ending: string): Pair => [
    `{noun} ${title}`,
    `${lead}${future} ${ending}`,
  ];
  const likely = {
    could: told('가능성', '가능성이 있다'),
    unlikely: told('가능성 낮아', '가능성은 낮다'),
  };
  const coming = { set: told('예정', '예정이다'), expected: told('전망', '것으로 보인다') };
  return { noun, as: { fact: ['{noun}', lead + past], ...likely, ...coming } };
}

/** Reads a table with rows of three shapes: `step: noun ‖ stem`, `step, mood: title ‖ sentence` and `step, passive: …`. */
export function wordings([table = '']: TemplateStringsArray): ReadonlyMap<string, Wording> {
  const steps = new Map<string, Wording>();
  for (const [, step = '', mood, row = ''] of table.matchAll(/^ *([\w ]+)(?:, (\w+))?: (.+)$/gm)) {
    const cells = row.split(' ‖ ') as Pair;
    const known = steps.get(step) ?? { as: {} };
    if (mood === 'passive') steps.set(step, passive(cells));
    else
      steps.set(
        step,
        mood
          ? { ...known, as: { ...known.as, [mood]: cells } }
          : { ...known, noun: cells[0], stem: cells[1] },
      );
  }
  return steps;
}

const MOODS: Record<Mood | 'fact', Pair> = {
  fact: ['{noun}', '{stem}했다'],
  set: ['{noun} 예정', '[{day} ]{stem}할 예정이다'],
  expected: ['{noun} 전망', '{stem}할 것으로 보인다'],
  close: ['{noun} 근접', '{noun}에 근접했다'],
  could: ['{noun} 가능성', '{stem}할 가능성이 있다'],
  preparing: ['{noun} 준비', '{noun:을} 준비하고 있다'],
  planning: ['{noun} 계획', '{stem}할 계획이다'],
  trying: ['{noun} 추진', '{noun:을} 추진하고 있다'],
  considering: ['{noun} 검토', '{noun:을} 검토하고 있다'],
  wanting: ['{noun} 희망', '{noun:을} 원하고 있다'],
  willing: ['{noun} 의향', '{stem}할 의향이 있다'],
  confident: ['{noun} 자신', '{noun:을} 자신하고 있다'],
  decided: ['{noun} 결정', '{stem}하기로 했다'],
  needed: ['{noun} 필요', '{noun:이} 필요하다'],
  not: ['{noun} 안 했다', '{stem}하지 않았다'],
  notYet: ['{noun} 아직 안 했다', '아직 {stem}하지 않았다'],
  willNot: ['{noun} 안 한다', '{stem}하지 않을 예정이다'],
  unlikely: ['{noun} 가능성 낮아', '{stem}할 가능성은 낮다'],
  noPlan: ['{noun} 계획 없어', '{stem}할 계획이 없다'],
  notTrying: ['{noun} 추진 안 해', '{noun:을} 추진하고 있지 않다'],
  unwilling: ['{noun} 원치 않아', '{noun:을} 원하지 않는다'],
  denied: ['{noun}설 부인', '{noun}설을 부인했다'],
};

/** The step in the given mood, without its subject; undefined where Korean has no wording for it. */
export function tell(
  wording: Wording | undefined,
  mood: Mood | undefined,
  forTitle: Slots,
  forSentence: Slots,
): Pair | undefined {
  const { noun, stem, as } = wording ?? {};
  const pair = as?.[mood ?? 'fact'] ?? (stem ? MOODS[mood ?? 'fact'] : undefined);
  const [title, sentence] = [forTitle, forSentence].map((slots, index) =>
    fill(pair?.[index], { ...slots, noun: fill(noun, slots), stem: fill(stem, slots) }),
  );
  return title && sentence ? [title, sentence] : undefined;
}

/** Puts the subject before a step's wordings. A sentence that opens with 의 is about the subject's deal. */
export function withSubject([title, sentence]: Pair, short: string, long: string): Pair {
  const owned = sentence.startsWith('의 ');
  return [
    `${short}, ${title}`,
    owned ? long + sentence : `${withParticle(long, '이/가')} ${sentence}`,
  ];
}
