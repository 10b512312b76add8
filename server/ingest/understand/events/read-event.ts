import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Reading } from '../reading';
import type { Claim, NewsEvent } from './event';
import { mainClaim } from './main-claim';
import { parsePost, type ParsedPost } from './parse-post';
import type { ParsedSentence } from './parser/clauses';
import { anyOf } from './parser/tokens';
import { peopleIn } from './people';
import {
  FEATURE_WORDS,
  NOT_IN_TEASERS,
  SPEECH_WORDS,
  UNSETTLING_WORDS,
} from './phrases/surroundings';
import { readMatch } from './read-match';
import { safeguard } from './safeguards';
import { sameSide } from './settle';
import { growStory, placeClauses } from './story';

/** With a club in it, a longer opening is likely to be news of its own. */
const LONGEST_TEASER = { withClub: 12, without: 20 };
/** A paper review leads with its headline's story, and its body holds the others. */
const isPaperTalk = anyOf('talk|papers');

const FIRM_STEPS = new Set<Claim['step']>(['agreed', 'done']);

/** Somebody's advice is the point of its post, whatever news it answers. */
const isAdvice = anyOf('should|urges|urged|backed|advises|advised|tips');

/** A first sentence stands for the post only when the headline is plain news of the same thing. */
function headlineAllows(headline: ParsedSentence | undefined, claim: Claim): boolean {
  if (!headline || (headline.label.gossip && !headline.tokens.some(isPaperTalk))) return true;
  const { tokens } = headline;
  if (tokens.some(({ key }) => FEATURE_WORDS.has(key))) return false;
  if (tokens.some(isAdvice)) return false;
  const people = peopleIn(tokens);
  const subject = people.find(({ jobKo }) => !jobKo === !claim.person?.jobKo) ?? people[0];
  const namesClub = tokens.some(
    (token) =>
      token.type === 'CLUB' &&
      [claim.club, claim.opponent, claim.to, claim.from].some((side) =>
        sameSide(side, token.value),
      ),
  );
  if (!claim.person) return namesClub && !tokens.some(({ key }) => SPEECH_WORDS.has(key));
  return subject?.name === claim.person.name || (people.length === 0 && namesClub);
}

function eventFrom(post: ParsedPost, source: ParsedSentence | undefined): NewsEvent | null {
  const main = source && mainClaim(post, source);
  if (!main || (source !== post.headline && !headlineAllows(post.headline, main))) return null;
  if (!main.person && source.tokens.some(({ key }) => SPEECH_WORDS.has(key))) return null;
  const rest = placeClauses(post.sentences).filter(({ clause }) => clause !== source.clauses[0]);
  const event = growStory(main, source, rest);
  return event && safeguard(event, post.sentences);
}

const isTeaser = ({ clauses, tokens }: ParsedSentence): boolean =>
  !clauses[0]?.facts.kind &&
  tokens.length <=
    LONGEST_TEASER[tokens.some(({ type }) => type === 'CLUB') ? 'withClub' : 'without'] &&
  !tokens.some(({ key }) => NOT_IN_TEASERS.has(key) || UNSETTLING_WORDS.has(key));

/** A reporter may open with a few words that state nothing: "X and Leeds, almost there!" */
function eventAfterTeaser(post: ParsedPost): NewsEvent | null {
  const { headline, lead, sentences } = post;
  if (headline || !lead || !isTeaser(lead)) return null;
  const [teased, ...others] = peopleIn(lead.tokens);
  if (others.length > 0) return null;
  const next = sentences[sentences.indexOf(lead) + 1];
  // "Not only X's exit." announces other news.
  if (lead.tokens[0]?.key === 'not' && lead.tokens[1]?.key === 'only') return eventFrom(post, next);
  const event = eventFrom({ ...post, label: { topic: teased, ...post.label } }, next);
  // What is only recalled is the teaser's background, and not what it announces.
  if (event?.main.past && !event.main.perfect && event.main.step === 'done') return null;
  return event && (!teased || teased.name === event.main.person?.name) ? event : null;
}

/** "X leaves Leeds" and "Leeds expect another bid" say less than the move or the bid behind them. */
function isOutdone({ main: headline }: NewsEvent, { main: lead }: NewsEvent): boolean {
  if (lead.kind !== 'move' || lead.person?.name !== headline.person?.name) return false;
  if (headline.kind === 'exit') return !!lead.to && !lead.mood && FIRM_STEPS.has(lead.step);
  return headline.mood === 'expected' && lead.step === 'bidRejected';
}

function eventAtTop(post: ParsedPost): NewsEvent | null {
  const headline = eventFrom(post, post.headline);
  const lead = eventFrom(post, post.lead);
  return headline && !(lead && isOutdone(headline, lead)) ? headline : lead;
}

/** The post's main point, or null where that is not an event or is not certain. */
export function readEvent(reading: Reading, glossary: Glossary): NewsEvent | null {
  const post = parsePost(reading, glossary);
  return readMatch(post, reading.post.originalUrl) ?? eventAtTop(post) ?? eventAfterTeaser(post);
}
