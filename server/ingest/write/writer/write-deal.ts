import type { Deal, NewsEvent } from '@/server/ingest/understand/events/event';
import {
  isDeparture,
  isHalted,
  isNegative,
  phaseOf,
  reaches,
} from '@/server/ingest/understand/events/kinds';
import { hasLeft, isAnnounced } from '@/server/ingest/understand/events/tags';
import { dealSlots } from './deal-slots';
import { FURTHER_STEPS, STEPS } from './deal-steps';
import {
  feeInKorean,
  lengthInKorean,
  periodInKorean,
  STEPS_WITH_SUM,
  termSentences,
} from './deal-terms';
import { dealHighlight } from './highlights';
import { tell, withSubject, type Draft, type Pair } from './moods';
import { timeInKorean, untilInKorean, type Register } from './names';
import { SPECIAL_STEPS } from './special-steps';
import { fill } from './template';
import { BASES, BUY_CLAUSES, JOBS, POSITIONS } from './words';
import { adjunctSentences } from './write-adjuncts';

/** Some steps have no word for the deal itself, and must still say that it is a loan. */
function asLoan(predicate: string): string {
  if (predicate.includes(BASES.loan)) return predicate;
  return predicate.includes('영입')
    ? predicate.replace('영입', '임대 영입')
    : `임대 건으로 ${predicate}`;
}

/** The deal as a title and a sentence, each with its subject. */
function tellDeal(deal: Deal, register: Register): Pair | undefined {
  const [title, sentence] = [dealSlots(deal, 'title'), dealSlots(deal, register)];
  const view = deal.direct && deal.kind === 'unclearDeal' ? 'direct' : deal.lead;
  const step = deal.kind === 'exit' && deal.step === 'done' && hasLeft(deal) ? 'gone' : deal.step;
  // An arrival that is announced now and takes effect later is settled, and not imminent.
  const isConfirmed = isAnnounced(deal) && deal.mood && !isDeparture(deal.kind);
  const wording =
    SPECIAL_STEPS.get(isConfirmed ? 'confirmed' : `${deal.kind} ${view} ${step}`) ??
    STEPS.get(deal.step);
  const told = title.deal && tell(wording, isConfirmed ? undefined : deal.mood, title, sentence);
  if (!told || !title.subject || !sentence.subject) return undefined;
  return withSubject(
    [told[0], deal.basis === 'loan' ? asLoan(told[1]) : told[1]],
    title.subject,
    sentence.subject,
  );
}

function tellFurther(deal: Deal, register: Register): Pair | undefined {
  if (deal.lead) return tellDeal(deal, register);
  const slots = dealSlots(deal, register);
  const mood =
    deal.mood === 'notYet' ? 'not' : (deal.mood ?? (deal.step === 'medical' ? 'set' : undefined));
  return tell(FURTHER_STEPS.get(deal.step), mood, slots, slots);
}

/** Whether a further step only repeats the main one, or tells how it came about. */
function addsNothing(step: Deal, main: Deal): boolean {
  const done = main.step === 'done' && !main.mood;
  if (step.kind === 'exit' && !isNegative(step) && step.step === 'done' && step.mood !== 'wanting')
    return true;
  if (step.lead || isHalted(step)) return false;
  const [told, reached] = [phaseOf(step.step), phaseOf(main.step)];
  const isPassed =
    !main.mood &&
    reaches(main.step, 'agreed') &&
    !reaches(step.step, 'personalTerms') &&
    told !== 'stance';
  const isAlike =
    (step.mood === 'close' && main.mood === 'close') || (told === 'talks' && reached === 'talks');
  return done || isPassed || isAlike;
}

/** "첼시, 팰리스 워튼 영입": the title with the club that the player would leave. */
function withSeller(
  title: string,
  { kind, lead, from, person, otherPeople }: Deal,
): string | undefined {
  const [seller, name] = [from?.entry?.shortKo, person.entry?.shortKo];
  if (kind !== 'move' || !seller || !name || otherPeople || title.includes(seller))
    return undefined;
  const named = fill('{seller} [{position} ]{name}', {
    seller,
    name,
    position: person.position && POSITIONS[person.position],
  });
  if (lead === 'buyer') return title.replace(`, ${name}`, `, ${named}`);
  return lead === 'person' && !title.endsWith(' 이적')
    ? title.replace(`${name}, `, `${named}, `)
    : undefined;
}

export function writeDeal(event: NewsEvent<Deal>): Draft | null {
  // Leaving on loan is a move, and no parting.
  const lends = event.main.kind === 'exit' && event.main.basis === 'loan';
  const main: Deal = lends ? { ...event.main, kind: 'move' } : event.main;
  const told = tellDeal(main, 'sentence');
  if (!told) return null;
  const [plain, lead] = told;
  const later = { after: lead };
  const steps = event.further
    .filter((step) => !addsNothing(step, main))
    .map((step) => ({ step, pair: tellFurther(step, later) }));
  // A refusal that has no wording must not be dropped.
  if (steps.some(({ step, pair }) => !pair && isHalted(step))) return null;
  const pairs = (halted: boolean): Pair[] =>
    steps.flatMap(({ step, pair }) =>
      pair && !step.lead && isHalted(step) === halted ? [pair] : [],
    );
  const [against, onward] = [pairs(true), pairs(false)];
  const { price, circumstances, others } = termSentences(main);

  const loan = main.basis === 'loan';
  const fee =
    main.kind === 'move' &&
    !loan &&
    !isNegative(main) &&
    main.step !== 'bid' &&
    main.step !== 'valued' &&
    feeInKorean(main, 'title');
  const years = !isNegative(main) && lengthInKorean(main);
  const title = years ? plain.replace(/(?<=[와과게] )(?=재?계약)/, `${years} `) : plain;
  const period =
    !STEPS_WITH_SUM.has(main.step) &&
    (untilInKorean(main) ?? (title === plain && !loan)) &&
    periodInKorean(main);
  // A new contract's own terms come before anything else about it.
  const own = main.kind === 'contract' ? others.splice(0, 1) : [];
  if (main.job === 'interim' && !lead.includes(JOBS.interim)) own.push(`${JOBS.interim} 자리다`);
  const why = [...own, ...circumstances, ...adjunctSentences(event, lead)];
  // The summary has room for little, so a fee that is in the title gives way to what is not.
  const isFeeInTitle = fee && !main.hereWeGo && against.length === 0;
  const telling = isFeeInTitle ? [...why.splice(0, 1), ...price] : [...price, ...why.splice(0, 1)];
  return {
    title,
    fullerTitle: withSeller(plain, main),
    mustSay: loan && !plain.includes(BASES.loan) ? BASES.loan : undefined,
    titleTails: [
      main.hereWeGo && 'HERE WE GO',
      against[0]?.[0],
      fee,
      ...onward.map(([short]) => short),
      main.price === 'free' && '자유계약',
      main.buyClause && BUY_CLAUSES[main.buyClause],
      period,
      isDeparture(main.kind) && main.timing === 'seasonEnd' && `${timeInKorean(main.timing)} 후`,
    ].flatMap((tail) => tail || []),
    lead,
    more: [
      ...against.map(([, long]) => long),
      ...telling,
      ...onward.map(([, long]) => long),
      ...why,
      ...others,
    ],
    asides: steps.flatMap(({ step, pair }) => (step.lead && pair ? pair[1] : [])),
    highlight: dealHighlight(main),
  };
}
