import type { Sentence } from '../reading';
import type { Understanding } from '../understanding';

/** In single marks, an apostrophe between letters does not close the quotation. */
const QUOTATION =
  /["“]([^"“”]{1,600})["”]|(?<!\S)['‘]((?:[^'‘’]|['’](?=\p{L})){1,600})['’](?!\p{L})/u;
const SAYS = '(?:says|said|insists|admits|adds|added|explains|claims|warns|told|tells)';
/** From the speaker's name to the opening mark: "X on Y: “" or "X said: “". */
const INTRODUCES = new RegExp(
  `^(?:(?: (?:on|about|to|after|confirms|reveals|announces|${SAYS})\\b[^:]{0,80})?: | ${SAYS},? )$`,
);
/** From the closing mark to the name: "”, says Arsenal boss X". */
const SAID_BY = new RegExp(`^[,.]? ${SAYS} (?:[\\p{L}'’-]+ ){0,4}$`, 'u');
const THEN_SAID = new RegExp(`^ ${SAYS}\\b`);
/** Fewer words are a phrase in the reporter's own sentence. */
const FEWEST_WORDS = 4;

function speakerOf({ text, role, mentions }: Sentence, open: number, close: number): string | null {
  const people = mentions.filter((mention) => mention.kind === 'person');
  const after = people.find(({ start, end }) => {
    const between = text.slice(close, start);
    return (
      start >= close &&
      (SAID_BY.test(between) || (/^,? $/.test(between) && THEN_SAID.test(text.slice(end))))
    );
  });
  if (after) return after.name;
  // A headline's "X: '…' - Y" may be about X and spoken by anyone.
  if (role === 'headline' && close < text.length && text.slice(0, open).endsWith(': ')) return null;
  // In "X on Y: “…”" only the first name can be the speaker.
  const [first] = people;
  return first && INTRODUCES.test(text.slice(first.end, open)) ? first.name : null;
}

function quoteIn(sentence: Sentence): Understanding['quote'] {
  const match = QUOTATION.exec(sentence.text);
  const text = (match?.[1] ?? match?.[2] ?? '').trim().replace(/,$/, '');
  if (!match || text.split(' ').length < FEWEST_WORDS) return null;
  const speaker = speakerOf(sentence, match.index, match.index + match[0].length);
  return speaker ? { sentence, text, speaker } : null;
}

/** The first words in quotation marks whose speaker the same sentence names. */
export function quoteOf(sentences: Sentence[]): Understanding['quote'] {
  return sentences.map(quoteIn).find(Boolean) ?? null;
}
