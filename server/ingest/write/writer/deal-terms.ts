import type { Deal } from '@/server/ingest/understand/events/event';
import {
  isDeparture,
  isHalted,
  isNegative,
  phaseOf,
  reaches,
} from '@/server/ingest/understand/events/kinds';
import * as say from './names';
import type { Register } from './names';
import { fill, fillEach, type Slots } from './template';
import { BUY_CLAUSES, CONDITIONS } from './words';

/** At these steps the first sentence holds the sum, as a bid or a valuation. */
export const STEPS_WITH_SUM = new Set<Deal['step']>([
  'bid',
  'bidRejected',
  'bidAccepted',
  'valued',
]);

const flag = (condition: unknown, text: string): string | undefined =>
  condition ? text : undefined;

export function lengthInKorean({ years, months, term }: Deal): string | undefined {
  const span = say.spanInKorean({ count: years ?? months, unit: years ? 'year' : 'month' });
  return span ?? flag(term === 'season', '한 시즌');
}

/** A stay or a departure has an "until" of its own, which is no contract's. */
const hasPeriod = (deal: Deal): boolean =>
  deal.kind !== 'stay' && !isNegative(deal) && (!isDeparture(deal.kind) || deal.basis === 'loan');

/** "2031년까지", "5년 계약" or "한 시즌 임대". */
export function periodInKorean(deal: Deal): string | undefined {
  const length = lengthInKorean(deal) ?? flag(deal.term === 'long', '장기');
  const counted = fill(deal.basis === 'loan' ? '{length} 임대' : '{length} 계약', { length });
  return hasPeriod(deal) ? (say.untilInKorean(deal) ?? counted) : undefined;
}

/** The fee with its add-ons, which are never summed. */
export function feeInKorean(deal: Deal, register: Register): string | undefined {
  const fee = say.sumInKorean(deal.fee ?? deal.ceiling);
  if (!fee || !deal.hasAddOns) return fee;
  return fill('{fee}+옵션[ {addOns}]', {
    fee,
    addOns: register === 'title' ? undefined : say.sumInKorean(deal.addOns),
  });
}

function termSlots(deal: Deal): Slots {
  const { kind, step, mood, timing } = deal;
  const loan = deal.basis === 'loan';
  const settled = !mood && (step === 'done' || step === 'agreed');
  const firm =
    settled || (mood === 'set' && reaches(step, 'agreed')) || phaseOf(step) === 'medical';
  const arrives =
    (kind === 'move' || kind === 'appointment') &&
    step !== 'hasClause' &&
    !isHalted(deal) &&
    timing !== 'immediate' &&
    !deal.buyClause &&
    !(loan && timing !== 'january');
  const time =
    arrives && !(step === 'done' && !mood) ? say.timeInKorean(timing, deal.timingYear) : undefined;
  return {
    feeName: `${firm ? (deal.feeReported ? '알려진 ' : '') : '거론되는 '}${loan || kind !== 'move' ? '계약 규모' : '이적료'}`,
    fee: STEPS_WITH_SUM.has(step) ? undefined : say.sumInKorean(deal.fee ?? deal.ceiling),
    addOns: say.sumInKorean(deal.addOns),
    extras: flag(deal.hasAddOns, '옵션'),
    ceiling: deal.fee && say.sumInKorean(deal.ceiling),
    record: flag(deal.clubRecord, '구단 역대 최고액'),
    undisclosed: flag(deal.price === 'undisclosed', '이적료'),
    free: flag(
      deal.price === 'free' && !(step === 'done' && !mood),
      firm ? '자유계약이다' : '자유계약이 거론된다',
    ),
    period: flag(hasPeriod(deal), `${firm ? '' : '거론되는 '}${loan ? '임대' : '계약'} 기간`),
    length: lengthInKorean(deal),
    until: say.untilInKorean(deal),
    extension: flag(deal.extraYear, '연장 옵션'),
    buyClause: deal.buyClause && BUY_CLAUSES[deal.buyClause],
    noBuyClause: flag(deal.buyClause === 'none', BUY_CLAUSES.option),
    buyFee: say.sumInKorean(deal.buyFee),
    loanFee: say.sumInKorean(deal.loanFee),
    releaseClause: step === 'hasClause' ? undefined : say.sumInKorean(deal.releaseClause),
    sellOn: flag(deal.hasSellOn, '셀온 조항'),
    percent: deal.sellOnPercent?.toString(),
    wage: say.sumInKorean(deal.weeklyWage),
    condition: deal.condition && CONDITIONS[deal.condition],
    predecessor: isDeparture(kind) ? undefined : say.personName(deal.predecessor, 'sentence'),
    succession: kind === 'move' ? '대체자로 거론된다' : settled ? '후임이다' : '후임 자리다',
    timeName: firm ? '합류 시기' : '거론되는 시기',
    time: time && (timing === 'seasonEnd' || timing === 'expiry' ? `${time} 후` : time),
  };
}

const PRICE = [
  '{feeName:은} {fee}에 옵션 {addOns:이} 붙는 조건이다',
  '{feeName:은} {fee}에 {extras:이} 붙는 조건이다',
  '{feeName:은} {fee}이며 {ceiling}까지 오를 수 있다',
  '{feeName:은} [{record}인 ]{fee:이다}',
  '{feeName:은} {record}이다',
  '{undisclosed}는 공개되지 않았다',
  '이적료가 없는 {free}',
].join(' | ');

const CIRCUMSTANCES = ['{timeName}는 {time:이다}', '{predecessor}의 {succession}'];

const OTHER_TERMS = [
  '[{buyFee}의 ]{buyClause:이} 포함됐다 | {noBuyClause}은 없다',
  '{period}은 {until} {length:이다} | {period}은 {until}다 | {period}은 {length:이다}',
  '{extension}이 포함됐다',
  '임대료는 {loanFee:이다}',
  '바이아웃 금액은 {releaseClause:이다}',
  '[{percent}% ]{sellOn}이 붙었다',
  '주급은 {wage:이다}',
  '{condition} 절차가 남아 있다',
];

/** One sentence for the price, and one for each other term. */
export function termSentences(deal: Deal): Record<'price' | 'circumstances' | 'others', string[]> {
  const slots = isNegative(deal) ? {} : termSlots(deal);
  return {
    price: fillEach([PRICE], slots),
    circumstances: fillEach(CIRCUMSTANCES, slots),
    others: fillEach(OTHER_TERMS, slots),
  };
}
