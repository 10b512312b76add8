import type { Claim } from '@/server/ingest/understand/events/event';
import type { DealKind } from '@/server/ingest/understand/events/kinds';
import { differ } from '@/server/ingest/understand/events/settle';
import { AIMS } from './deal-aims';
import { feeInKorean } from './deal-terms';
import {
  clubName,
  introduce,
  listOf,
  namesOf,
  personName,
  sumInKorean,
  type Register,
} from './names';
import { fill, type Slots } from './template';

export const BASES = { loan: '임대', permanent: '완전' };
const NEGOTIATING = new Set<Claim['step']>([
  'talks',
  'talksHeld',
  'advancedTalks',
  'agreed',
  'papersSigned',
  'contact',
  'enquiry',
]);

/** Moods that are one club's own, and not the state of a deal between two. */
const OWN_MOODS = new Set<Claim['mood']>([
  'trying',
  'wanting',
  'willing',
  'confident',
  'considering',
  'preparing',
  'notTrying',
]);

function personWords(claim: Claim, register: Register, club: Claim['club']): string | undefined {
  const { person, otherPeople = [] } = claim;
  if (register === 'sentence' && otherPeople.length === 0) {
    // The sentence names the job itself, so it is not said twice.
    const jobIsNews = claim.kind === 'resignation' || (claim.jobKo && claim.kind === 'appointment');
    const plain =
      person && jobIsNews && !club && (claim.kind === 'resignation' || !person.formerClub);
    return introduce(plain ? { ...person, jobKo: undefined } : person, club);
  }
  const names = namesOf([person, ...otherPeople], register);
  const titled = claim.kind !== 'appointment' && claim.kind !== 'resignation';
  return fill('{names}[ {job}]', {
    names,
    job: titled ? (claim.jobKo ?? person?.jobKo) : undefined,
  });
}

/** The words that a deal's templates are filled with. */
export function dealSlots(claim: Claim, register: Register): Slots {
  const { kind, lead, to, from, club, partner } = claim;
  // Where nobody is known to be buying, both clubs are the subject.
  const bothSides = kind === 'move' && lead === 'party' && !OWN_MOODS.has(claim.mood);
  const negotiates = NEGOTIATING.has(claim.step) && lead !== 'person' && !bothSides;
  const across = negotiates && differ(partner, club) ? partner : undefined;
  const arrived = kind === 'move' && lead === 'person' && claim.step === 'done' && !claim.mood;
  const comesFrom =
    (kind === 'move' || kind === 'appointment') && lead !== 'seller' && !across && !arrived;
  const owner = kind === 'appointment' ? claim.person?.club : from;
  const person = personWords(claim, register, comesFrom && lead !== 'party' ? owner : undefined);
  const name = personWords(claim, 'title', undefined);
  const clubs = [
    lead === 'seller' ? from : club,
    ...(bothSides ? [partner] : (claim.otherClubs ?? [])),
  ];
  const isIntroduced = person !== personName(claim.person, register);
  const backer = fill('{name} {job}', {
    name: personName(claim.backer, register),
    job: claim.backer?.jobKo,
  });
  const given: Slots = {
    person,
    name,
    candidate: fill(register === 'title' || !isIntroduced ? '{person}[ {job}]' : '{person}', {
      person,
      job: claim.jobKo,
    }),
    subject: lead === 'person' ? person : (backer ?? listOf(clubs.map(clubName), register)),
    other: lead === 'person' ? clubName(to) : person,
    to:
      clubName(to) ??
      (kind === 'move' ? (claim.abroadKo ?? claim.competition?.shortKo) : undefined),
    from: clubName(from),
    club: clubName(club),
    left: arrived ? clubName(from) : undefined,
    partner: clubName(partner),
    across: clubName(across),
    suitors: fill('[{place} ]복수 구단', { place: claim.abroadKo ?? claim.competition?.shortKo }),
    job: claim.jobKo,
    basis: claim.basis && BASES[claim.basis],
    loan: claim.basis === 'loan' ? BASES.loan : undefined,
    free: claim.price === 'free' && !claim.mood ? '자유계약' : undefined,
    fee: feeInKorean(claim, register),
    clause: sumInKorean(claim.releaseClause),
    bid: claim.qualifierKo,
    agreement: claim.agreementKo,
    agreed: claim.agreementKo === '원칙적' ? '원칙적으로' : claim.agreementKo,
    day: claim.dayKo,
  };
  const [noun, stem = noun] = (lead && AIMS[kind as DealKind][lead]) ?? [];
  return { ...given, deal: fill(noun, given), act: fill(stem, given) };
}
