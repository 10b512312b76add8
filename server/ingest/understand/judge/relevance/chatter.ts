import { PLAIN_WORDS } from '@/server/ingest/understand/lexicon/english';
import { following, phrases } from '@/server/ingest/understand/lexicon/phrases';
import { PLAYER_NEWS, RENEWAL, RESULT, STAFF } from '@/server/ingest/understand/lexicon/topics';
import type { Outline } from '@/server/ingest/understand/text/outline';
import { says, type Gist } from '../gist';
import { quoteOf } from '../quote';
import type { Topic } from '../topic';

/** Below this, a post that states nothing is a caption or a cheer. */
const FEWEST_WORDS = 10;
const SUBJECT = following(`
  (the )?(CLUB( football club)?|PERSON|premier league)( and (CLUB|PERSON))?( 's [a-z]+)?( ,)?
`);
const AUXILIARY = /^(?:is|are|was|were|has|have|had|will|won't|can|could|to)$/;
/** These have a verb's forms, but after a name they open a cheer or a caption. */
const NO_PREDICATE = /^(?:back|fans?|up|down|out|off|in|near|\w+ing)$/;
const ANNOUNCEMENT = phrases(`
  (can|to|have|has) (confirm|announce|submit|receiv|launch)*; (club|official) statement; planning (permission|application)
`);

/** English has no list of verbs, but a word is one if the dictionary has its -ing form. */
function isVerb(word: string): boolean {
  const stem = word.replace(/(?:e?s|ed|e)$/, '');
  const forms = [word, stem, stem + stem.at(-1)].map((form) => `${form}ing`);
  return !NO_PREDICATE.test(word) && forms.some((form) => PLAIN_WORDS.has(form));
}

/** A named subject, its verb and more: "Fulham unveil plans for a new stand", not "Fulham win it!". */
function isStatement({ text, sentence }: Outline): boolean {
  const subject = SUBJECT.exec(text)?.[0];
  if (!subject || /[!?]$/.test(sentence.text)) return false;
  const [verb = '', ...rest] = text.slice(subject.length).trim().split(' ');
  return (AUXILIARY.test(verb) || isVerb(verb)) && rest.length >= 2 && rest[0] !== 'it';
}

/** Whether a post with no headline only cheers or captions. A club's account is mostly promotion. */
export function isChatter(gist: Gist, { category, hasEvent }: Topic): boolean {
  const { cleanedText, postingClub, sentences } = gist.reading;
  const statesNews =
    [STAFF, RENEWAL, PLAYER_NEWS, RESULT, ANNOUNCEMENT].some((news) => says(gist.lead, news)) ||
    gist.top.some(isStatement);
  if (hasEvent || category === 'transfer' || statesNews || quoteOf(sentences.slice(0, 1)))
    return false;
  return postingClub !== null || cleanedText.split(/\s+/, FEWEST_WORDS).length < FEWEST_WORDS;
}
