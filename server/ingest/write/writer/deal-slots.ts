import { differ, type Deal, type Side } from '@/server/ingest/understand/events/event';
import { phaseOf, type DealKind } from '@/server/ingest/understand/events/kinds';
import { feeInKorean } from './deal-terms';
import * as say from './names';
import type { Register } from './names';
import { fill, type Slots } from './template';
import { AGREEMENTS, BASES, JOBS, QUALIFIERS } from './words';

/** What a deal is for, seen from whoever leads the sentence: as a noun, and as a stem for 하다. */
const AIMS: Record<
  DealKind,
  Partial<Record<NonNullable<Deal['lead']>, [noun: string, stem?: string]>>
> = {
  move: {
    buyer: ['{person} [{basis} ]영입', '{person:을} [{free:으로} ][{basis} ]영입'],
    seller: [
      '{person}의 {to} [{basis} ]이적 | {person} {loan} | {person} 매각',
      '{person:을} [{to}에 ]{loan} | {person:을} [{to}에 ]매각',
    ],
    party: ['{person} [{basis} ]이적', '{person} [{basis} ]이적을 마무리'],
    person: [
      '[{to} ][{basis} ]이적',
      '[{left:을} 떠나 ]{free:으로} {to}에 합류 | [{left}에서 ][{to:으로} ][{basis} ]이적',
    ],
  },
  unclearDeal: { party: ['{person} 계약', '{person} 계약을 마무리'], person: ['{club:와} 계약'] },
  contract: { party: ['{person:와} 재계약'], person: ['[{club:와} ]재계약'] },
  appointment: {
    buyer: ['{candidate} 선임', '{person:을} [새 {job:으로} ]선임'],
    person: ['{to} [{job} ]부임', '{to} {job:으로} 부임 | {to}에 부임'],
  },
  exit: { seller: ['{person:와} 결별', '[{when} ]{person:와} 결별'], person: ['{from:와} 결별'] },
  stay: {
    person: ['[{club} ]잔류', '[{until} ][{club}에 ]잔류'],
    party: ['[{until} ]{person} 잔류', '{person}의 잔류를 확정'],
  },
  termination: { seller: ['{person:와} 계약 해지', '{person:와}의 계약을 해지'] },
  release: { seller: ['{person} 방출', '[{when} ]{person:을} 방출'] },
  recall: {
    seller: ['{person} 임대 조기 복귀', '[{partner}에 ]임대 보낸 {person}의 조기 복귀를 결정'],
  },
  sacking: { seller: ['{person} 경질', '{person:을} 경질'] },
  resignation: {
    person: [
      '{from} {job}직 사임 | {from}에서 사임',
      '[{when} ]{from} {job}직에서 사임 | [{when} ]{from}에서 사임',
    ],
  },
  retirement: { person: ['현역 은퇴', '[{when} ]현역에서 은퇴'] },
};

/** Moods that are one club's own, and not the state of a deal between two. */
const OWN_MOODS = new Set<Deal['mood']>([
  'trying',
  'wanting',
  'willing',
  'confident',
  'considering',
  'preparing',
  'notTrying',
]);
const WHEN = { seasonEnd: '시즌이 끝나면', expiry: '계약이 끝나면', immediate: '즉시' };

function personWords(deal: Deal, register: Register, club: Side | undefined): string | undefined {
  const { person, otherPeople = [], kind } = deal;
  const job = deal.job ?? person.job;
  if (register === 'sentence' && otherPeople.length === 0) {
    // The sentence names the job itself, so it is not said twice.
    const jobIsNews =
      kind === 'resignation' || (deal.job && kind === 'appointment' && !person.formerClub);
    return say.introduce(
      {
        ...person,
        job: jobIsNews && !club ? undefined : kind === 'appointment' ? person.job : job,
      },
      club,
    );
  }
  const titled = kind !== 'appointment' && kind !== 'resignation';
  return fill('{names}[ {job}]', {
    names: say.namesOf([person, ...otherPeople], register === 'sentence' ? register : 'title'),
    job: titled && job ? JOBS[job] : undefined,
  });
}

/** The words that a deal's templates are filled with. */
export function dealSlots(deal: Deal, register: Register): Slots {
  const { kind, lead, to, from, club, partner, step, timing, agreement } = deal;
  // Where nobody is known to be buying, both clubs are the subject.
  const bothSides = kind === 'move' && lead === 'party' && !OWN_MOODS.has(deal.mood);
  const negotiates = ['talks', 'agreed'].includes(phaseOf(step)) && lead !== 'person' && !bothSides;
  const across = negotiates && differ(partner, club) ? partner : undefined;
  const arrived = kind === 'move' && lead === 'person' && step === 'done' && !deal.mood;
  const comesFrom =
    (kind === 'move' || kind === 'appointment') &&
    (lead === 'buyer' || lead === 'person') &&
    !across &&
    !arrived;
  const person = personWords(
    deal,
    register,
    comesFrom ? (kind === 'move' ? from : deal.person.club) : undefined,
  );
  const isIntroduced = person !== say.personName(deal.person, register);
  const job = deal.job && JOBS[deal.job];
  const place = deal.country?.shortKo ?? deal.competition?.shortKo;
  const clubs = [
    lead === 'seller' ? from : club,
    ...(bothSides ? [partner] : (deal.otherClubs ?? [])),
  ];
  const backer = fill('{name} {job}', {
    name: say.personName(deal.backer, register),
    job: deal.backer?.job && JOBS[deal.backer.job],
  });
  const time = say.timeInKorean(timing, deal.timingYear);
  const given: Slots = {
    person,
    name: personWords(deal, 'title', undefined),
    candidate: fill(register === 'title' || !isIntroduced ? '{person}[ {job}]' : '{person}', {
      person,
      job,
    }),
    subject: lead === 'person' ? person : (backer ?? say.clubsOf(clubs, register)),
    other: lead === 'person' ? say.clubName(to, register) : person,
    to: say.clubName(to, register) ?? (kind === 'move' ? place : undefined),
    from: say.clubName(from, register),
    club: say.clubName(club, register),
    left: arrived ? say.clubName(from, register) : undefined,
    partner: say.clubName(partner, register),
    across: say.clubName(across, register),
    suitors: fill('[{place} ]복수 구단', { place }),
    job,
    basis: deal.basis && BASES[deal.basis],
    loan: deal.basis === 'loan' ? BASES.loan : undefined,
    free: deal.price === 'free' && !deal.mood ? '자유계약' : undefined,
    fee: feeInKorean(deal, register),
    clause: say.sumInKorean(deal.releaseClause),
    bid: deal.qualifier && QUALIFIERS[deal.qualifier],
    agreement: agreement && AGREEMENTS[agreement],
    agreed: agreement === 'inPrinciple' ? '원칙적으로' : agreement && AGREEMENTS[agreement],
    day: say.dayInKorean(deal.day),
    when: WHEN[timing as keyof typeof WHEN] ?? fill('{time}에', { time }),
    until:
      kind === 'stay'
        ? fill('{time}까지', { time: say.timeInKorean(deal.until, deal.untilYear) })
        : undefined,
  };
  const [noun, stem = noun] = (lead && AIMS[kind][lead]) ?? [];
  return { ...given, deal: fill(noun, given), act: fill(stem, given) };
}
