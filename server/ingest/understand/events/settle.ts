import { differ, sameSide, type Absence, type Deal, type Figure, type Notice } from './event';
import { isDeparture, MONTHS, phaseOf } from './kinds';
import type { Facts } from './parser/facts';
import { setOf } from './phrases/vocabulary';

/** "X left Leeds" may be months old, where "X has left Leeds" is news. */
export const isRecalled = ({ past, perfect, kind, step, lead, day, timing }: Facts): boolean =>
  !!past &&
  !perfect &&
  !day &&
  (!!timing || (kind === 'absence' ? step === 'out' : lead === 'person'));

/** Acts that happen once. With -ing, they are still to come. */
const ONE_OFF_STEPS = setOf('done|agreed|bid|clauseTriggered|out');
const LATER = new Set([...setOf('nextSummer|seasonEnd|expiry'), ...MONTHS]);

/** "Signs this week" and "leaves at the end of the season" are plans. */
function moodOf(facts: Facts): Facts['mood'] {
  const { mood, step = '', kind = 'move', timing = 'immediate', lead, past, perfect, day } = facts;
  if (facts.permits && mood === 'set') return 'willing';
  const later = isDeparture(kind) ? timing !== 'immediate' : LATER.has(timing) && lead === 'person';
  const isDue = !!day && !perfect && kind !== 'sacking';
  const planned = step === 'done' && !past && (isDue || later);
  return mood ?? (ONE_OFF_STEPS.has(step) && (facts.ongoing ? !past : planned) ? 'set' : undefined);
}

const SUITORS_STEPS = setOf('enquiry|joinedRace|inRace|leadingRace|target|withdrew');

/** A club in a deal buys or sells according to whose player the post says he is. */
function settleParty(deal: Deal): Deal | null {
  const { kind, step, person } = deal;
  const clubs = [deal.club, deal.partner, ...(deal.otherClubs ?? [])].flatMap((side) => side ?? []);
  const [club, partner] = clubs;
  const owner = deal.from ?? person.club;
  const others = clubs.filter((side) => !sameSide(side, owner));
  if (SUITORS_STEPS.has(step) && kind === 'move' && !sameSide(owner, club))
    return { ...deal, lead: 'buyer', to: club, from: owner ?? deal.partner };
  if (!owner) {
    // A lone club's "deal for X" is a purchase, unless he may be its own player.
    const listed = person.entry?.clubId;
    const maybeOwn = listed ? listed === club?.entry?.id : step === 'agreed';
    if (kind === 'move' && clubs.length === 1 && !maybeOwn)
      return { ...deal, lead: 'buyer', to: club };
    if (clubs.length > 2)
      return deal.partner ? { ...deal, lead: 'buyer', to: club, from: deal.partner } : null;
    return { ...deal, kind: partner ? 'move' : kind, club, partner, otherClubs: undefined };
  }
  if (others.length === 0) return kind === 'move' ? { ...deal, from: owner } : deal;
  if (others.length > 1 && deal.partner) return null;
  const [to, ...otherClubs] = others;
  return { ...deal, kind: 'move', lead: 'buyer', club: to, to, from: owner, otherClubs };
}

function settleMove(deal: Deal, { role, vague }: Facts): Deal | null {
  const { step, mood, person, otherClubs } = deal;
  const partner = ['talks', 'agreed', 'done'].includes(phaseOf(step)) ? deal.partner : undefined;
  if (deal.lead === 'party') return settleParty(deal);
  if (deal.lead === 'seller') {
    const from = deal.club ?? person.club;
    return differ(from, person.club) ? null : { ...deal, from, to: deal.to ?? partner };
  }
  if (deal.lead !== 'buyer') {
    const ownId = person.club?.entry?.id ?? person.entry?.clubId;
    const isOwn =
      sameSide(partner, person.club) ||
      partner?.entry?.id === ownId ||
      !(person.entry ?? person.club);
    const to = deal.to ?? role?.club ?? (isOwn ? undefined : partner);
    const from = deal.from ?? person.club;
    return { ...deal, to, from: sameSide(from, to) ? undefined : from };
  }
  const to = deal.club ?? role?.club;
  const from = deal.from ?? partner ?? person.club;
  if (!to || differ(to, deal.to) || differ(from, partner)) return null;
  // A club monitors its own player's injury, and considers an offer that it has had for him.
  const own = sameSide(from, to) || (!from && person.entry?.clubId === to.entry?.id);
  const weighsBid = step === 'bid' && (mood === 'considering' || mood === 'willing');
  if (own && (step === 'monitoring' || weighsBid || vague || (role && mood && !role.job)))
    return null;
  if (sameSide(from, to) && step !== 'done' && deal.kind === 'move') return null;
  // Two clubs that agree a deal are its two sides, and not two buyers.
  if (step === 'agreed' && otherClubs?.length === 1 && !from)
    return { ...deal, lead: 'party', partner: otherClubs[0], otherClubs: undefined };
  if (otherClubs?.some((club) => sameSide(club, from))) return settleParty({ ...deal, from });
  return { ...deal, to, from: sameSide(from, to) ? undefined : from };
}

function settleDeparture(deal: Deal, { role, vague }: Facts): Deal | null {
  const { kind, person } = deal;
  // A club recalls its player from another club, which is not the one that he belongs to.
  if (kind === 'recall') return { ...deal, from: deal.club, partner: deal.partner ?? deal.from };
  const from = deal.from ?? deal.club ?? role?.club ?? person.club;
  if (differ(from, deal.lead === 'seller' ? deal.club : person.club)) return null;
  const job = role?.job ?? person.job;
  // A player is "dismissed" from the pitch, and "leaves as a legend" in a tribute.
  if ((role ?? kind === 'sacking') && !job) return null;
  // With no club named, a player who "leaves" may be leaving the pitch.
  if (vague && !job && !deal.mood) return null;
  const clubActs = from && (kind === 'sacking' || kind === 'release');
  const perfect = deal.undated ? undefined : deal.perfect;
  return { ...deal, from, job, perfect, lead: clubActs ? 'seller' : deal.lead };
}

function settleArrival(deal: Deal, facts: Facts): Deal | Notice | null {
  const { kind, person, predecessor } = deal;
  const { role } = facts;
  if (kind === 'appointment' && deal.step === 'done' && role?.position === 'captain') {
    const club = role.club ?? deal.to ?? deal.club ?? person.club;
    return club ? { ...deal, kind: 'notice', step: 'namedCaptain', club } : null;
  }
  // "X becomes Leeds' playmaker" may tell how he plays, unless a seller or a term comes with it.
  const isBare = !(deal.to ?? deal.from ?? deal.fee ?? deal.years ?? deal.basis);
  if (deal.lead === 'person' && deal.step === 'done' && role?.position && isBare) return null;
  const stated = person.position && kind === 'move' ? undefined : role?.job;
  const hired = kind === 'appointment' || !!stated || !!person.job;
  if (hired ? role && !stated : person.entry?.role === 'other') return null;
  const settled = settleMove(
    hired && deal.lead === 'party' ? { ...deal, lead: 'buyer' } : deal,
    facts,
  );
  if (!settled || !hired) return settled;
  const managerial = [person, predecessor].some(
    (one) => one?.job === 'manager' || one?.job === 'interim',
  );
  const job = stated ?? (managerial && !person.position ? 'manager' : undefined);
  // "Potential Leeds boss X" is not theirs yet.
  const named = sameSide(person.club, settled.to) ? { ...person, club: undefined } : person;
  return settled.to && (job ?? person.job)
    ? { ...settled, kind: 'appointment', job, person: named }
    : null;
}

function settleAbsence(absence: Absence, { forClub }: Facts): Absence | null {
  const { club, person, opponent } = absence;
  if (differ(club, person.club)) return null;
  if (differ(forClub, club)) return { ...absence, opponent: opponent ?? forClub };
  const isOwn = !!forClub?.entry && forClub.entry.id === person.entry?.clubId;
  return { ...absence, club: club ?? (isOwn ? forClub : undefined) };
}

/** Makes one kind of claim of a clause's facts, with each club in its role. Null where they do not hold together. */
export function settle(facts: Facts, person: Figure | undefined): Deal | Absence | Notice | null {
  const { kind } = facts;
  const mood = moodOf(facts);
  // "Set to confirm" has confirmed nothing.
  const official = mood && !facts.announcer && facts.lead !== 'person' ? undefined : facts.official;
  const timed = { ...facts, person, mood, official };
  const club = facts.club ?? facts.partner ?? facts.role?.club ?? person?.club;
  if (kind === 'notice') return { ...timed, club } as Notice;
  if (!kind || !person || !facts.step || kind === 'result' || kind === 'cupDraw') return null;
  if (kind === 'absence') return settleAbsence({ ...timed, club } as Absence, facts);
  const deal = timed as Deal;
  if (deal.backer && !deal.backer.job) return null;
  if (isDeparture(kind)) return settleDeparture(deal, facts);
  if (kind === 'move' || kind === 'appointment') return settleArrival(deal, facts);
  if (kind === 'stay' && facts.role && !facts.role.job) return null;
  if (kind !== 'unclearDeal')
    return kind === 'contract' && differ(club, person.club)
      ? null
      : { ...deal, club: club ?? facts.announcer };
  const isElsewhere = differ(deal.club, person.club) || !!facts.role?.job || !!deal.predecessor;
  if (isElsewhere && (deal.lead === 'person' || person.job))
    return settleArrival({ ...deal, kind: 'move', to: deal.club }, facts);
  return deal.lead === 'party' ? settleParty(deal) : deal;
}
