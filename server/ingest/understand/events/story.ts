import type { Claim, Facts, NewsEvent } from './event';
import { isNegative, type Kind } from './kinds';
import { merge } from './merge';
import type { Clause, ParsedSentence } from './parser/clauses';
import type { Token } from './parser/tokens';
import { canBe } from './people';
import { DEPARTURES, differ, isRecalled, sameSide, settle } from './settle';

/** A clause, with every token of the post that comes before it. */
export interface Placed {
  clause: Clause;
  parsed: ParsedSentence;
  before: Token[];
  /** It opens the headline or the sentence after it. */
  atTop: boolean;
}

export function placeClauses(sentences: ParsedSentence[]): Placed[] {
  return sentences.flatMap((parsed, index) => {
    const earlier = sentences.slice(0, index).flatMap(({ tokens }) => tokens);
    return parsed.clauses.map((clause) => ({
      clause,
      parsed,
      atTop: index <= 1 && clause === parsed.clauses[0],
      before: [...earlier, ...parsed.tokens.slice(0, clause.start)],
    }));
  });
}

const partiesOf = (claim: Claim): Facts['club'][] => [
  claim.club,
  claim.to,
  claim.from,
  claim.partner,
  claim.opponent,
  claim.person?.club,
  claim.person?.formerClub,
];

/** A clause that names nobody goes on about the last player named. */
export function isAbout({ clause: { facts }, before, atTop }: Placed, main: Claim): boolean {
  const { person } = main;
  if (!person) return facts.kind === main.kind;
  if (facts.otherPeople ?? main.otherPeople) return facts.person?.name === person.name;
  if (facts.person?.name) return facts.person.name === person.name;
  if (main.gossip || (facts.person && !canBe(facts.person, person))) return false;
  // Further down, "Leeds also want Hull youngster" brings in somebody new.
  const described = facts.person?.club ?? facts.person?.countryKo;
  const isObject = facts.kind !== undefined && facts.lead !== 'person';
  if (described && isObject && !atTop && !sameSide(facts.person?.club, person.club)) return false;
  const last = before.findLast(
    (token) => token.type === 'PERSON' && (!token.value.jobKo || person.jobKo),
  );
  return last?.type !== 'PERSON' || last.value.name === person.name;
}

/** A clause with no parties of its own belongs to the deal while no other club has been named. */
function continues({ clause: { facts }, before }: Placed, main: Claim): boolean {
  const known = (side: Facts['club']): boolean =>
    !side || partiesOf(main).some((party) => sameSide(party, side));
  const clubs = before.flatMap((token) => (token.type === 'CLUB' ? token.value : []));
  const strangers = new Set(
    [...clubs, facts.partner].flatMap((side) => (known(side) ? [] : side?.name)),
  );
  // An agreed move has a selling club, so one more club is no change of subject.
  const sellerAtMost =
    (main.step === 'agreed' || main.step === 'done') &&
    !main.mood &&
    !main.from &&
    strangers.size === 1;
  const onTopic =
    (known(clubs.at(-1)) && known(facts.partner)) || (sellerAtMost && !isNegative(facts));
  return onTopic && known(facts.club) && known(facts.to) && !differ(facts.from, main.from);
}

/** What a vaguer kind may turn out to be, later in the post. */
const CLARIFIED_BY: Partial<Record<Kind, Kind[]>> = {
  unclearDeal: ['move', 'contract', 'appointment'],
  move: ['move', 'appointment'],
  appointment: ['appointment'],
  exit: ['exit', 'sacking', 'resignation'],
  sacking: ['sacking'],
  resignation: ['resignation', 'exit'],
};

function clarify(main: Claim, other: Claim): Claim {
  if (!CLARIFIED_BY[main.kind]?.includes(other.kind)) return main;
  if (DEPARTURES.has(main.kind)) {
    const { kind, lead } = other.kind === 'exit' ? main : other;
    const from = main.from ?? other.from;
    return { ...main, kind, lead: kind === 'sacking' && from ? 'seller' : lead, from };
  }
  if (other.kind === 'contract') return { ...main, kind: 'contract' };
  const open = main.lead === 'party' || main.kind === 'unclearDeal';
  const to = main.to ?? other.to;
  if (!open) return { ...main, kind: other.kind, to, from: main.from ?? other.from };
  if (!to || ![main.club, main.partner].some((side) => sameSide(side, to))) return main;
  const from = [main.club, main.partner, other.from].find((side) => differ(side, to));
  return {
    ...main,
    kind: other.kind,
    lead: main.lead === 'person' ? 'person' : 'buyer',
    club: to,
    to,
    from,
  };
}

function addStep(event: NewsEvent, claim: Claim): NewsEvent {
  const told = [event.main, ...event.further].some(
    ({ kind, step, to }) => kind === claim.kind && step === claim.step && !differ(to, claim.to),
  );
  return told || !claim.step ? event : { ...event, further: [...event.further, claim] };
}

/** "No talks with Hull", where Hull is neither side of the move, rules out another suitor. */
function addOutsider(event: NewsEvent, { step, mood, partner, qualifierKo }: Facts): NewsEvent {
  const { kind, person, from, to } = event.main;
  const ruledOut =
    kind === 'move' &&
    step === 'talks' &&
    mood === 'not' &&
    differ(partner, from) &&
    differ(partner, to);
  const denial: Claim = {
    kind,
    step,
    mood,
    qualifierKo,
    person,
    lead: 'buyer',
    club: partner,
    to: partner,
  };
  return ruledOut ? addStep(event, denial) : event;
}

/** Adds a clause to the event. Null means that the post contradicts its own main point. */
function addClause(event: NewsEvent, placed: Placed): NewsEvent | null {
  const { main } = event;
  const { facts } = placed.clause;
  if (isRecalled(facts) && facts.kind !== main.kind) return event;
  if (facts.speaker && facts.asserted && main.kind !== 'injury') return event;
  if (!facts.kind) {
    if (!continues(placed, main)) return addOutsider(event, facts);
    if (
      facts.step === 'collapsed' &&
      !facts.partner &&
      main.step !== 'collapsed' &&
      !isNegative(main)
    )
      return null;
    const { kind, person, to, from } = main;
    const seller =
      facts.step === 'agreed' && differ(facts.partner, to) ? facts.partner : facts.from;
    const merged = { ...event, main: merge({ ...main, from: from ?? seller }, facts) };
    return addStep(merged, { ...facts, kind, person, to, from, lead: undefined });
  }

  // During a move, an agreement with the player is not the one between the clubs.
  const withPlayer =
    main.kind === 'move' &&
    facts.kind === 'unclearDeal' &&
    facts.step === 'agreed' &&
    (facts.direct ?? facts.lead === 'person');
  // Told with no subject, it would hide which club he has agreed with.
  if (withPlayer && main.lead === 'seller' && !main.to) return event;
  const step = withPlayer ? 'personalTerms' : facts.step;
  const claim = settle({ ...facts, step, kind: facts.kind, person: main.person });
  if (!claim) return event;
  const anotherDeal = differ(claim.to, main.to) || differ(claim.from, main.from);
  // "The teenager" in another club's deal may be another player.
  if (anotherDeal) return facts.person?.name ? addStep(event, claim) : event;
  const clear = clarify(main, claim);
  const sameEvent = clear.kind === claim.kind || claim.kind === 'unclearDeal';
  if (!sameEvent) return addStep(event, claim);

  // Winning the race says less than the signing or the agreement that follows it.
  if (
    main.step === 'wonRace' &&
    !claim.mood &&
    (claim.step === 'done' || claim.step === 'agreed')
  ) {
    return addClause({ ...event, main: { ...main, step: claim.step, mood: undefined } }, placed);
  }
  const sameStep = claim.step === main.step;
  if (sameStep && isNegative(claim) !== isNegative(main)) return null;
  const agreed = sameStep && {
    // A headline says "signs" of what its first sentence says is still to come.
    mood: main.mood ?? claim.mood,
    official: main.official ?? claim.official,
  };
  const marks = { hereWeGo: main.hereWeGo ?? claim.hereWeGo, hedged: main.hedged ?? claim.hedged };
  const merged = merge({ ...clear, ...agreed, ...marks }, claim);
  return addStep({ ...event, main: merged }, { ...claim, kind: clear.kind, lead: undefined });
}

/** Reads the rest of the post into the event of its main clause. */
export function growStory(main: Claim, source: ParsedSentence, rest: Placed[]): NewsEvent | null {
  let event: NewsEvent = { main, further: [], sentences: [source.sentence] };
  for (const placed of rest) {
    const { facts } = placed.clause;
    const marked = facts.hereWeGo && !facts.kind && continues(placed, event.main);
    if (!isAbout(placed, event.main)) continue;
    const takenBack = placed.parsed.contested && placed.clause === placed.parsed.clauses.at(-1);
    if (takenBack && placed.parsed !== source && !isNegative(facts)) continue;
    const grown = addClause(event, placed);
    if (!grown) return null;
    if (marked) grown.main = { ...grown.main, hereWeGo: true };
    const used = grown === event ? [] : [placed.parsed.sentence];
    event = { ...grown, sentences: [...new Set([...grown.sentences, ...used])] };
  }
  return event;
}
