import type { Claim } from '@/server/ingest/understand/events/event';
import type { NoticeStep } from '@/server/ingest/understand/events/season';
import type { Pair, Wording } from './moods';

/** Something that is done to the subject: its noun, its past, and the form that takes 예정. */
const passive = (noun: string, past: string, future: string): Wording => ({
  noun,
  as: {
    fact: ['{noun}', past],
    could: ['{noun} 가능성', `${future} 가능성이 있다`],
    set: ['{noun} 예정', `${future} 예정이다`],
    expected: ['{noun} 전망', `${future} 것으로 보인다`],
    unlikely: ['{noun} 가능성 낮아', `${future} 가능성은 낮다`],
  },
});
const befalls = (noun: string, lead: string, past: string, future: string): Wording =>
  passive(noun, lead + past, lead + future);
const stated = (...fact: Pair): Wording => ({ noun: fact[0], as: { fact } });

const FROM_BODY = '[{offence:으로} ][{body:으로}부터 ]';

export const SANCTIONS: Partial<Record<Claim['kind'], Wording>> = {
  ban: befalls('[{time} ]{ban} 징계', `${FROM_BODY}[{time} ]{ban} 징계를 `, '받았다', '받을'),
  charge: befalls(
    '{offence} 혐의로 회부 | [{body} ]징계 절차 회부',
    '[{offence} 혐의로 ][{body} ]징계 절차에 ',
    '회부됐다',
    '회부될',
  ),
  fine: befalls(
    '벌금 {fine} | [{body} ]벌금 징계',
    `${FROM_BODY}{penalty:을} `,
    '부과받았다',
    '부과받을',
  ),
  deduction: befalls(
    '승점 {count}점 삭감',
    `${FROM_BODY}승점 {count}점 삭감 징계를 `,
    '받았다',
    '받을',
  ),
  leftOut: befalls(
    '[{occasion} ]명단 제외',
    '[{harm:으로} ][{day} ][{occasion} ]{squad}에서 ',
    '빠졌다',
    '빠질',
  ),
  award: stated('{award} 수상', '{award:을} 수상했다'),
  redCard: stated('[{occasion} ]퇴장', '[{occasion}에서 ][{offence:으로} ]퇴장당했다'),
  death: stated('[{age}세로 ]별세', '[{age}세를 일기로 ]세상을 떠났다'),
};

const SQUAD = '{country} [{competition} ]대표팀';

export const NOTICES: Record<NoticeStep, Wording> = {
  calledUp: befalls(`${SQUAD} [{first} ]발탁`, `${SQUAD}에 [{firstly} ]`, '발탁됐다', '발탁될'),
  notCalledUp: befalls(`${SQUAD} 명단 제외`, `${SQUAD} 명단에서 `, '빠졌다', '빠질'),
  leftCountry: { noun: '[{country} ]대표팀 은퇴', stem: '[{country} ]대표팀에서 은퇴' },
  appealing: {
    noun: '{matter} 항소',
    as: {
      fact: ['{noun}', '의 {matter}에 대한 항소가 제기됐다'],
      set: ['{noun} 예정', '의 {matter}에 대한 항소가 제기될 예정이다'],
      considering: ['{noun} 검토', '의 {matter}에 대한 항소가 검토되고 있다'],
      willNot: ['{noun} 없다', '의 {matter}에 대한 항소는 제기되지 않는다'],
    },
  },
  appealLost: stated('{matter} 항소 기각', '의 {matter}에 대한 항소가 기각됐다'),
  appealWon: stated('{matter} 취소', '의 {matter:이} 취소됐다'),
  avoidedBan: {
    noun: '{matter}',
    as: {
      fact: ['{matter} 피했다', '{matter:을} 피했다'],
      set: ['{matter} 피할 듯', '{matter:을} 피할 전망이다'],
    },
  },
  suspendedFor: stated('징계로 {occasion} 결장', '출전 정지 징계로 {occasion}에 나서지 못한다'),
  warned: stated('{body} 경고 조치', '{body:으로}부터 경고 조치를 받았다'),
  cleared: stated('{offence} 혐의 벗어', '{offence} 혐의를 벗었다'),
  complained: {
    noun: '{body}에 {matter} 관련 항의',
    stem: '{matter} 문제로 {body}에 항의',
  },
  queriedReferees: stated('{body}에 판정 문제 제기', '판정과 관련해 {body}에 문제를 제기했다'),
  backed: stated('구단 신임 유지', '구단의 신임을 받고 있다'),
  underPressure: stated('거취 압박', '거취를 두고 압박을 받고 있다'),
  jobAtRisk: stated('경질 위기', '경질 위기에 놓였다'),
  namedCaptain: befalls('주장 선임', '주장으로 ', '선임됐다', '선임될'),
  staysCaptain: {
    noun: '주장직 유지',
    as: { fact: ['{noun}', '주장직을 유지한다'], set: ['{noun}', '주장직을 유지한다'] },
  },
  staysInJob: {
    noun: '유임',
    as: {
      set: ['유임', '계속 팀을 이끈다'],
      expected: ['유임 전망', '계속 팀을 이끌 것으로 보인다'],
    },
  },
  lostCaptaincy: befalls('주장직 박탈', '주장직을 ', '박탈당했다', '박탈당할'),
  nominated: stated('{award} 후보', '{award} 후보에 올랐다'),
  setRecord: stated('{competition} {record}', '{competition} 역대 {record} 기록을 세웠다'),
  postponed: passive('{opponent}전 연기', '의 {opponent}전이 연기됐다', '의 {opponent}전이 연기될'),
  rescheduled: stated(
    '{opponent}전 {date:으로} 변경',
    '의 [{competition} ]{opponent}전 일정이 {date}(현지 시간)로 바뀌었다',
  ),
  invested: stated('구단주 측 {investment} 투입', '구단주 측으로부터 {investment:을} 투자받았다'),
  champions: stated('{competition} 우승', '{competition} 우승을 차지했다'),
  relegated: stated('강등 확정', '의 강등이 확정됐다'),
  promoted: stated('{competition} 승격', '{competition} 승격을 확정했다'),
  qualified: stated('{competition} 진출 확정', '{competition} 진출을 확정했다'),
};
