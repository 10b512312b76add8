import type { AbsenceStep, NoticeStep } from '@/server/ingest/understand/events/kinds';
import { stated, type Wording } from './moods';

/** Something that is done to the subject: its noun, the words before its verb, its past, and the form that takes 예정. */
const befalls = (noun: string, lead: string, past: string, future: string): Wording => ({
  noun,
  as: {
    fact: ['{noun}', lead + past],
    could: ['{noun} 가능성', `${lead}${future} 가능성이 있다`],
    set: ['{noun} 예정', `${lead}${future} 예정이다`],
    expected: ['{noun} 전망', `${lead}${future} 것으로 보인다`],
    unlikely: ['{noun} 가능성 낮아', `${lead}${future} 가능성은 낮다`],
  },
});

const FROM_BODY = '[{offence:으로} ][{body:으로}부터 ]';
const SURGERY = befalls('[{part} ]수술', '{noun}을 ', '받았다', '받을');
const CAN_PLAY = (ending: string): string =>
  `[{harm}에서 회복해 ]{occasion}에 출전할 ${ending} | [{harm}에서 회복해 ]경기에 나설 ${ending}`;

export const SEASON_OVER: Wording = {
  noun: '[{harm:으로} ]시즌 아웃',
  stem: '[{harm:으로} ]남은 시즌 전체를 결장',
  as: { fact: ['{noun}', '{stem}한다'], set: ['{noun}', '{stem}할 예정이다'] },
};

export const ABSENCES: Record<AbsenceStep, Wording> = {
  injured: stated('{harm} | 부상', '의 {suspected:이} 의심된다 | {harm:을} 당했다 | 부상을 당했다'),
  out: {
    ...SEASON_OVER,
    noun: '[{harm:으로} ][{missed} ]결장',
    stem: '[{harm:으로} ]{time} 결장 | [{harm:으로} ][{occasion}에 ]결장',
  },
  doubtful: stated(
    '[{occasion} ]출전 불투명',
    '{harm:으로} [{occasion} ]출전이 불투명한 상태다 | 의 [{occasion} ]출전 여부가 불투명한 상태다',
  ),
  surgery: {
    ...SURGERY,
    as: {
      ...SURGERY.as,
      willNot: ['{noun} 안 받는다', '{noun}을 받지 않는다'],
      needed: ['{noun} 필요', '{noun}을 받아야 한다'],
    },
  },
  forcedOff: stated(
    '[{harm:으로} ]경기 도중 교체',
    '{harm:으로} 경기 도중 교체됐다 | 몸에 이상을 느껴 경기 도중 교체됐다',
  ),
  scan: { noun: '정밀 검사', as: { set: ['{noun} 예정', '[{harm:으로} ]{noun}를 받을 예정이다'] } },
  setback: stated('부상 회복 차질', '부상 회복에 차질을 빚었다'),
  missedTraining: { noun: '훈련 불참', stem: '[{harm:으로} ]훈련에 불참' },
  training: { noun: '훈련 복귀', stem: '[{harm:을} 털고 ]훈련에 복귀' },
  fit: {
    noun: '[{occasion} ]출전 가능',
    as: {
      fact: ['{noun}', CAN_PLAY('수 있다')],
      set: ['{noun}', CAN_PLAY('수 있다')],
      expected: ['{noun} 전망', CAN_PLAY('수 있을 것으로 보인다')],
      could: ['{noun}성', CAN_PLAY('가능성이 있다')],
      unlikely: ['[{occasion} ]출전 어려울 듯', CAN_PLAY('가능성은 낮다')],
    },
  },
  spared: stated('큰 부상 피했다', '큰 부상을 피했다'),
  scare: stated('[{part} ]부상 우려', '의 [{part} ]부상이 우려된다'),
  back: {
    noun: '{occasion} 복귀 | {length} 뒤 복귀 | 부상 복귀',
    stem: '[{harm:을} 털고 ]{occasion}에서 복귀 | {length} 뒤 [{harm}에서 ]복귀 | {harm}에서 복귀 | 부상에서 복귀',
    as: {
      close: ['부상 복귀 임박', '부상 복귀를 앞두고 있다'],
      trying: ['{noun} 목표', '{noun}를 목표로 하고 있다'],
    },
  },
  banned: befalls('[{time} ]{ban} 징계', `${FROM_BODY}[{time} ]{ban} 징계를 `, '받았다', '받을'),
  suspended: stated('징계로 {occasion} 결장', '출전 정지 징계로 {occasion}에 나서지 못한다'),
  sentOff: stated('[{occasion} ]퇴장', '[{occasion}에서 ]퇴장당했다'),
  withdrawn: stated('[{harm:으로} ]대표팀 하차', '[{harm:으로} ][{country} ]대표팀에서 하차했다'),
  leftOut: befalls(
    '[{occasion} ]명단 제외',
    '[{harm:으로} ][{day} ][{occasion} ]명단에서 ',
    '빠졌다',
    '빠질',
  ),
};

const SQUAD = '{country} [{competition} ]대표팀';

export const NOTICES: Record<NoticeStep, Wording> = {
  charged: befalls(
    '{offence} 혐의로 회부 | [{body} ]징계 절차 회부',
    '[{offence} 혐의로 ][{body} ]징계 절차에 ',
    '회부됐다',
    '회부될',
  ),
  fined: befalls(
    '벌금 {fine} | [{body} ]벌금 징계',
    `${FROM_BODY}[{fine}의 ]벌금을 `,
    '부과받았다',
    '부과받을',
  ),
  deducted: befalls(
    '승점 {count}점 삭감',
    `${FROM_BODY}승점 {count}점 삭감 징계를 `,
    '받았다',
    '받을',
  ),
  appealLost: stated('{verdict} 항소 기각', '의 {verdict}에 대한 항소가 기각됐다'),
  appealWon: stated('{verdict} 취소', '의 {verdict:이} 취소됐다'),
  avoidedBan: befalls('추가 징계 모면', '추가 징계를 ', '피했다', '피할'),
  complained: { noun: '{body}에 문제 제기', stem: '{body}에 문제를 제기' },
  calledUp: befalls(`${SQUAD} [{first} ]발탁`, `${SQUAD}에 [{firstly} ]`, '발탁됐다', '발탁될'),
  notCalledUp: befalls(`${SQUAD} 명단 제외`, `${SQUAD} 명단에서 `, '빠졌다', '빠질'),
  leftCountry: { noun: '[{country} ]대표팀 은퇴', stem: '[{country} ]대표팀에서 은퇴' },
  backed: stated('구단 신임 유지', '구단의 신임을 받고 있다'),
  underPressure: stated('거취 압박', '거취를 두고 압박을 받고 있다'),
  jobAtRisk: stated('경질 위기', '경질 위기에 놓였다'),
  namedCaptain: befalls('주장 선임', '주장으로 ', '선임됐다', '선임될'),
  award: stated('{award} 수상', '{award:을} 수상했다'),
  died: stated('[{count}세로 ]별세', '[{count}세를 일기로 ]세상을 떠났다'),
  champions: stated('{competition} 우승', '{competition} 우승을 차지했다'),
  relegated: stated('강등 확정', '의 강등이 확정됐다'),
  promoted: stated('{competition} 승격', '{competition} 승격을 확정했다'),
  qualified: stated('{competition} 진출 확정', '{competition} 진출을 확정했다'),
};
