import type { DealKind, DealStep, Facts } from '@/server/ingest/understand/events/event';
import type { Pair, Wording } from './moods';

/** What a deal is for, seen from whoever leads the sentence: as a noun, and as a stem for 하다. */
type Aim = [noun: string, stem?: string];

export const AIMS: Record<DealKind, Partial<Record<NonNullable<Facts['lead']>, Aim>>> = {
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
  unclearDeal: {
    party: ['{person} 계약', '{person} 계약을 마무리'],
    person: ['{club:와} 계약'],
  },
  contract: { party: ['{person:와} 재계약'], person: ['[{club:와} ]재계약'] },
  appointment: {
    buyer: ['{candidate} 선임', '{person:을} [새 {job:으로} ]선임'],
    person: ['{to} [{job} ]부임', '{to} {job:으로} 부임 | {to}에 부임'],
  },
  exit: { seller: ['{person:와} 결별'], person: ['{from:와} 결별'] },
  stay: {
    person: ['[{club} ]잔류', '[{club}에 ]잔류'],
    party: ['{person} 잔류', '{person}의 잔류를 확정'],
  },
  termination: { seller: ['{person:와} 계약 해지', '{person:와}의 계약을 해지'] },
  release: { seller: ['{person} 방출', '{person:을} 방출'] },
  recall: {
    seller: ['{person} 임대 조기 복귀', '[{partner}에 ]임대 보낸 {person}의 조기 복귀를 결정'],
  },
  sacking: { seller: ['{person} 경질', '{person:을} 경질'] },
  resignation: {
    person: ['{from} {job}직 사임 | {from}에서 사임', '{from} {job}직에서 사임 | {from}에서 사임'],
  },
  retirement: { person: ['현역 은퇴', '현역에서 은퇴'] },
};

const state = (...fact: Pair): Wording => ({ noun: fact[0], as: { fact } });

const NO_TALKS: Pair = [
  '{deal} [{bid} ]협상 없어',
  '[{across:와} ]{deal} [{bid} ]협상을 하고 있지 않다',
];
const NO_BID: Pair = [
  '{name} 영입 [{bid} ]제안 안 했다',
  '{deal:을} 위한 [{bid} ]제안을 하지 않았다',
];

const AGREED: Wording = {
  noun: '{deal} [{agreement} ]합의',
  stem: '[{across:와} ]{deal}에 [{agreed} ]합의',
  as: {
    not: ['{noun} 없어', '{stem}하지 않았다'],
    notYet: ['{noun}는 아직', '아직 {stem}하지 않았다'],
  },
};

/** `{deal}` is the aim's noun and `{act}` its stem. */
export const STEPS: Record<DealStep, Wording> = {
  linked: state('{deal}설', '{deal}설에 휩싸였다'),
  monitoring: state('{person} 주시', '{person:을} 주시하고 있다'),
  interest: {
    noun: '{deal} 관심',
    as: {
      fact: ['{deal}에 관심', '{deal}에 관심을 보이고 있다'],
      not: ['{deal}에 관심 없어', '{deal}에 관심이 없다'],
      denied: ['{deal} 관심설 부인', '{deal}에 관심이 있다는 설을 부인했다'],
      preparing: ['{deal} 추진 채비', '{deal}에 나설 채비를 하고 있다'],
      set: ['{deal} 추진 전망', '{deal}에 나설 전망이다'],
    },
  },
  shortlisted: state('{deal} 검토', '{deal:을} 후보로 검토하고 있다'),
  target: {
    noun: '{deal} 추진',
    stem: '{deal:을} 추진',
    as: {
      fact: ['{deal} 노린다', '{deal:을} 노리고 있다'],
      not: ['{deal} 추진 안 해', '{deal:을} 추진하고 있지 않다'],
    },
  },
  topTarget: state('{person} 최우선 타깃 낙점', '{deal:을} 최우선 목표로 삼고 있다'),
  joinedRace: { noun: '{deal} 경쟁 가세', stem: '{deal} 경쟁에 가세' },
  inRace: {
    noun: '{deal} 경쟁',
    stem: '{deal} 경쟁에 참여',
    as: { fact: ['{deal} 경쟁', '{deal} 경쟁을 벌이고 있다'] },
  },
  leadingRace: state('{deal} 경쟁 선두', '{deal} 경쟁에서 앞서 있다'),
  wonRace: {
    noun: '{deal} 경쟁 승리',
    stem: '{deal} 경쟁에서 승리',
    as: { set: ['{noun} 눈앞', '{noun}를 눈앞에 뒀다'] },
  },
  valued: { noun: '{name} 몸값 {fee} 책정', stem: '{person}의 몸값을 {fee:으로} 책정' },
  courted: state('{suitors} 관심', '{suitors}의 관심을 받고 있다'),
  missedOut: { noun: '{deal} 실패', stem: '{deal}에 실패' },
  offered: state('{name} 영입 제의받아', '{person} 영입을 제의받았다'),
  notForSale: state('{name} 판매 불가', '{person:을} 팔지 않겠다는 입장이다'),
  requested: { noun: '{deal} 요청', stem: '{deal:을} 요청' },
  enquiry: { noun: '{deal} 문의', stem: '[{across}에 ]{deal:을} 문의' },
  contact: {
    noun: '{deal} 위해 접촉',
    stem: '{deal:을} 위해 [{across:와} ]접촉',
    as: { not: ['{deal} 접촉 없어', '{stem}하지 않았다'] },
  },
  talks: {
    noun: '{deal} 협상',
    stem: '[{across:와} ]{deal:을} 두고 협상',
    as: { fact: ['{deal} 협상', '[{across:와} ]{deal} 협상을 진행하고 있다'], not: NO_TALKS },
  },
  talksHeld: { noun: '{deal} 논의', stem: '[{across:와} ]{deal:을} 논의' },
  advancedTalks: state('{deal} 협상 진전', '[{across:와} ]{deal} 협상에서 상당한 진전을 이뤘다'),
  bid: {
    noun: '{deal}에 {fee} 제안 | {deal} [{bid} ]제안',
    stem: '{deal:을} 위해 {fee} 규모의 {bid} 제안을 전달 | {deal:을} 위해 {fee:을} 제안 | {deal:을} 위한 {bid} 제안을 전달 | {deal:을} 제안',
    as: { not: NO_BID },
  },
  bidReceived: {
    noun: '{name} 영입 제안',
    as: {
      fact: ['{noun} 받아', '[{to}의 ]{person} 영입 제안을 받았다'],
      expected: ['{noun} 예상', '[{to}의 ]{person} 영입 제안이 올 것으로 보고 있다'],
    },
  },
  bidRejected: {
    noun: '[{to}의 ]{name} 영입 제안 거절',
    stem: '{person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 거절',
  },
  bidAccepted: {
    noun: '[{to}의 ]{name} 영입 제안 수락',
    stem: '{person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 수락',
  },
  rebuffed: {
    noun: '[{to}의 ]{name} 영입 타진 거절',
    stem: '{person}에 대한 [{to}의 ]영입 타진을 거절',
  },
  hijacking: {
    noun: '{name} 하이재킹 시도',
    stem: '{person} 하이재킹을 시도',
    as: { fact: ['{noun}', '{person} 하이재킹에 나섰다'], trying: ['{noun}', '{stem}하고 있다'] },
  },
  hasClause: state('{clause} 바이아웃 보유', '{clause}의 바이아웃 조항을 갖고 있다'),
  papersSigned: state('{deal} 서류 작업 완료', '[{across:와} ]{deal} 서류 작업을 마쳤다'),
  clauseTriggered: { noun: '{name} 바이아웃 발동', stem: '{person}의 바이아웃 조항을 발동' },
  agreed: AGREED,
  personalTerms: { noun: '{other:와} 개인 합의', stem: '{other:와} 개인 조건에 합의' },
  medical: {
    noun: '[{to} ]메디컬',
    as: {
      fact: ['[{to} ]메디컬 예정', '[{day} ][{to} ]메디컬을 받는다'],
      set: ['[{to} ]메디컬 예정', '[{day} ][{to} ]메디컬을 받을 예정이다'],
      preparing: ['[{to} ]메디컬 준비', '[{to} ]메디컬을 준비하고 있다'],
      expected: ['[{to} ]메디컬 전망', '[{day} ][{to} ]메디컬을 받을 것으로 보인다'],
    },
  },
  medicalUnderWay: state('[{to} ]메디컬 진행 중', '[{to} ]메디컬을 받고 있다'),
  medicalPassed: state('[{to} ]메디컬 완료', '[{to} ]메디컬을 마쳤다'),
  medicalFailed: state('[{to} ]메디컬 탈락', '[{to} ]메디컬을 통과하지 못했다'),
  done: { noun: '{deal}', stem: '{act}' },
  refused: { noun: '{deal} 거절', stem: '{deal:을} 거절' },
  cooled: state('{deal} 관심 식어', '{deal}에 대한 관심을 줄였다'),
  withdrew: { noun: '{deal} 포기', stem: '{deal:을} 포기' },
  stalled: state('{deal} 답보', '{deal}에 진전을 보지 못하고 있다'),
  inDoubt: state('{deal} 불투명', '의 {deal:이} 불투명해졌다'),
  collapsed: {
    noun: '{deal} 무산',
    as: {
      fact: ['{deal} 무산', '의 {deal:이} 무산됐다'],
      could: ['{deal} 무산 가능성', '의 {deal:이} 무산될 가능성이 있다'],
      close: ['{deal} 무산 위기', '의 {deal:이} 무산될 위기에 놓였다'],
    },
  },
};

/** Where the general wording of a step would be wrong or stiff, by `kind lead step`. */
export const SPECIAL_STEPS: Record<string, Wording> = {
  'move buyer done': {
    ...STEPS.done,
    as: { set: ['{deal} 임박', '{deal:을} 앞두고 있다'] },
  },
  'move person done': {
    ...STEPS.done,
    as: { set: ['{deal} 임박', '{deal:을} 앞두고 있다'] },
  },
  'move person agreed': {
    ...AGREED,
    as: { ...AGREED.as, fact: ['{noun}', '의 {deal:이} [{agreement} ]합의에 이르렀다'] },
  },
  'move party done': {
    ...STEPS.done,
    as: {
      close: ['{deal} 성사 근접', '{deal} 성사에 근접했다'],
      fact: ['{deal} 완료', '{stem}했다'],
    },
  },
  'move buyer shortlisted': state('{person} 영입 후보로 검토', '{person:을} 영입 후보에 올렸다'),
  'move buyer bidRejected': state(
    '{name} 영입 제안 거절당해',
    '{deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을 했지만 거절당했다',
  ),
  'move buyer bidAccepted': state(
    '{name} 영입 제안 수락받아',
    '{deal:을} 위해 낸 [{fee} 규모의 ]제안이 받아들여졌다',
  ),
  'move seller contact': state(
    '{to:으로}부터 {name} 영입 타진 받아',
    '{to:으로}부터 {person} 영입 의사를 전달받았다',
  ),
  'move person valued': state('몸값 {fee} 평가', '{fee}의 몸값으로 평가받고 있다'),
  'move person notForSale': state('판매 불가', '판매 불가 선수로 분류됐다'),
  'unclearDeal party talks': {
    noun: '{person:와} 협상',
    stem: '{person:와} 협상',
    as: { fact: ['{person:와} 협상', '{person:와} 협상을 진행하고 있다'] },
  },
  'unclearDeal party talksHeld': { noun: '{person:와} 논의', stem: '{person:와} 논의를 진행' },
  'unclearDeal party advancedTalks': state(
    '{person:와} 협상 진전',
    '{person:와}의 협상에서 상당한 진전을 이뤘다',
  ),
  'contract party bid': { noun: '{name}에게 재계약 제안', stem: '{person}에게 재계약을 제안' },
  'contract person refused': {
    noun: '[{club} ]재계약 거절',
    stem: '[{club}의 ]재계약 제안을 거절',
  },
  'exit seller done': {
    ...STEPS.done,
    as: { willNot: ['{name} 안 보낸다', '{person:을} 보내지 않을 방침이다'] },
  },
  'exit person requested': state('{from}에 이적 요청', '{from}에 팀을 떠나겠다고 요청했다'),
  'exit person done': {
    ...STEPS.done,
    as: {
      fact: ['{from} 떠난다', '{from:을} 떠났다'],
      set: ['{from} 떠난다', '{from:을} 떠날 예정이다'],
      expected: ['{from} 떠날 전망', '{from:을} 떠날 것으로 보인다'],
      could: ['{from} 떠날 가능성', '{from:을} 떠날 가능성이 있다'],
      wanting: ['{from} 떠나길 원해', '{from:을} 떠나기를 원하고 있다'],
      willNot: ['{from} 안 떠난다', '{from:을} 떠나지 않는다'],
      noPlan: ['{from} 떠날 계획 없어', '{from:을} 떠날 계획이 없다'],
    },
  },
  'appointment buyer shortlisted': state(
    '{candidate} 후보로 검토',
    '{person:을} [새 {job} ]후보에 올렸다',
  ),
  'appointment person shortlisted': state(
    '{to} [{job} ]후보 거론',
    '{to} [{job} ]후보로 거론되고 있다',
  ),
  'appointment person leadingRace': state(
    '{to} [{job} ]유력 후보',
    '{to}의 유력한 [{job} ]후보로 꼽히고 있다',
  ),
};
