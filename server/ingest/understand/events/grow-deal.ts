import { differ, isDeal, sameSide, type Deal, type NewsEvent, type Side } from './event';
import {
  isDeparture,
  isHalted,
  isNegative,
  phaseOf,
  rankOf,
  reaches,
  type DealKind,
} from './kinds';
import type { Facts } from './parser/facts';
import type { Passage } from './parser/passages';
import { clubsIn, isParty } from './people';
import { isRecalled, settle } from './settle';
import { phaseReached } from './tags';
import { feesDisagree, take, withTerms, type Grown } from './terms';

type Event = NewsEvent<Deal>;

/** A clause with no parties of its own belongs to the deal while no other club has been named. */
function continues(facts: Facts, main: Deal, earlierClubs: Side[]): boolean {
  const known = (side?: Side): boolean => !side || isParty(side, main);
  const strangers = new Set(
    [...earlierClubs, facts.partner].flatMap((side) => (known(side) ? [] : side?.name)),
  );
  // An agreed move has a selling club, so one more club is no change of subject.
  const isSeller = reaches(main.step, 'agreed') && !main.from && strangers.size === 1;
  const onTopic =
    (known(earlierClubs.at(-1)) && known(facts.partner)) || (isSeller && !isNegative(facts));
  return onTopic && known(facts.club) && known(facts.to) && !differ(facts.from, main.from);
}

/** What a vaguer kind may turn out to be, later in the post. */
const CLARIFIED_BY: Partial<Record<DealKind, DealKind[]>> = {
  unclearDeal: ['move', 'contract', 'appointment'],
  move: ['move', 'appointment'],
  appointment: ['appointment'],
  exit: ['exit', 'sacking', 'resignation'],
  sacking: ['sacking', 'exit'],
  resignation: ['resignation', 'exit'],
};

function clarify(main: Deal, other: Deal): Deal | null {
  const restates =
    other.kind === 'unclearDeal' ||
    (main.kind === 'contract' && other.kind === 'stay' && !isNegative(other));
  if (!CLARIFIED_BY[main.kind]?.includes(other.kind))
    return main.kind === other.kind || restates ? main : null;
  const [to, from] = [main.to ?? other.to, main.from ?? other.from];
  if (isDeparture(main.kind)) {
    const { kind, lead } = other.kind === 'exit' ? main : other;
    return { ...main, kind, lead: kind === 'sacking' && from ? 'seller' : lead, from };
  }
  const { kind } = other;
  if (kind === 'contract') return { ...main, kind };
  if (main.lead !== 'party' && main.kind !== 'unclearDeal') return { ...main, kind, to, from };
  const sides = [main.club, main.partner];
  if (!sides.some((side) => sameSide(side, to))) return main;
  const lead = main.lead === 'person' ? 'person' : 'buyer';
  return {
    ...main,
    kind,
    lead,
    club: to,
    to,
    from: [...sides, other.from].find((side) => differ(side, to)),
  };
}

/** Whether another clause about the same deal takes the main one back. */
function contradicts(main: Deal, other: Facts, isLead: boolean): boolean {
  if (other.step === main.step && isNegative(other) !== isNegative(main)) return true;
  if (!other.step || isHalted(main)) return false;
  const [reached, told] = [rankOf(phaseReached(main)), rankOf(phaseOf(other.step))];
  const isFirm = reached >= rankOf('bidAccepted') && main.step !== 'personalTerms';
  if (other.mood === 'denied' || (phaseOf(other.step) === 'off' && !isNegative(other))) return true;
  if (isNegative(other)) return isFirm && told <= reached && told > 0;
  if (other.step === 'stalled' || other.step === 'inDoubt') return reached >= rankOf('bid');
  if (isHalted(other)) return isFirm && other.qualifier !== 'first';
  // A headline's "sign" over a first sentence that has only talks.
  const stalls = told < rankOf('bidAccepted') && told > 0 && other.step !== 'wonRace';
  return isLead && isFirm && !main.mood && !main.official && stalls;
}

function withStep(event: Event, claim: Deal): Event {
  const told = [event.main, ...event.further].some(
    ({ kind, step, to }) => kind === claim.kind && step === claim.step && !differ(to, claim.to),
  );
  return told || !claim.step ? event : { ...event, further: [...event.further, claim] };
}

/** Where two clauses tell one step, the less sure one stands. What is done or announced is not put in doubt. */
function withCertainty(main: Deal, other: Facts, isLead: boolean): Deal {
  const official = main.official ?? other.official;
  // "Set to agree" and "has verbally agreed" are two steps, and the verbal one is as its own clause has it.
  const qualified = [main, other].find(({ agreement }) => agreement && main.step === 'agreed');
  const isFixed = main.perfect ?? (official && !isDeparture(main.kind));
  // "With X joining" does not say when.
  const told =
    other.ongoing && other.step === 'done' && other.mood === 'set' ? undefined : other.mood;
  const lessSure = isLead && main.mood === 'set' ? (told ?? 'set') : (main.mood ?? told);
  const hedged = official ? main.hedged : (main.hedged ?? other.hedged);
  return {
    ...main,
    official,
    hedged,
    mood: qualified ? qualified.mood : isFixed ? main.mood : lessSure,
    perfect: main.perfect ?? other.perfect,
  };
}

/** "Win the race" says less than the signing behind it, and a headline's "sign" more than its lead's "agree". */
function corrects(main: Deal, { step, mood }: Facts, isLead: boolean): boolean {
  if (main.step === 'wonRace') return !mood && (step === 'done' || step === 'agreed');
  const isFlatSigning =
    main.kind === 'move' && main.step === 'done' && !main.mood && !main.official;
  return isLead && isFlatSigning && (step === 'agreed' || step === 'bidAccepted');
}

function withSameDeal(event: Event, deal: Deal, other: Facts, isLead: boolean): Event | null {
  const clash = isLead && other.step === deal.step && feesDisagree(deal, other);
  if (clash || contradicts(deal, other, isLead)) return null;
  const stepped = corrects(deal, other, isLead) ? take(deal, other, ['step', 'mood']) : deal;
  const held = other.step === stepped.step ? withCertainty(stepped, other, isLead) : stepped;
  const main = withTerms({ ...held, hereWeGo: held.hereWeGo ?? other.hereWeGo }, other);
  const isEarlierBid =
    other.qualifier === 'first' &&
    isHalted(other) &&
    main.qualifier !== 'first' &&
    main.step !== 'bid';
  const isHistory = isEarlierBid || phaseOf(main.step) === 'off';
  if (isHistory || (other.step === 'done' && !isNegative(other))) return { ...event, main };
  // A club's refusal to sell needs its subject. Other steps are told without one.
  const { kind, person, to, from } = main;
  const step =
    other.step === 'done' && other.lead
      ? other
      : { ...other, kind, person, to, from, lead: undefined };
  return withStep({ ...event, main }, step as Deal);
}

function withFragment(event: Event, facts: Facts, earlierClubs: Side[]): Grown<Deal> {
  const { main } = event;
  const { step, mood, partner: club } = facts;
  if (continues(facts, main, earlierClubs)) {
    const seller = step === 'agreed' && differ(club, main.to) ? club : facts.from;
    return withSameDeal(event, { ...main, from: main.from ?? seller }, facts, false);
  }
  // "No talks with Hull", where Hull is neither side of the move, rules out another suitor.
  const isOutsider =
    step === 'talks' && mood === 'not' && differ(club, main.from) && differ(club, main.to);
  const denial = {
    ...facts,
    kind: 'move',
    person: main.person,
    lead: 'buyer',
    club,
    to: club,
    partner: undefined,
  };
  return isOutsider && main.kind === 'move' ? withStep(event, denial as Deal) : undefined;
}

const isSettled = ({ step, mood }: Deal): boolean =>
  (step === 'agreed' || step === 'done') && (!mood || mood === 'set');

/** Adds a clause about another club's deal for him, or about another matter of his. */
function withOtherDeal(event: Event, claim: Deal, isOld: boolean): Grown<Deal> {
  const { main, adjuncts } = event;
  const { kind, step, to, otherClubs = [] } = claim;
  const rivals = [to ?? [], otherClubs].flat().filter((side) => !isParty(side, main));
  const goesElsewhere = kind === 'stay' || kind === 'contract' || differ(to, main.to);
  if (!isOld && main.kind === 'move' && isSettled(main) && isSettled(claim) && goesElsewhere)
    return null;
  // "They will let him leave on loan" may be this very move, so its cue stays to be accounted for.
  if (kind === 'exit' && claim.basis === 'loan' && main.basis !== 'loan') return undefined;
  if (to && claim.lead === 'buyer' && phaseOf(step) === 'interest' && !isNegative(claim))
    return { ...event, adjuncts: [...adjuncts, { adjunct: 'suitors', rivals }] };
  const isCause =
    !claim.past && kind === 'exit' && (step === 'requested' || claim.mood === 'wanting');
  return isOld && !isCause ? undefined : withStep(event, claim);
}

export function growDeal(
  event: Event,
  passage: Passage,
  earlier: Passage[],
  isLead: boolean,
): Grown<Deal> {
  const { main } = event;
  const { facts, background } = passage;
  if (!facts || (facts.speaker && facts.asserted) || (background && isHalted(facts)))
    return undefined;
  // With no buyer named, "agreement reached" would not say with whom.
  const hasNoBuyer = !main.to && (main.lead === 'seller' || isDeparture(main.kind));
  if (
    hasNoBuyer &&
    facts.step &&
    !isHalted(facts) &&
    (facts.kind ?? 'unclearDeal') === 'unclearDeal'
  )
    return undefined;
  if (!facts.kind)
    return withFragment(event, facts, clubsIn(earlier.flatMap(({ tokens }) => tokens)));
  if (isRecalled(facts) && facts.kind !== main.kind) return undefined;

  // During a move, an agreement with the player is not the one between the clubs.
  const isWithPlayer = facts.kind === 'unclearDeal' && (facts.direct ?? facts.lead === 'person');
  const isPersonal = main.kind === 'move' && isWithPlayer && facts.step === 'agreed';
  const claim = settle(isPersonal ? { ...facts, step: 'personalTerms' } : facts, main.person);
  if (!claim || !isDeal(claim)) return undefined;

  const isOld = background || (!!facts.past && !facts.perfect);
  const isAnother = differ(claim.to, main.to) || differ(claim.from, main.from);
  const deal = isAnother ? null : clarify(main, claim);
  if (!deal) {
    // "The teenager" in another club's deal may be another player.
    const isUnsure = isAnother && !facts.person?.name && phaseOf(claim.step) !== 'interest';
    return isUnsure ? undefined : withOtherDeal(event, claim, isOld);
  }
  const isOverTaken = isOld && claim.step !== main.step && claim.step !== 'agreed';
  return isOverTaken ? undefined : withSameDeal(event, deal, claim, isLead);
}
