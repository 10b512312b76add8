import type { Claim, Facts } from '@/server/ingest/understand/events/event';
import { personName, sumInKorean } from './names';
import { fill, fillEach, type Slots } from './template';

/** At these steps the first sentence holds the sum, as a bid or a valuation. */
export const STEPS_WITH_SUM = new Set<Claim['step']>([
  'bid',
  'bidRejected',
  'bidAccepted',
  'valued',
  'priceCut',
]);

const flag = (condition: unknown, text = ' '): string | undefined => (condition ? text : undefined);

export function untilInKorean({ untilYear, untilKo }: Facts): string | undefined {
  const year = untilYear?.toString();
  return fill('{year}년[ {untilKo}]까지 | {untilKo}까지', { year, untilKo });
}

export function lengthInKorean({ years, months, seasonLong }: Facts): string | undefined {
  if (years) return years % 1 === 0.5 ? `${Math.floor(years)}년 6개월` : `${years}년`;
  return months ? `${months}개월` : flag(seasonLong, '한 시즌');
}

/** The fee with its add-ons, which are never summed. */
export function feeInKorean(claim: Facts, register: 'title' | 'sentence'): string | undefined {
  const fee = sumInKorean(claim.fee ?? claim.ceiling);
  if (!fee || !claim.hasAddOns) return fee;
  if (register === 'title') return `${fee}+옵션`;
  return fill('{fee}+옵션 {addOns} | {fee}+옵션', { fee, addOns: sumInKorean(claim.addOns) });
}

export const BUY_CLAUSES = {
  option: '완전 영입 옵션',
  obligation: '의무 영입 조항',
  conditional: '조건부 의무 영입 조항',
  none: undefined,
};

function termSlots(claim: Claim): Slots {
  const loan = claim.basis === 'loan';
  const settled = !claim.mood && (claim.step === 'done' || claim.step === 'agreed');
  const firm = settled || claim.mood === 'set' || claim.step?.startsWith('medical');
  const feeName = loan || claim.kind !== 'move' ? '계약 규모' : '이적료';
  return {
    feeName: `${firm ? (claim.feeReported ? '알려진 ' : '') : '거론되는 '}${feeName}`,
    fee: STEPS_WITH_SUM.has(claim.step) ? undefined : sumInKorean(claim.fee ?? claim.ceiling),
    addOns: STEPS_WITH_SUM.has(claim.step) ? undefined : sumInKorean(claim.addOns),
    extras: flag(claim.hasAddOns, '옵션'),
    ceiling: claim.fee && sumInKorean(claim.ceiling),
    record: flag(claim.clubRecord, '구단 역대 최고액'),
    undisclosed: flag(claim.price === 'undisclosed', '이적료'),
    free: flag(claim.price === 'free' && !(claim.step === 'done' && !claim.mood), '자유계약'),
    isOrMayBe: firm ? '이다' : '이 거론된다',
    period: loan ? '임대 기간' : '계약 기간',
    length: lengthInKorean(claim),
    until: untilInKorean(claim),
    extension: flag(claim.extraYear, '연장 옵션'),
    buyClause: claim.buyClause && BUY_CLAUSES[claim.buyClause],
    noBuyClause: flag(claim.buyClause === 'none', BUY_CLAUSES.option),
    buyFee: sumInKorean(claim.buyFee),
    loanFee: sumInKorean(claim.loanFee),
    releaseClause: claim.step === 'hasClause' ? undefined : sumInKorean(claim.releaseClause),
    sellOn: flag(claim.hasSellOn, '셀온 조항'),
    percent: claim.sellOnPercent?.toString(),
    wage: sumInKorean(claim.weeklyWage),
    condition: claim.conditionKo,
    predecessor:
      claim.kind === 'appointment' ? personName(claim.predecessor, 'sentence') : undefined,
    succession: settled ? '후임이다' : '후임 자리다',
    window:
      claim.kind === 'move' && !settled && claim.lead !== 'seller' && claim.step !== 'hasClause'
        ? claim.windowKo
        : undefined,
  };
}

const PRICE = [
  [
    '{feeName:은} {fee}에 옵션 {addOns:이} 붙는 조건이다',
    '{feeName:은} {fee}에 {extras:이} 붙는 조건이다',
    '{feeName:은} {fee}이며 {ceiling}까지 오를 수 있다',
    '{feeName:은} {record}인 {fee}다',
    '{feeName:은} {fee}다',
    '{feeName:은} {record}이다',
    '{undisclosed}는 공개되지 않았다',
    '이적료가 없는 {free}{isOrMayBe}',
  ].join(' | '),
];

const OTHER_TERMS = [
  '[{buyFee}의 ]{buyClause:이} 포함됐다 | {noBuyClause}은 없다',
  '{period}은 {until} {length}이다 | {period}은 {until}다 | {period}은 {length}이다',
  '{extension}이 포함됐다',
  '임대료는 {loanFee}다',
  '바이아웃 금액은 {releaseClause}다',
  '[{percent}% ]{sellOn}이 붙었다',
  '주급은 {wage}다',
  '{predecessor}의 {succession}',
  '{condition} 절차가 남아 있다',
  '거론되는 시기는 {window} 이적시장이다',
];

/** One sentence for the price, and one for each other term. */
export function termSentences(claim: Claim): { price: string[]; others: string[] } {
  const slots = termSlots(claim);
  const mend = (sentence: string): string => sentence.replace(/이상다$/, '이상이다');
  return {
    price: fillEach(PRICE, slots).map(mend),
    others: fillEach(OTHER_TERMS, slots).map(mend),
  };
}
