import type { Fee, Highlight } from '@/contract/schemas/highlight';
import { clubRef } from '@/server/ingest/glossary';
import type { Claim } from '@/server/ingest/understand/events/event';
import { isNegative, type DealStep, type Kind } from '@/server/ingest/understand/events/kinds';
import { isAnnounced } from '@/server/ingest/understand/events/event-facts';
import { amountParts } from '../korean';
import { lengthInKorean, untilInKorean } from './deal-terms';
import { tell } from './moods';
import { BOUND_WORDS, personName } from './names';
import { fill } from './template';

const HALTED = new Set<Claim['step']>([
  'bidRejected',
  'rebuffed',
  'medicalFailed',
  'refused',
  'cooled',
  'withdrew',
  'missedOut',
  'stalled',
  'collapsed',
  'notForSale',
  'blocked',
]);

export const isHalted = (claim: Claim): boolean => HALTED.has(claim.step) || isNegative(claim);

/** Each step as a reel labels it. A step that is missing here gets no move layout. */
const STATES: Partial<Record<DealStep, string>> = {
  linked: '이적설',
  monitoring: '주시',
  interest: '관심',
  shortlisted: '영입 후보',
  target: '영입 추진',
  topTarget: '최우선 타깃',
  joinedRace: '영입 경쟁',
  inRace: '영입 경쟁',
  leadingRace: '경쟁 선두',
  wonRace: '경쟁 승리',
  hijacking: '하이재킹 시도',
  chose: '행선지 선택',
  enquiry: '문의',
  contact: '접촉',
  talks: '협상',
  talksHeld: '논의',
  advancedTalks: '협상 진전',
  bid: '제안',
  bidReceived: '제안',
  bidRejected: '제안 거절',
  bidAccepted: '제안 수락',
  rebuffed: '타진 거절',
  clauseTriggered: '바이아웃 발동',
  agreed: '합의',
  papersSigned: '서류 완료',
  personalTerms: '개인 합의',
  medical: '메디컬',
  medicalUnderWay: '메디컬 진행',
  medicalTaken: '메디컬 진행',
  medicalPassed: '메디컬 완료',
  medicalFailed: '메디컬 탈락',
  done: '이적',
  refused: '이적 거절',
  cooled: '관심 식어',
  withdrew: '영입 포기',
  missedOut: '영입 실패',
  stalled: '답보',
  inDoubt: '불투명',
  collapsed: '무산',
};

function stateOf({ step, mood, agreementKo }: Claim): string | undefined {
  const noun = [step === 'agreed' && agreementKo, STATES[step as DealStep]]
    .filter(Boolean)
    .join(' ');
  if (step === 'done' && !mood) return '이적 완료';
  if (step === 'done' && mood === 'set') return '이적 임박';
  if (noun && mood === 'not') return `${noun} 없음`;
  return tell({ noun, stem: noun }, mood, { title: {}, sentence: {} })?.[0];
}

function feeOf({ basis, fee, ceiling, hasAddOns }: Claim): Fee | null {
  const sum = fee ?? ceiling;
  if (!sum || basis === 'loan') return null;
  const partial = sum.bound === 'exact' && fee && (hasAddOns ?? ceiling);
  return {
    qualifier: BOUND_WORDS[partial ? 'initial' : sum.bound] || null,
    ...amountParts(sum.amount),
  };
}

const ANNOUNCED: Partial<Record<Kind, string>> = {
  move: '영입',
  contract: '재계약',
  appointment: '선임',
};

/** A layout for one person and one destination, or none. */
export function dealHighlight(claim: Claim): Highlight | null {
  const { kind, to, from } = claim;
  const person = personName(claim.person, 'sentence');
  const club = (kind === 'contract' ? claim.club : to)?.entry;
  if (!person || !club || claim.otherPeople || claim.otherClubs?.length) return null;
  const loan = claim.basis === 'loan';
  const action = ANNOUNCED[kind];
  if (isAnnounced(claim) && action) {
    const terms =
      untilInKorean(claim) ??
      fill(loan ? '{length} 임대' : '{length} 계약', { length: lengthInKorean(claim) }) ??
      null;
    return {
      kind: 'official',
      person,
      club: clubRef(club),
      action: loan ? `임대 ${action}` : action,
      terms,
    };
  }
  const state = stateOf(claim);
  if (kind !== 'move' || !state) return null;
  return {
    kind: 'move',
    person,
    from: from?.entry ? clubRef(from.entry) : null,
    to: clubRef(club),
    fee: feeOf(claim),
    loan,
    state,
    halted: isHalted(claim),
  };
}
