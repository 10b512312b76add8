import type { Claim, NewsEvent } from '@/server/ingest/understand/events/event';
import { isNegative, type DealStep } from '@/server/ingest/understand/events/kinds';
import { dealHighlight, isHalted } from './deal-highlight';
import { BASES, dealSlots } from './deal-slots';
import { STEPS } from './deal-steps';
import {
  BUY_CLAUSES,
  feeInKorean,
  lengthInKorean,
  STEPS_WITH_SUM,
  termSentences,
  untilInKorean,
} from './deal-terms';
import type { Draft } from './draft';
import { furtherStep } from './further-steps';
import { tell, type Pair } from './moods';
import { withSubject } from './names';
import { SPECIAL_STEPS } from './special-steps';
import { fill } from './template';

/** The claim as a title and a sentence, each with its subject. */
function tellDeal(claim: Claim): Pair | undefined {
  const slots = { title: dealSlots(claim, 'title'), sentence: dealSlots(claim, 'sentence') };
  const view = claim.direct && claim.kind === 'unclearDeal' ? 'direct' : claim.lead;
  const wording =
    SPECIAL_STEPS[`${claim.kind} ${view} ${claim.step}`] ?? STEPS[claim.step as DealStep];
  const told = wording && slots.title.deal && tell(wording, claim.mood, slots);
  const [short, long] = [slots.title.subject, slots.sentence.subject];
  if (!told || !short || !long) return undefined;
  return withSubject(told, short, long);
}

const isTalking = ({ step }: Claim): boolean => !!step?.toLowerCase().includes('talks');

/** Whether a further claim only repeats the main one, or tells how it came about. */
function addsNothing(claim: Claim, main: Claim): boolean {
  const done = main.step === 'done' && !main.mood;
  if (claim.kind === 'exit' && (done || main.from || main.basis === 'loan')) return true;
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

/** "첼시, 팰리스 워튼 영입": the title with the club that the player would leave. */
function withSeller(
  title: string,
  { kind, lead, from, person, otherPeople }: Claim,
): string | undefined {
  const [seller, name] = [from?.entry?.shortKo, person?.shortKo];
  if (kind !== 'move' || !seller || !name || otherPeople || title.includes(seller))
    return undefined;
  const named = fill('{seller} {position} {name} | {seller} {name}', {
    seller,
    name,
    position: person?.positionKo,
  });
  if (lead === 'buyer') return title.replace(`, ${name}`, `, ${named}`);
  return lead === 'person' && !title.endsWith(' 이적')
    ? title.replace(`${name}, `, `${named}, `)
    : undefined;
}

export function writeDeal(event: NewsEvent): Draft | null {
  // A club that lets its player leave on loan is not parting with him.
  const lends =
    event.main.kind === 'exit' && event.main.lead === 'seller' && event.main.basis === 'loan';
  const main: Claim = lends ? { ...event.main, kind: 'move' } : event.main;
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
    fill('{length} 계약', {
      length: main.basis === 'loan' ? undefined : lengthInKorean(main),
    });
  const years = isNegative(main) ? undefined : lengthInKorean(main);
  const title = years ? told[0].replace(/(?<=[와과게] )(?=재?계약)/, `${years} `) : told[0];
  const saysLength = title !== told[0] && !untilInKorean(main);
  return {
    title,
    fullerTitle: withSeller(told[0], main),
    titleTails: [
      main.hereWeGo && 'HERE WE GO',
      steps.find(({ against }) => against)?.pair[0],
      main.basis === 'loan' && !told[0].includes(BASES.loan) && BASES.loan,
      fee,
      ...steps.map(({ pair }) => pair[0]),
      main.price === 'free' && '자유계약',
      main.buyClause && BUY_CLAUSES[main.buyClause],
      !STEPS_WITH_SUM.has(main.step) && !isNegative(main) && !saysLength && length,
    ].flatMap((tail) => tail || []),
    lead: told[1],
    more: [...sentencesOf(true), ...loan, ...price, ...sentencesOf(false), ...others],
    asides,
    highlight: dealHighlight(main),
  };
}
