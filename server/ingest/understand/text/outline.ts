import type { Mention, Sentence } from '../reading';

/**
 * A sentence as lower-case words between single spaces, with CLUB, PERSON, REPORTER, COUNTRY, AMOUNT
 * and SCORE standing for what they name: ` CLUB 's PERSON set for AMOUNT move `.
 */
export interface Outline {
  sentence: Sentence;
  text: string;
  /** Each mention, with the few words on either side of it. */
  slots: Slot[];
}

export interface Slot {
  mention: Mention;
  before: string;
  after: string;
}

const SURROUNDINGS = 90;
const TOKEN =
  /\b\d{1,2}[-–]\d{1,2}\b(?![-–])|['’]s\b|[\p{L}\p{N}]+(?:['’]t\b)?|[,:;?|"“”–—&]| - /gu;
const SPELLINGS: Record<string, string> = { '“': '"', '”': '"', '–': '-', '—': '-', '&': 'and' };

export function outlineText(text: string): string {
  let outlined = '';
  for (const [token] of text.toLowerCase().matchAll(TOKEN)) {
    const word = /^\d+[-–]/.test(token) ? 'SCORE' : token.trim().replace('’', "'");
    outlined += `${SPELLINGS[token] ?? word} `;
  }
  return outlined;
}

export function outline(sentence: Sentence): Outline {
  let text = ' ';
  let copied = 0;
  const spans = sentence.mentions.map((mention) => {
    text += outlineText(sentence.text.slice(copied, mention.start));
    const start = text.length;
    // Rules tell competitions apart by name.
    text +=
      mention.kind === 'competition'
        ? outlineText(mention.competition.name)
        : `${mention.kind.toUpperCase()} `;
    copied = mention.end;
    return { mention, start, end: text.length - 1 };
  });
  text += outlineText(sentence.text.slice(copied));
  const slots = spans.map(({ mention, start, end }) => ({
    mention,
    before: text.slice(Math.max(0, start - SURROUNDINGS), start),
    after: text.slice(end, end + SURROUNDINGS),
  }));
  return { sentence, text, slots };
}
