import type { DealStep } from '@/server/ingest/understand/events/kinds';
import { stated, type Pair, type Wording } from './moods';

const NO_TALKS: Pair = [
  '{deal} [{bid} ]협상 없어',
  '[{across:와} ]{deal} [{bid} ]협상을 하고 있지 않다',
];
const IN_RACE: Pair = ['{deal} 경쟁', '{deal} 경쟁을 벌이고 있다'];
const RESOLVED: Pair = ['{noun} 방침', '{stem}할 방침이다'];
const A_BID = '{deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을';
const NO_BID: Pair = [
  '{name} 영입 [{bid} ]제안 안 했다',
  '{deal:을} 위한 [{bid} ]제안을 하지 않았다',
];

export const AGREED: Wording = {
  label: '합의',
  noun: '{deal} [{agreement} ]합의',
  stem: '[{across:와} ]{deal}에 [{agreed} ]합의',
  as: {
    not: ['{noun} 없어', '{stem}하지 않았다'],
    notYet: ['{noun}는 아직', '아직 {stem}하지 않았다'],
  },
};

/** `{deal}` is the aim's noun and `{act}` its stem. */
export const STEPS: Record<DealStep, Wording> = {
  linked: {
    label: '이적설',
    noun: '{deal}설',
    as: { fact: ['{noun}', '의 {noun}이 제기됐다'], denied: ['{noun} 일축', '{noun}을 일축했다'] },
  },
  monitoring: stated('{person} 주시', '{person:을} 주시하고 있다', '주시'),
  interest: {
    label: '관심',
    noun: '{deal} 관심',
    as: {
      fact: ['{deal}에 관심', '{deal}에 관심을 보이고 있다'],
      not: ['{deal}에 관심 없어', '{deal}에 관심이 없다'],
      denied: ['{deal} 관심설 부인', '{deal}에 관심이 있다는 설을 부인했다'],
      preparing: ['{deal} 추진 채비', '{deal}에 나설 채비를 하고 있다'],
      set: ['{deal} 추진 전망', '{deal}에 나설 전망이다'],
    },
  },
  shortlisted: stated('{deal} 검토', '{deal:을} 후보로 검토하고 있다', '후보'),
  target: {
    label: '영입 추진',
    noun: '{deal} 추진',
    stem: '{deal:을} 추진',
    as: {
      fact: ['{deal} 노린다', '{deal:을} 노리고 있다'],
      set: ['{deal} 나선다', '{deal}에 나설 예정이다'],
      preparing: ['{deal} 채비', '{deal}에 나설 채비를 하고 있다'],
      trying: ['{deal} 추진', '{deal:을} 추진하고 있다'],
      considering: ['{deal} 검토', '{deal:을} 검토하고 있다'],
      willNot: ['{deal} 추진 안 한다', '{deal:을} 추진하지 않기로 했다'],
      not: ['{deal} 추진 안 해', '{deal:을} 추진하고 있지 않다'],
    },
  },
  topTarget: stated(
    '{person} 최우선 타깃 낙점',
    '{deal:을} 최우선 목표로 삼고 있다',
    '최우선 타깃',
  ),
  joinedRace: { label: '영입 경쟁', noun: '{deal} 경쟁 가세', stem: '{deal} 경쟁에 가세' },
  inRace: {
    label: '영입 경쟁',
    noun: '{deal} 경쟁',
    stem: '{deal} 경쟁에 참여',
    as: {
      fact: IN_RACE,
      set: ['{deal} 경쟁 예고', '{deal} 경쟁을 벌일 전망이다'],
      preparing: ['{deal} 경쟁 가세 채비', '{deal} 경쟁에 뛰어들 채비를 하고 있다'],
      not: ['{deal} 경쟁 불참', '{deal} 경쟁에 참여하고 있지 않다'],
    },
  },
  leadingRace: stated('{deal} 경쟁 선두', '{deal} 경쟁에서 앞서 있다', '경쟁 선두'),
  wonRace: {
    label: '경쟁 승리',
    noun: '{deal} 경쟁 승리',
    stem: '{deal} 경쟁에서 승리',
    as: {
      close: ['{deal} 경쟁 우위', '{deal} 경쟁에서 승리에 다가섰다'],
      set: ['{noun} 눈앞', '{noun}를 눈앞에 뒀다'],
      trying: IN_RACE,
      wanting: IN_RACE,
    },
  },
  valued: {
    label: '몸값 책정',
    noun: '{name} 몸값 {fee} 책정',
    stem: '{person}의 몸값을 {fee:으로} 책정',
    as: { set: ['{name} 몸값 {fee} 요구 방침', '{person}의 이적료로 {fee:을} 요구할 방침이다'] },
  },
  priced: stated('{name} 몸값 책정', '{person}의 몸값을 책정했다'),
  chose: stated('{to}행 선택', '{to}행을 택했다', '행선지 선택'),
  blocked: stated('{deal} 불허', '{deal:을} 허락하지 않았다', '이적 불허'),
  courted: stated('{suitors} 관심', '{suitors}의 관심을 받고 있다'),
  missedOut: { label: '영입 실패', noun: '{deal} 실패', stem: '{deal}에 실패' },
  offered: stated('{name} 영입 제의받아', '{person} 영입을 제의받았다'),
  notForSale: stated('{name} 판매 불가', '{person:을} 팔지 않겠다는 입장이다', '판매 불가'),
  requested: { label: '요청', noun: '{deal} 요청', stem: '{deal:을} 요청' },
  enquiry: { label: '문의', noun: '{deal} 문의', stem: '[{across}에 ]{deal:을} 문의' },
  contact: {
    label: '접촉',
    noun: '{deal} 위해 접촉',
    stem: '{deal:을} 위해 [{across:와} ]접촉',
    as: {
      preparing: ['{deal} 타진 준비', '{deal} 타진을 준비하고 있다'],
      notYet: ['{deal} 접촉은 아직', '아직 {stem}하지 않았다'],
      not: ['{deal} 접촉 없어', '{stem}하지 않았다'],
    },
  },
  talks: {
    label: '협상',
    noun: '{deal} 협상',
    stem: '[{across:와} ]{deal:을} 두고 협상',
    as: { fact: ['{deal} 협상', '[{across:와} ]{deal} 협상을 진행하고 있다'], not: NO_TALKS },
  },
  talksHeld: { label: '논의', noun: '{deal} 논의', stem: '[{across:와} ]{deal:을} 논의' },
  advancedTalks: stated(
    '{deal} 협상 진전',
    '[{across:와} ]{deal} 협상에서 상당한 진전을 이뤘다',
    '협상 진전',
  ),
  bid: {
    label: '제안',
    noun: '{deal}에 {fee} 제안 | {deal} [{bid} ]제안',
    stem: '{deal:을} 위해 {fee} 규모의 {bid} 제안을 전달 | {deal:을} 위해 {fee:을} 제안 | {deal:을} 위한 {bid} 제안을 전달 | {deal:을} 제안',
    as: {
      not: NO_BID,
      preparing: ['{noun} 준비', `${A_BID} 준비하고 있다`],
      considering: ['{noun} 검토', `${A_BID} 검토하고 있다`],
      trying: ['{noun} 추진', `${A_BID} 추진하고 있다`],
    },
  },
  bidReceived: {
    label: '제안',
    noun: '{name} 영입 제안',
    as: {
      fact: ['{noun} 받아', '[{to:으로}부터 ]{person} 영입 제안을 받았다'],
      expected: ['{noun} 예상', '[{to:으로}부터 ]{person} 영입 제안이 올 것으로 보고 있다'],
    },
  },
  bidRejected: {
    label: '제안 거절',
    noun: '[{to}의 ]{name} 영입 제안 거절',
    stem: '{person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 거절',
    as: { wanting: RESOLVED, set: RESOLVED },
  },
  bidAccepted: {
    label: '제안 수락',
    noun: '[{to}의 ]{name} 영입 제안 수락',
    stem: '{person}에 대한 [{to}의 ][{fee} 규모 ][{bid} ]영입 제안을 수락',
  },
  rebuffed: {
    label: '타진 거절',
    noun: '[{to}의 ]{name} 영입 타진 거절',
    stem: '{person}에 대한 [{to}의 ]영입 타진을 거절',
    as: { wanting: RESOLVED },
  },
  hijacking: {
    label: '하이재킹 시도',
    noun: '{name} 하이재킹 시도',
    stem: '{person} 하이재킹을 시도',
    as: { fact: ['{noun}', '{person} 하이재킹에 나섰다'], trying: ['{noun}', '{stem}하고 있다'] },
  },
  hasClause: stated('{clause} 바이아웃 보유', '{clause}의 바이아웃 조항을 갖고 있다'),
  papersSigned: stated(
    '{deal} 서류 작업 완료',
    '[{across:와} ]{deal} 서류 작업을 마쳤다',
    '서류 완료',
  ),
  clauseTriggered: {
    label: '바이아웃 발동',
    noun: '{name} 바이아웃 발동',
    stem: '{person}의 바이아웃 조항을 발동',
  },
  agreed: AGREED,
  personalTerms: {
    label: '개인 합의',
    noun: '{other:와} 개인 합의',
    stem: '{other:와} 개인 조건에 합의',
  },
  medical: {
    label: '메디컬',
    noun: '[{to} ]메디컬',
    as: {
      fact: ['[{to} ]메디컬 예정', '[{day} ][{to} ]메디컬을 받는다'],
      set: ['[{to} ]메디컬 예정', '[{day} ][{to} ]메디컬을 받을 예정이다'],
      preparing: ['[{to} ]메디컬 준비', '[{to} ]메디컬을 준비하고 있다'],
      expected: ['[{to} ]메디컬 전망', '[{day} ][{to} ]메디컬을 받을 것으로 보인다'],
    },
  },
  medicalUnderWay: stated('[{to} ]메디컬 진행 중', '[{to} ]메디컬을 받고 있다', '메디컬 진행'),
  medicalTaken: stated('[{to} ]메디컬 진행', '[{to} ]메디컬을 받았다', '메디컬 진행'),
  medicalPassed: stated('[{to} ]메디컬 완료', '[{to} ]메디컬을 마쳤다', '메디컬 완료'),
  medicalFailed: stated('[{to} ]메디컬 탈락', '[{to} ]메디컬을 통과하지 못했다', '메디컬 탈락'),
  done: { noun: '{deal}', stem: '{act}' },
  refused: { label: '거절', noun: '{deal} 거절', stem: '{deal:을} 거절' },
  cooled: stated('{deal} 관심 식어', '{deal}에 대한 관심을 줄였다', '관심 식어'),
  withdrew: { label: '포기', noun: '{deal} 포기', stem: '{deal:을} 포기' },
  stalled: stated('{deal} 답보', '{deal}에 진전을 보지 못하고 있다', '답보'),
  inDoubt: stated('{deal} 불투명', '의 {deal:이} 불투명해졌다', '불투명'),
  collapsed: {
    label: '무산',
    noun: '{deal} 무산',
    as: {
      fact: ['{deal} 무산', '의 {deal:이} 무산됐다'],
      could: ['{deal} 무산 가능성', '의 {deal:이} 무산될 가능성이 있다'],
      close: ['{deal} 무산 위기', '의 {deal:이} 무산될 위기에 놓였다'],
    },
  },
};
