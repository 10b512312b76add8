import { differ, isDeal, sameSide, type Deal, type NewsEvent, type Side } from './event';
import { isDeparture, isHalted, isNegative, phaseOf, rankOf, type DealKind } from './kinds';
import type { Facts } from './parser/facts';
import type { Passage } from './parser/passages';
import { clubsIn, isParty } from './people';
import { isRecalled, settle } from './settle';
import { phaseReached } from './tags';
import { feesDisagree, withTerms } from './terms';

type Event = NewsEvent<Deal>;

/** A clause with no parties of its own belongs to the deal while no other club has been named. */
function continues(facts: Facts, main: Deal, earlierClubs: Side[]): boolean {
  const known = (side?: Side): boolean => !side || isParty(side, main);
  const strangers = new Set(
    [...earlierClubs, facts.partner].flatMap((side) => (known(side) ? [] : side?.name)),
  );
  // An agreed move has a selling club, so one more club is no change of subject.
  const isSeller =
    rankOf(phaseOf(main.step)) >= rankOf('agreed') && !main.from && strangers.size === 1;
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

/** Adds a clause about the same deal. Where the two differ on how sure it is, the less sure one stands. */
function withSameDeal(event: Event, clear: Deal, other: Facts, isLead: boolean): Event | null {
  const sameStep = other.step === clear.step;
  if (contradicts(clear, other, isLead) || (isLead && sameStep && feesDisagree(clear, other)))
    return null;
  const isSigning = other.step === 'done' && !isNegative(other);
  const outdone = clear.step === 'wonRace' && !other.mood && (isSigning || other.step === 'agreed');
  const onlyAgreed =
    isLead &&
    clear.step === 'done' &&
    other.step === 'agreed' &&
    !clear.official &&
    clear.kind === 'move';
  const official = sameStep || outdone ? (clear.official ?? other.official) : clear.official;
  const main = withTerms(
    {
      ...clear,
      ...((outdone || (onlyAgreed && !clear.mood)) && {
        step: other.step as Deal['step'],
        mood: other.mood,
      }),
      // What a club has announced is not put in doubt by its starting later.
      ...(sameStep &&
        !clear.perfect &&
        !(official && !isDeparture(clear.kind)) && {
          mood:
            isLead && clear.mood === 'set'
              ? (other.mood ?? clear.mood)
              : (clear.mood ?? other.mood),
        }),
      ...(sameStep && { perfect: clear.perfect ?? other.perfect }),
      official,
      hereWeGo: clear.hereWeGo ?? other.hereWeGo,
      hedged: official ? clear.hedged : (clear.hedged ?? (sameStep ? other.hedged : undefined)),
    },
    other,
  );
  const { kind, person, to, from } = main;
  const isHistory =
    isSigning ||
    phaseOf(main.step) === 'off' ||
    (isHalted(other) &&
      other.qualifier === 'first' &&
      !sameStep &&
      main.qualifier !== 'first' &&
      phaseOf(main.step) !== 'bid');
  // A club's refusal to sell needs its subject. Other steps are told without one.
  const step = (
    other.step === 'done' && other.lead
      ? other
      : { ...other, kind, person, to, from, lead: undefined }
  ) as Deal;
  return isHistory ? { ...event, main } : withStep({ ...event, main }, step);
}

function withFragment(event: Event, facts: Facts, earlierClubs: Side[]): Event | null | undefined {
  const { main } = event;
  const { step, mood, partner, qualifier } = facts;
  if (continues(facts, main, earlierClubs)) {
    const seller = step === 'agreed' && differ(partner, main.to) ? partner : facts.from;
    // "He will sign a four-year deal" has a tense of its own, which is not the deal's.
    return withSameDeal(
      event,
      { ...main, from: main.from ?? seller },
      step ? facts : { ...facts, mood: isNegative(facts) ? mood : undefined },
      false,
    );
  }
  // "No talks with Hull", where Hull is neither side of the move, rules out another suitor.
  const outsider =
    main.kind === 'move' &&
    step === 'talks' &&
    mood === 'not' &&
    differ(partner, main.from) &&
    differ(partner, main.to);
  const denial = {
    kind: main.kind,
    person: main.person,
    step,
    mood,
    qualifier,
    lead: 'buyer',
    club: partner,
    to: partner,
  };
  return outsider ? withStep(event, denial as Deal) : undefined;
}

/** The event with one more clause; undefined where the clause adds nothing, and null where it contradicts it. */
export function growDeal(
  event: Event,
  passage: Passage,
  earlier: Passage[],
  isLead: boolean,
): Event | null | undefined {
  const { main } = event;
  const { facts } = passage;
  if (!facts || (facts.speaker && facts.asserted)) return undefined;
  if (!facts.kind)
    return withFragment(event, facts, clubsIn(earlier.flatMap(({ tokens }) => tokens)));
  const isOld = (facts.past && !facts.perfect) || passage.background;
  if (isRecalled(facts) && facts.kind !== main.kind) return undefined;

  // During a move, an agreement with the player is not the one between the clubs.
  const withPlayer =
    main.kind === 'move' &&
    facts.kind === 'unclearDeal' &&
    facts.step === 'agreed' &&
    (facts.direct ?? facts.lead === 'person');
  if (withPlayer && main.lead === 'seller' && !main.to) return undefined;
  const claim = settle({ ...facts, step: withPlayer ? 'personalTerms' : facts.step }, main.person);
  if (!claim || !isDeal(claim)) return undefined;
  const anotherDeal = differ(claim.to, main.to) || differ(claim.from, main.from);
  const clear = anotherDeal ? null : clarify(main, claim);
  if (clear)
    return isOld && claim.step !== main.step && phaseOf(claim.step) !== 'agreed'
      ? undefined
      : withSameDeal(event, clear, claim, isLead);

  const isSettled = (deal: Deal): boolean =>
    ['agreed', 'done'].includes(phaseOf(deal.step)) &&
    !isNegative(deal) &&
    (!deal.mood || deal.mood === 'set');
  const goesElsewhere =
    claim.kind === 'stay' || claim.kind === 'contract' || differ(claim.to, main.to);
  if (!isOld && main.kind === 'move' && isSettled(main) && isSettled(claim) && goesElsewhere)
    return null;
  const isSuitor =
    claim.lead === 'buyer' && phaseOf(claim.step) === 'interest' && !isNegative(claim) && claim.to;
  if (isSuitor)
    return {
      ...event,
      adjuncts: [
        ...event.adjuncts,
        { adjunct: 'suitors', rivals: [isSuitor, ...(claim.otherClubs ?? [])] },
      ],
    };
  // "The teenager" in another club's deal may be another player.
  return isOld || (anotherDeal && !facts.person?.name) ? undefined : withStep(event, claim);
}
