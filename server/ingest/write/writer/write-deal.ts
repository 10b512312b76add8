import type { Claim, NewsEvent } from '@/server/ingest/understand/events/event';
import { isNegative, type DealKind, type DealStep } from '@/server/ingest/understand/events/kinds';
import { differ } from '@/server/ingest/understand/events/settle';
import { dealHighlight, isHalted } from './deal-highlight';
import {
  BUY_CLAUSES,
  feeInKorean,
  lengthInKorean,
  STEPS_WITH_SUM,
  termSentences,
  untilInKorean,
} from './deal-terms';
import { AIMS } from './deal-aims';
import { STEPS } from './deal-steps';
import { SPECIAL_STEPS } from './special-steps';
import type { Draft } from './draft';
import { furtherStep } from './further-steps';
import { tell, type Pair } from './moods';
import {
  clubName,
  introduce,
  listOf,
  personName,
  sumInKorean,
  withSubject,
  type Register,
} from './names';
import { fill, type Slots } from './template';

const BASES = { loan: '임대', permanent: '완전' };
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
  const names = listOf(
    [person, ...otherPeople].map((one) => personName(one, register)),
    register,
  );
  const titled = claim.kind !== 'appointment' && claim.kind !== 'resignation';
  return fill('{names}[ {job}]', {
    names,
    job: titled ? (claim.jobKo ?? person?.jobKo) : undefined,
  });
}

function slotsOf(claim: Claim, register: Register): Slots {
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
  const given: Slots = {
    person,
    name,
    candidate: fill(register === 'title' || !isIntroduced ? '{person}[ {job}]' : '{person}', {
      person,
      job: claim.jobKo,
    }),
    subject: lead === 'person' ? person : listOf(clubs.map(clubName), register),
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

/** The claim as a title and a sentence, each with its subject. */
function tellDeal(claim: Claim): Pair | undefined {
  const slots = { title: slotsOf(claim, 'title'), sentence: slotsOf(claim, 'sentence') };
  const wording =
    SPECIAL_STEPS[
      `${claim.kind} ${claim.direct && claim.kind === 'unclearDeal' ? 'direct' : claim.lead} ${claim.step}`
    ] ?? STEPS[claim.step as DealStep];
  const told = wording && slots.title.deal && tell(wording, claim.mood, slots);
  const [short, long] = [slots.title.subject, slots.sentence.subject];
  if (!told || !short || !long) return undefined;
  return withSubject(told, short, long);
}

const isTalking = ({ step }: Claim): boolean => !!step?.toLowerCase().includes('talks');

/** Whether a further claim only repeats the main one, or tells how it came about. */
function addsNothing(claim: Claim, main: Claim): boolean {
  const done = main.step === 'done' && !main.mood;
  if (claim.kind === 'exit' && (done || main.from)) return true;
  if (claim.lead) return false;
  const earlierBid =
    claim.step === 'bidRejected' && !!claim.qualifierKo && claim.qualifierKo !== main.qualifierKo;
  return (
    done ||
    earlierBid ||
    (main.step === 'agreed' && !main.mood && !!claim.step?.startsWith('bid')) ||
    (claim.mood === 'close' && main.mood === 'close') ||
    (isTalking(claim) && isTalking(main))
  );
}

/** The first sentence has introduced the person, so a later one only names them. */
function plainly(claim: Claim): Claim {
  const { person, lead, kind, from } = claim;
  const named = person && { name: person.name, nameKo: person.shortKo, jobKo: person.jobKo };
  return { ...claim, person: named, from: kind === 'move' && lead !== 'seller' ? undefined : from };
}

export function writeDeal(event: NewsEvent): Draft | null {
  const { main } = event;
  const told = tellDeal(main);
  if (!told) return null;
  const further = event.further.filter((claim) => !addsNothing(claim, main));
  const steps = further.flatMap((claim) => {
    const pair = claim.lead ? undefined : furtherStep(claim);
    return pair ? [{ pair, against: isHalted(claim) }] : [];
  });
  const sentencesOf = (against: boolean): string[] =>
    steps.filter((step) => step.against === against).map(({ pair }) => pair[1]);
  const asides = further.flatMap((claim) => (claim.lead && tellDeal(plainly(claim))?.[1]) || []);
  const { price, others } = isNegative(main) ? { price: [], others: [] } : termSentences(main);

  const loan = main.basis === 'loan' && !told[1].includes(BASES.loan) ? ['임대 이적 조건이다'] : [];
  const showsFee = main.kind === 'move' && main.basis !== 'loan' && !isNegative(main);
  const fee =
    showsFee && main.step !== 'bid' && main.step !== 'valued'
      ? feeInKorean(main, 'title')
      : undefined;
  const length =
    untilInKorean(main) ??
    fill('{length} 계약', { length: main.basis === 'loan' ? undefined : lengthInKorean(main) });
  return {
    title: told[0],
    titleTails: [
      main.hereWeGo && 'HERE WE GO',
      steps.find(({ against }) => against)?.pair[0],
      fee,
      ...steps.map(({ pair }) => pair[0]),
      main.price === 'free' && '자유계약',
      main.buyClause && BUY_CLAUSES[main.buyClause],
      !STEPS_WITH_SUM.has(main.step) && !isNegative(main) && length,
    ].flatMap((tail) => tail || []),
    lead: told[1],
    more: [...sentencesOf(true), ...loan, ...price, ...sentencesOf(false), ...others],
    asides,
    highlight: dealHighlight(main),
  };
}
