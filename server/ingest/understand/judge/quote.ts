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

function quoteIn(sentence: Sentence): Understanding['quote'] {
  const match = QUOTATION.exec(sentence.text);
  const text = (match?.[1] ?? match?.[2] ?? '').trim().replace(/,$/, '');
  if (!match || text.split(' ').length < FEWEST_WORDS) return null;
  const close = match.index + match[0].length;
  for (const mention of sentence.mentions) {
    if (mention.kind !== 'person') continue;
    const between = sentence.text.slice(
      Math.min(mention.end, close),
      Math.max(match.index, mention.start),
    );
    const speaks =
      mention.end <= match.index
        ? INTRODUCES.test(between)
        : mention.start >= close &&
          (SAID_BY.test(between) ||
            (/^,? $/.test(between) && THEN_SAID.test(sentence.text.slice(mention.end))));
    if (speaks) return { sentence, text, speaker: mention.name };
    // In "X on Y: “…”" only the first name can be the speaker.
    if (mention.end <= match.index && sentence.text.slice(0, match.index).endsWith(': '))
      return null;
  }
  return null;
}

/** The first words in quotation marks whose speaker the same sentence names. */
export function quoteOf(sentences: Sentence[]): Understanding['quote'] {
  return sentences.map(quoteIn).find(Boolean) ?? null;
}
