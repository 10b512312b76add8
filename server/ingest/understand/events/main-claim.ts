import type { Claim, Facts, Figure, Side } from './event';
import type { ParsedPost } from './parse-post';
import type { ParsedSentence } from './parser/clauses';
import { anyOf } from './parser/tokens';
import { canBe, describe, peopleIn, personOf } from './people';
import { UNSAID } from './phrases/sides';
import { isReversible } from './safeguards';
import { differ, isRecalled, sameSide, settle } from './settle';
import { isAbout, placeClauses } from './story';

const isReplacement = anyOf('replacement|successor|cover');

/** "X injury: Leeds want striker" wants any striker but X. */
function seeksAnybody(source: ParsedSentence, facts: Facts): boolean {
  if (facts.person === UNSAID) return false;
  if (source.tokens.some(isReplacement) && peopleIn(source.tokens).length === 1) return true;
  const { club, formerClub, countryKo, age } = facts.person ?? {};
  const clues = [club, formerClub, countryKo, age, facts.from, facts.partner, facts.otherClubs];
  const done = facts.step === 'done' && !facts.mood;
  return facts.kind === 'move' && facts.lead !== 'person' && !done && !clues.some(Boolean);
}

/** Whom "the Ajax midfielder" in the main clause can mean. */
function topicOf(post: ParsedPost, source: ParsedSentence, facts: Facts): Figure | undefined {
  const { topic, gossip } = post.label;
  const led = post.lead?.clauses[0]?.facts;
  if (source === post.headline && led?.person?.name && !gossip) {
    if (topic && topic.name !== led.person.name) return undefined;
    if (topic ?? led.kind === facts.kind) return led.person;
  }
  if (facts.speaker && !facts.person?.positionKo && facts.kind !== 'injury') return facts.speaker;
  return seeksAnybody(source, facts) ? undefined : topic;
}

/** A manager or a director may say what their own club is doing about a player. */
function speaksForClub({ speaker, club, from, to, person }: Facts): boolean {
  const ownId = speaker?.jobKo && (speaker.club?.entry?.id ?? speaker.listedClubId);
  const ids = [club, from, to, person?.club].map((side) => side?.entry?.id);
  return !!ownId && !!person && !person.jobKo && ids.includes(ownId);
}

/** An opinion is not an event. People speak for themselves, and managers for their injured. */
function isHearsay(facts: Facts, topic?: Figure): boolean {
  const { speaker, asserted, person, kind } = facts;
  if (speaksForClub(facts)) return false;
  if (speaker)
    return (
      !!asserted &&
      speaker.name !== person?.name &&
      !(speaker.jobKo && (kind === 'injury' || kind === 'notice'))
    );
  // "A Pundit: Leeds will sign X" is the pundit talking.
  return !!topic && !!person && topic.name !== person.name && kind !== 'result';
}

/** In "Leeds: X named head coach" the label's club is the one meant, if no other is named. */
function withLabelClub(facts: Facts, { label: { topicClub }, sentences }: ParsedPost): Facts {
  const { kind, lead, step, role, club, to, from } = facts;
  const expected = (side: Side): boolean => sameSide(side, topicClub) || sameSide(side, from);
  // A club in the background of an appointment is the one that he comes from.
  const read = kind === 'appointment' ? sentences[0]?.clauses[0]?.end : undefined;
  const alone = sentences[0]?.tokens
    .slice(0, read)
    .every((token) => token.type !== 'CLUB' || expected(token.value));
  if (!alone || club || role?.club) return facts;
  const signs = kind === 'move' && lead === 'person' && step === 'done' && differ(from, topicClub);
  if (kind === 'appointment' || signs) return { ...facts, to: to ?? topicClub };
  const isOwn = !!topicClub?.entry && topicClub.entry.id === facts.person?.listedClubId;
  if (kind === 'contract' && isOwn) return { ...facts, club: topicClub };
  const leavesJob = kind === 'resignation' || kind === 'sacking' || (kind === 'exit' && role);
  return leavesJob ? { ...facts, from: from ?? topicClub } : facts;
}

/** A club announces its own business: "Leeds confirm X has joined Hull" is a Leeds player leaving. */
function withAnnouncer(claim: Claim, { postingClub }: ParsedPost): Claim {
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

/** The label's club acts where the clause names none, unless another club's manager does. */
function impliedClub({ backer }: Facts, topicClub?: Side): Side | undefined {
  if (!backer) return topicClub;
  return backer.club ?? (backer.listedClubId === topicClub?.entry?.id ? topicClub : undefined);
}

/** The clause that opens `source` as the post's main point, with whatever the post says of its person. */
export function mainClaim(post: ParsedPost, source: ParsedSentence): Claim | null {
  const { topic, topicClub, competition: _competition, ...marks } = post.label;
  const facts = source.clauses[0]?.facts;
  if (!facts?.kind) return null;
  const person = personOf(facts, topicOf(post, source, facts));
  if (facts.person && !person) return null;
  const announcer = facts.announcer ?? post.postingClub;
  const clubLeads = facts.lead !== undefined && facts.lead !== 'person';
  const claim: Claim = {
    ...marks,
    ...withLabelClub(facts, post),
    kind: facts.kind,
    person,
    announcer,
    club: facts.club ?? (clubLeads ? (announcer ?? impliedClub(facts, topicClub)) : undefined),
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
