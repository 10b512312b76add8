import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Reading } from '../reading';
import { isDeal, type Claim, type NewsEvent } from './event';
import { phaseOf } from './kinds';
import { mainClaim } from './main-claim';
import { readCupDraw, readResult } from './match/read-match';
import { parsePost, type ParsedPost } from './parse-post';
import { cuesIn, type ParsedSentence, type Passage } from './parser/passages';
import { anyOf } from './parser/tokens';
import { clubsIn, isParty, peopleIn } from './people';
import { CONDITION_WORDS, FEATURE_WORDS, SPEECH_WORDS } from './phrases/surroundings';
import { setOf } from './phrases/vocabulary';
import { readStory } from './read-story';

/** With a club in it, a longer opening is likely to be news of its own. */
const LONGEST_TEASER = { withClub: 12, without: 20 };
const NOT_IN_TEASERS = setOf('"|?|YEAR');
const COORDINATING = setOf('|,|-|:|;|!|and|but|while|plus|as');

/** Somebody's advice is the point of its post, whatever news it answers. */
const isAdvice = anyOf('should|urges|urged|backed|advises|advised|tips');

/** The clauses of a sentence that can be news in their own right. */
function statementsOf(sentence: ParsedSentence | undefined, isColumn: boolean): Passage[] {
  const passages = sentence?.passages ?? [];
  const isNews =
    sentence?.sentence.role === 'headline' &&
    !sentence.tokens.some(({ key }) => FEATURE_WORDS.has(key));
  return passages.filter(({ facts, background, link }, at) => {
    const unread = passages.slice(0, at).filter((earlier) => !earlier.facts && !earlier.background);
    // After a bare name, the clause's subject is only the end of a list.
    const isListed =
      passages[at - 1] === unread.at(-1) &&
      unread.at(-1)?.tokens.every((token) => token.type !== 'word' || /^(,|and)$/.test(token.key));
    const isIntroduced =
      isNews &&
      [':', '-', 'as', ';'].includes(link) &&
      unread.every(({ tokens }) => cuesIn(tokens).size === 0);
    const isFree = unread.length === 0 || isIntroduced || (isColumn && !isListed);
    return facts?.kind && !background && COORDINATING.has(link) && isFree;
  });
}

/** A first sentence stands for the post when the headline is news, and about the same person or club. */
function headlineAllows({ headline }: ParsedPost, claim: Claim): boolean {
  const tokens = headline?.tokens ?? [];
  if (!headline) return true;
  if (tokens.some((token) => FEATURE_WORDS.has(token.key) || isAdvice(token))) return false;
  const people = peopleIn(tokens).filter(
    ({ name }) => name === claim.person?.name || name !== claim.speaker?.name,
  );
  const namesClub = clubsIn(tokens).some((side) => isParty(side, claim));
  if (!claim.person) return namesClub && !tokens.some(({ key }) => SPEECH_WORDS.has(key));
  const isOfKind = people.filter(({ job }) => !job === !claim.person?.job);
  return (
    isOfKind.some(({ name }) => name === claim.person?.name) ||
    (people.length === 0 && (namesClub || (claim.kind === 'absence' && !!claim.speaker)))
  );
}

/** A reporter may open with a few words that state nothing: "X and Leeds, almost there!" */
function afterTeaser(post: ParsedPost): ParsedSentence | undefined {
  const { headline, lead, sentences } = post;
  if (headline || !lead || lead.passages.some(({ facts }) => facts?.kind)) return undefined;
  const { tokens } = lead;
  const short =
    tokens.length <= LONGEST_TEASER[clubsIn(tokens).length > 0 ? 'withClub' : 'without'];
  const says = tokens.some(
    ({ key }) => NOT_IN_TEASERS.has(key) || CONDITION_WORDS.has(key) || SPEECH_WORDS.has(key),
  );
  return short && !says && peopleIn(tokens).length <= 1
    ? sentences[sentences.indexOf(lead) + 1]
    : undefined;
}

/** "X leaves Leeds" and "Leeds expect another bid" say less than the move or the bid behind them. */
function outdoes(later: Claim, first: Claim): boolean {
  if (!isDeal(later) || !isDeal(first) || later.kind !== 'move') return false;
  if (first.kind === 'exit')
    return !!later.to && !later.mood && ['agreed', 'done'].includes(phaseOf(later.step));
  return first.mood === 'expected' && later.step === 'bidRejected';
}

interface Candidate {
  source: Passage;
  claim: NonNullable<ReturnType<typeof mainClaim>>;
}

/** One claim for each person, in order of prominence. */
function candidatesOf(parsed: ParsedPost): Candidate[] {
  const teased = afterTeaser(parsed);
  const [topic] = teased ? peopleIn(parsed.lead?.tokens ?? []) : [];
  const post = { ...parsed, label: { topic, ...parsed.label } };
  const { isColumn, headline, lead } = post;
  const top = (isColumn ? post.sentences : [headline, lead, teased]).flatMap((one) =>
    statementsOf(one, isColumn),
  );
  const opening = (passage: Passage): number => Number(!isColumn && passage.link !== '');
  const byPerson = new Map<string | undefined, Candidate>();
  for (const source of top.toSorted((a, b) => opening(a) - opening(b))) {
    const claim = mainClaim(post, source);
    if (!claim || (isColumn && !claim.person)) continue;
    const key = claim.person?.name ?? claim.club?.name;
    const first = byPerson.get(key);
    if (
      [...byPerson.values()].some((one) => one.claim.otherPeople?.some(({ name }) => name === key))
    )
      continue;
    const isOld = !!claim.past && !claim.perfect;
    const isTeased = source.sentence === teased?.sentence;
    if (
      isTeased &&
      ((isOld && claim.step === 'done') ||
        (topic && topic.name !== key && parsed.lead?.tokens[0]?.key !== 'not'))
    )
      continue;
    if (first ? !outdoes(claim, first.claim) : isOld && byPerson.size > 0) continue;
    const leads = byPerson.size === 0 && source.sentence.role === 'body' && !isColumn;
    if (!leads || headlineAllows(post, claim)) byPerson.set(key, { source, claim });
  }
  return [...byPerson.values()];
}

export interface Events {
  /** The main one first. Empty where the post's point is not an event, or is not certain. */
  stories: NewsEvent[];
  isColumn: boolean;
  /** The post states an event, and other words in it leave that in doubt. */
  isDoubted: boolean;
}

export function readEvents(reading: Reading, glossary: Glossary): Events {
  const post = parsePost(reading, glossary);
  const { isColumn } = post;
  const candidates = candidatesOf(post);
  const [first] = candidates;
  // "X sacked after Leeds draw" is about the sacking.
  const headed = first?.source.sentence.role === 'headline' && first.source.link === '';
  const match = isColumn ? null : (readCupDraw(post) ?? readResult(post));
  const winsCup = first?.claim.step === 'champions' && match?.main.round === 'final';
  if (match && (!headed || winsCup)) return { stories: [match], isColumn, isDoubted: false };
  const stories = candidates.map(({ claim, source }) => readStory(post, claim, source));
  // The model takes a whole post, so a story in doubt takes the others with it, except in a column.
  const kept = isColumn || stories[0] ? stories.flatMap((story) => story ?? []) : [];
  return {
    stories: kept.filter((story, at) => at === 0 || story.main.person),
    isColumn,
    isDoubted: stories[0] === null,
  };
}
