import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Reading } from '../reading';
import type { Claim, Facts, Figure, NewsEvent, Side } from './event';
import { parseSentence, type ParsedSentence } from './parser/clauses';
import { anyOf } from './parser/tokens';
import { canBe, describe, peopleIn, personOf } from './people';
import {
  FEATURE_WORDS,
  NOT_IN_TEASERS,
  SPEECH_WORDS,
  UNSETTLING_WORDS,
} from './phrases/surroundings';
import { isReversible, safeguard } from './safeguards';
import { differ, isRecalled, sameSide, settle } from './settle';
import { growStory, isAbout, placeClauses } from './story';

/** News is at the top of a post. Nothing further down is read. */
const MOST_SENTENCES = 10;
const LONGEST_TEASER = 12;
/** A paper review leads with its headline's story, and its body holds the others. */
const isPaperTalk = anyOf('talk|papers');
const isReplacement = anyOf('replacement|successor|cover');

interface Post {
  sentences: ParsedSentence[];
  headline: ParsedSentence | undefined;
  /** The first sentence of the body that is more than a label. */
  lead: ParsedSentence | undefined;
  /** What the labels before the news say. */
  label: Facts;
  postingClub: Side | undefined;
}

function parsePost({ sentences: all, postingClub }: Reading, glossary: Glossary): Post {
  const sentences = all
    .slice(0, MOST_SENTENCES)
    .map((sentence) => parseSentence(sentence, glossary));
  const headline = sentences.find(({ sentence }) => sentence.role === 'headline');
  const lead = sentences.find((parsed) => parsed !== headline && !parsed.onlyLabel);
  const top = sentences.slice(0, lead ? sentences.indexOf(lead) + 1 : undefined);
  return {
    sentences,
    headline,
    lead,
    label: Object.assign({}, ...top.map(({ label }) => label).reverse()),
    postingClub: postingClub ? { name: postingClub.name, entry: postingClub } : undefined,
  };
}

/** Whom "the Ajax midfielder" in the main clause can mean. */
function topicOf(
  { label, lead, headline }: Post,
  source: ParsedSentence,
  facts: Facts,
): Figure | undefined {
  const led = lead?.clauses[0]?.facts;
  if (source === headline && led?.person?.name && !label.gossip) {
    const agrees = !label.topic || label.topic.name === led.person.name;
    if (agrees && (label.topic ?? led.kind === facts.kind)) return led.person;
    if (!agrees) return undefined;
  }
  if (facts.speaker && !facts.person?.positionKo && facts.kind !== 'injury') return facts.speaker;
  // "X injury: Leeds want striker" wants any striker but X.
  const { club, formerClub, countryKo, age } = facts.person ?? {};
  const identified = [
    club,
    formerClub,
    countryKo,
    age,
    facts.from,
    facts.partner,
    facts.otherClubs,
  ].some(Boolean);
  const replaces = source.tokens.some(isReplacement) && peopleIn(source.tokens).length === 1;
  const isDone = facts.step === 'done' && !facts.mood;
  return replaces || (facts.kind === 'move' && facts.lead !== 'person' && !identified && !isDone)
    ? undefined
    : label.topic;
}

/** An opinion is not an event. People speak for themselves, and managers for their injured. */
function isHearsay({ speaker, asserted, person, kind }: Facts, topic?: Figure): boolean {
  if (speaker)
    return !!asserted && speaker.name !== person?.name && !(speaker.jobKo && kind === 'injury');
  // "A Pundit: Leeds will sign X" is the pundit talking.
  return !!topic && !!person && topic.name !== person.name && kind !== 'result';
}

/** In "Leeds: X named head coach" the label's club is the employer, if no other is named. */
const onlyClub = ({ sentences, label }: Post, { from }: Facts): boolean =>
  sentences[0]?.tokens.every(
    (token) =>
      token.type !== 'CLUB' || [label.topicClub, from].some((side) => sameSide(side, token.value)),
  ) === true;

function mainClaim(post: Post, source: ParsedSentence): Claim | null {
  const facts = source.clauses[0]?.facts;
  if (!facts?.kind) return null;
  const { topic, topicClub, competition, ...marks } = post.label;
  const person = personOf(facts, topicOf(post, source, facts));
  if (facts.person && !person) return null;
  const announcer = facts.announcer ?? post.postingClub;
  const employer =
    !facts.role?.club && !facts.club && onlyClub(post, facts) ? topicClub : undefined;
  const arrives =
    facts.kind === 'appointment' ||
    (facts.kind === 'move' &&
      facts.lead === 'person' &&
      facts.step === 'done' &&
      differ(facts.from, topicClub));
  const leavesJob =
    facts.kind === 'resignation' ||
    facts.kind === 'sacking' ||
    (facts.kind === 'exit' && facts.role);
  const clubLeads = facts.lead !== undefined && facts.lead !== 'person';
  const claim: Claim = {
    ...marks,
    ...(facts.kind === 'result' && { competition }),
    ...facts,
    kind: facts.kind,
    person,
    announcer,
    to: facts.to ?? (arrives ? employer : undefined),
    from: facts.from ?? (leavesJob ? employer : undefined),
    club: facts.club ?? (clubLeads ? (announcer ?? topicClub) : undefined),
  };
  if (isRecalled(claim)) return null;
  if (isHearsay(claim, source.label.topic && topic)) return null;
  if (source.contested && isReversible(claim)) return null;
  if (!person) return settle(claim);

  const roles = placeClauses(post.sentences)
    .filter((placed) => isAbout(placed, claim))
    .flatMap(({ clause }) => clause.facts.person ?? [])
    .filter((role) => canBe(role, person));
  return settle(withAnnouncer({ ...claim, person: describe(person, post.sentences, roles) }, post));
}

/** A club announces its own business: "Leeds confirm X has joined Hull" is a Leeds player leaving. */
function withAnnouncer(claim: Claim, { postingClub }: Post): Claim {
  const { announcer, kind, lead, to } = claim;
  if (!announcer) return claim;
  const official = postingClub ? true : claim.official;
  if (kind === 'move' || kind === 'appointment') {
    if (lead !== 'person') return { ...claim, official };
    const target = to ?? claim.role?.club;
    if (differ(target, announcer)) return { ...claim, official, from: claim.from ?? announcer };
    return { ...claim, official, to: sameSide(announcer, claim.from) ? to : announcer };
  }
  return { ...claim, official, club: claim.club ?? announcer };
}

/** A first sentence stands for the post only when the headline is plain news of the same thing. */
function headlineAllows(headline: ParsedSentence | undefined, claim: Claim): boolean {
  if (!headline || (headline.label.gossip && !headline.tokens.some(isPaperTalk))) return true;
  const { tokens } = headline;
  if (tokens.some(({ key }) => FEATURE_WORDS.has(key))) return false;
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

function eventFrom(post: Post, source: ParsedSentence | undefined): NewsEvent | null {
  const main = source && mainClaim(post, source);
  if (!main || (source !== post.headline && !headlineAllows(post.headline, main))) return null;
  if (!main.person && source.tokens.some(({ key }) => SPEECH_WORDS.has(key))) return null;
  const rest = placeClauses(post.sentences).filter(({ clause }) => clause !== source.clauses[0]);
  const event = growStory(main, source, rest);
  return event && safeguard(event, post.sentences);
}

/** A reporter may open with a few words that state nothing: "X and Leeds, almost there!" */
function eventAfterTeaser(post: Post): NewsEvent | null {
  const { headline, lead, sentences } = post;
  if (headline || !lead || lead.clauses[0]?.facts.kind || lead.tokens.length > LONGEST_TEASER)
    return null;
  if (lead.tokens.some(({ key }) => NOT_IN_TEASERS.has(key) || UNSETTLING_WORDS.has(key)))
    return null;
  const [teased, ...others] = peopleIn(lead.tokens);
  if (others.length > 0) return null;
  const next = sentences[sentences.indexOf(lead) + 1];
  // "Not only X's exit." announces other news.
  if (lead.tokens[0]?.key === 'not' && lead.tokens[1]?.key === 'only') return eventFrom(post, next);
  const event = eventFrom({ ...post, label: { topic: teased, ...post.label } }, next);
  return event && (!teased || teased.name === event.main.person?.name) ? event : null;
}

/** The post's main point, or null where that is not an event or is not certain. */
export function readEvent(reading: Reading, glossary: Glossary): NewsEvent | null {
  const post = parsePost(reading, glossary);
  return eventFrom(post, post.headline) ?? eventFrom(post, post.lead) ?? eventAfterTeaser(post);
}
