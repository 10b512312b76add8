import type { Claim, Facts, Figure, Side } from './event';
import type { Kind } from './kinds';

import { CAPTAIN, MANAGER } from './phrases/vocabulary';

export const sameSide = (a?: Side, b?: Side): boolean => a !== undefined && a.name === b?.name;
export const differ = (a?: Side, b?: Side): boolean => !!a && !!b && a.name !== b.name;

/** Acts that happen once. With -ing, they are still to come. */
const ONE_OFF_STEPS = new Set<Facts['step']>(['done', 'agreed', 'bid', 'clauseTriggered', 'out']);
export const DEPARTURES = new Set<Kind>([
  'exit',
  'release',
  'termination',
  'recall',
  'sacking',
  'resignation',
]);

function settleTime(claim: Claim): Claim {
  // "Six weeks of the season" is six weeks, and not the season.
  if (claim.seasonOver && (claim.unitKo ?? claim.spellKo))
    return { ...claim, seasonOver: undefined };
  if (claim.mood || !ONE_OFF_STEPS.has(claim.step)) return claim;
  // "Signs this week" is a plan, and "has signed this week" a fact.
  const planned = claim.step === 'done' && claim.dayKo !== undefined && !claim.past;
  return claim.ongoing || planned ? { ...claim, mood: 'set' } : claim;
}

const SUITORS_STEPS = new Set<Facts['step']>(['enquiry', 'joinedRace', 'inRace', 'leadingRace']);

/** A club in a deal buys or sells according to whose player the post says he is. */
function settleParty(claim: Claim, person: Figure): Claim | null {
  const clubs = [claim.club, claim.partner, ...(claim.otherClubs ?? [])].flatMap((c) => c ?? []);
  const owner = claim.from ?? person.club;
  const others = clubs.filter((club) => !sameSide(club, owner));
  if (SUITORS_STEPS.has(claim.step) && claim.kind === 'move' && !sameSide(owner, claim.club)) {
    return { ...claim, lead: 'buyer', to: claim.club, from: owner ?? claim.partner };
  }
  if (!owner) {
    const [club, partner] = clubs;
    // A lone club's "deal for X" is a purchase, unless he may be its own player.
    const maybeOwn = person.listedClubId
      ? person.listedClubId === club?.entry?.id
      : claim.step === 'agreed';
    if (claim.kind === 'move' && clubs.length === 1 && !maybeOwn)
      return { ...claim, lead: 'buyer', to: club };
    if (clubs.length > 2)
      return claim.partner ? { ...claim, lead: 'buyer', to: club, from: claim.partner } : null;
    return { ...claim, kind: partner ? 'move' : claim.kind, club, partner, otherClubs: undefined };
  }
  if (others.length === 0) return claim.kind === 'move' ? { ...claim, from: owner } : claim;
  if (others.length > 1 && claim.partner) return null;
  const [to, ...otherClubs] = others;
  return { ...claim, kind: 'move', lead: 'buyer', club: to, to, from: owner, otherClubs };
}

const ACROSS_THE_TABLE = new Set<Facts['step']>([
  'enquiry',
  'contact',
  'talks',
  'talksHeld',
  'advancedTalks',
  'agreed',
  'done',
]);

function settleMove(claim: Claim, person: Figure): Claim | null {
  const partner = ACROSS_THE_TABLE.has(claim.step) ? claim.partner : undefined;
  if (claim.lead === 'party') return settleParty(claim, person);
  if (claim.lead === 'seller') {
    const from = claim.club ?? person.club;
    return differ(from, person.club) ? null : { ...claim, from, to: claim.to ?? partner };
  }
  if (claim.lead === 'buyer') {
    const to = claim.club ?? claim.role?.club;
    const from = claim.from ?? partner ?? person.club;
    if (!to || differ(to, claim.to) || differ(from, partner)) return null;
    // A club monitors its own player's injury, and considers an offer that it has had for him.
    const own = sameSide(from, to) || (!from && person.listedClubId === to.entry?.id);
    const weighsBid =
      claim.step === 'bid' && (claim.mood === 'considering' || claim.mood === 'willing');
    if (own && (claim.step === 'monitoring' || weighsBid || claim.vague)) return null;
    if (sameSide(from, to) && claim.step !== 'done') return null;
    // Two clubs that agree a deal are its two sides, and not two buyers.
    const twoSides = claim.step === 'agreed' && claim.otherClubs?.length === 1;
    if (twoSides && !from)
      return { ...claim, lead: 'party', partner: claim.otherClubs?.[0], otherClubs: undefined };
    if (claim.otherClubs?.some((club) => sameSide(club, from))) {
      return settleParty({ ...claim, from }, person);
    }
    return { ...claim, to, from: sameSide(from, to) ? undefined : from };
  }
  const to = claim.to ?? claim.role?.club ?? (differ(partner, person.club) ? partner : undefined);
  const from = claim.from ?? person.club;
  return { ...claim, to, from: sameSide(from, to) ? undefined : from };
}

function settleResult(claim: Claim): Claim | null {
  const { score, club, opponent, ground } = claim;
  if (sameSide(club, opponent)) return null;
  const venue = claim.venue ?? (sameSide(ground, club) ? 'home' : undefined);
  if (!score) return { ...claim, venue };
  const [high, low] = [Math.max(...score), Math.min(...score)];
  const byOrder = score[0] > score[1] ? 'won' : 'lost';
  const outcome = claim.outcome ?? (high === low ? 'drew' : byOrder);
  if ((outcome === 'drew') !== (high === low)) return null;
  return { ...claim, venue, outcome, score: outcome === 'won' ? [high, low] : [low, high] };
}

/** Gives each club its role, or null where the clause contradicts itself. */
export function settle(unsettled: Claim): Claim | null {
  const claim = settleTime(unsettled);
  const { kind, person, role } = claim;
  if (kind === 'result') return settleResult(claim);
  if (!person) return claim;
  if (claim.backer && !claim.backer.jobKo) return null;

  const jobKo = person.positionKo && kind === 'move' ? undefined : role?.jobKo;
  if (DEPARTURES.has(kind)) {
    // A club recalls its player from another club, which is not the one that he belongs to.
    if (kind === 'recall' && claim.lead === 'seller') {
      return { ...claim, from: claim.club, partner: claim.partner ?? claim.from };
    }
    const from = claim.from ?? claim.club ?? role?.club ?? person.club;
    if (differ(from, claim.lead === 'seller' ? claim.club : person.club)) return null;
    const clubActs = kind === 'sacking' || kind === 'release' || kind === 'recall';
    const lead = clubActs && from ? 'seller' : claim.lead;
    return { ...claim, from, lead, jobKo: jobKo ?? person.jobKo };
  }
  if (kind === 'move' || kind === 'appointment') {
    const hired = kind === 'appointment' || jobKo !== undefined || person.jobKo !== undefined;
    if (kind === 'appointment' && claim.step === 'done' && role?.positionKo === CAPTAIN)
      return { ...claim, kind: 'notice', step: 'namedCaptain' };
    if (kind === 'appointment' && role && !jobKo) return null;
    if (!hired && person.neverPlays) return null;
    const settled = settleMove(claim, person);
    if (!settled || !hired) return settled;
    const managerial = [person, claim.predecessor].some((one) => one?.jobKo === MANAGER);
    const post = jobKo ?? (managerial && !person.positionKo ? MANAGER : undefined);
    return settled.to && post ? { ...settled, kind: 'appointment', jobKo: post } : null;
  }
  if (kind === 'unclearDeal') {
    if (claim.lead === 'party') return settleParty(claim, person);
    const elsewhere = differ(claim.club, person.club);
    return elsewhere ? settle({ ...claim, kind: 'move', to: claim.club }) : claim;
  }
  if (kind === 'loanEnd') return claim;
  const club = claim.club ?? claim.partner ?? person.club;
  return kind === 'contract' && differ(club, person.club) ? null : { ...claim, club };
}

/** "X left Leeds" may be months old, where "X has left Leeds" is news. */
export const isRecalled = ({ past, perfect, kind, lead, dayKo }: Facts): boolean =>
  !!past && !perfect && !dayKo && kind !== 'injury' && lead === 'person';
