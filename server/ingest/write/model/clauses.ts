import type { Sentence } from '@/server/ingest/understand/reading';

const FEWEST_WORDS = 5;
const CLAUSE_START =
  /,? (?:after|amid|following|despite|ahead of|while|as(?= (?:they|he) )) |, (?:as|with|having|who|which|[a-z]+ing) | [-–—] /g;
/** A tail that qualifies, reverses or attributes the head is part of its meaning. */
const NEEDED_TAIL =
  /\b(?:but|if|unless|although|though|only|pending|subject to|provided|according|sa(?:ys?|id)|claims?|reports?|reported|den(?:y|ies|ied)|insists?|believes?|demands?|sources?|fake|false|loan|option|obligation|add-ons)\b/i;
const DEPENDENT_HEAD = /^(?:if|when|after|although|while|despite|as|with|following)\b/i;
const UNFINISHED_HEAD =
  /\b(?:until|till|only|just|even|shortly|soon|straight|days?|weeks?|hours?|and|but|or|that|is|are|was|were|comes?|came|named|looks?)$/i;
/** As in "The sight of X after scoring is familiar". */
const VERB_STILL_TO_COME = /^[a-z]+ing .*\b(?:is|was|has|will)\b/;
const DASH = / [-–—] /;
const QUOTE_OF_SEVERAL_SENTENCES = /^[^"“]*(["“])[^"“”]{20,}?[.!](?= \p{Lu}[^"“”]*["”]\.?$)/u;

const wordCount = (text: string): number => text.trim().split(' ').length;
const endsInsideQuotation = (head: string): boolean =>
  (head.match(/["“”]|(?<!\p{L})['‘]|['’](?!\p{L})/gu)?.length ?? 0) % 2 === 1;

function canCut(head: string, joint: string, tail: string): boolean {
  if (wordCount(head) < FEWEST_WORDS || DEPENDENT_HEAD.test(head)) return false;
  if (endsInsideQuotation(head) || NEEDED_TAIL.test(tail)) return false;
  if (tail.includes('?') || VERB_STILL_TO_COME.test(tail)) return false;
  if (UNFINISHED_HEAD.test(head) || DASH.test(head)) return false;
  // "X, who joined in May, has left" has its verb after the aside.
  if (joint.startsWith(',')) return !tail.includes(', ');
  return !DASH.test(joint) || (wordCount(tail) >= FEWEST_WORDS && !DASH.test(tail));
}

function upTo(sentence: Sentence, end: number, closing: string): Sentence {
  return {
    role: sentence.role,
    text: sentence.text.slice(0, end) + closing,
    mentions: sentence.mentions.filter((mention) => mention.end <= end),
  };
}

/** The sentence up to its first clause that can be left out, or null when there is none. */
export function leadClause(sentence: Sentence): Sentence | null {
  const { text, mentions, role } = sentence;
  const quote = QUOTE_OF_SEVERAL_SENTENCES.exec(text);
  if (
    quote &&
    !quote[0].includes('?') &&
    !/^ (?:But|However)\b/.test(text.slice(quote[0].length))
  ) {
    return upTo(sentence, quote[0].length, quote[1] === '“' ? '”' : '"');
  }
  for (const { 0: joint, index } of text.matchAll(CLAUSE_START)) {
    const namesSomeone = mentions.some(({ end }) => end <= index);
    if (namesSomeone && canCut(text.slice(0, index), joint, text.slice(index + joint.length))) {
      return upTo(sentence, index, role === 'body' ? '.' : '');
    }
  }
  return null;
}
