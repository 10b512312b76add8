import type { Deal, NewsEvent } from '@/server/ingest/understand/events/event';
import {
  isDeparture,
  isHalted,
  isNegative,
  phaseOf,
  rankOf,
} from '@/server/ingest/understand/events/kinds';
import { hasLeft, isAnnounced } from '@/server/ingest/understand/events/tags';
import { dealSlots } from './deal-slots';
import { STEPS } from './deal-steps';
import {
  feeInKorean,
  lengthInKorean,
  periodInKorean,
  STEPS_WITH_SUM,
  termSentences,
} from './deal-terms';
import { furtherStep } from './further-steps';
import { dealHighlight } from './highlights';
import { stated, tell, withSubject, type Draft, type Pair } from './moods';
import { timeInKorean, untilInKorean, type Register } from './names';
import { SPECIAL_STEPS } from './special-steps';
import { fill } from './template';
import { BASES, BUY_CLAUSES, POSITIONS } from './words';
import { adjunctSentences } from './write-adjuncts';

/** Announced now, and taking effect later. */
const CONFIRMED = stated('{deal} 확정', '{deal:을} 확정했다');

/** The deal as a title and a sentence, each with its subject. */
function tellDeal(deal: Deal, register: Register): Pair | undefined {
  const slots = { title: dealSlots(deal, 'title'), sentence: dealSlots(deal, register) };
  const view = deal.direct && deal.kind === 'unclearDeal' ? 'direct' : deal.lead;
  const step = deal.kind === 'exit' && deal.step === 'done' && hasLeft(deal) ? 'gone' : deal.step;
  const isSettled = isAnnounced(deal) && deal.mood && !isDeparture(deal.kind);
  const wording = isSettled
    ? CONFIRMED
    : (SPECIAL_STEPS[`${deal.kind} ${view} ${step}`] ?? STEPS[deal.step]);
  const told = slots.title.deal && tell(wording, isSettled ? undefined : deal.mood, slots);
  const [short, long] = [slots.title.subject, slots.sentence.subject];
  return told && short && long ? withSubject(told, short, long) : undefined;
}

/** Whether a further step only repeats the main one, or tells how it came about. */
function addsNothing(step: Deal, main: Deal): boolean {
  const done = main.step === 'done' && !main.mood;
  if (step.kind === 'exit' && !isNegative(step) && (done || main.from || main.basis === 'loan'))
    return true;
  if (step.lead || isHalted(step)) return false;
  const [told, reached] = [phaseOf(step.step), phaseOf(main.step)];
  const isPassed =
    !main.mood &&
    rankOf(reached) >= rankOf('agreed') &&
    rankOf(told) < rankOf('agreed') &&
    told !== 'stance';
  return (
    done ||
    isPassed ||
    (step.mood === 'close' && main.mood === 'close') ||
    (told === 'talks' && reached === 'talks')
  );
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
    .map((step) => ({ step, pair: step.lead ? tellDeal(step, later) : furtherStep(step, later) }));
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
  const why = [...circumstances, ...adjunctSentences(event, lead)];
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
    lead:
      loan && !lead.includes(BASES.loan)
        ? lead
            .replace(/(영입|이적|메디컬|개인 조건)/, '임대 $1')
            .replace('임대 메디컬', '임대 이적 메디컬')
            .replace('임대 개인', '임대 이적 개인')
        : lead,
    more: [
      ...against.map(([, long]) => long),
      ...price,
      ...why.slice(0, 1),
      ...onward.map(([, long]) => long),
      ...why.slice(1),
      ...others,
    ],
    asides: steps.flatMap(({ step, pair }) => (step.lead && pair ? pair[1] : [])),
    highlight: dealHighlight(main),
  };
}
