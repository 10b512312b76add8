import type { Absence, Deal, Notice, Span, Sum } from '@/server/ingest/understand/events/event';
import type * as Kinds from '@/server/ingest/understand/events/kinds';

/** The Korean for each value of the reader's closed lists. The types keep the two in step. */
type Korean<Value> = Record<NonNullable<Value> & string, string>;

export const POSITIONS: Korean<Kinds.Position> = {
  goalkeeper: '골키퍼',
  defender: '수비수',
  centreBack: '센터백',
  fullBack: '풀백',
  leftBack: '왼쪽 풀백',
  rightBack: '오른쪽 풀백',
  wingBack: '윙백',
  midfielder: '미드필더',
  winger: '윙어',
  forward: '공격수',
  captain: '주장',
  prospect: '유망주',
};
export const JOBS: Korean<Kinds.Job> = {
  manager: '감독',
  interim: '임시 감독',
  assistant: '수석 코치',
  coach: '코치',
  goalkeepingCoach: '골키퍼 코치',
  setPieceCoach: '세트피스 코치',
  sportingDirector: '단장',
  technicalDirector: '기술 이사',
  footballChief: '축구 부문 최고책임자',
  chiefExecutive: '최고경영자',
  chairman: '회장',
  owner: '구단주',
  coOwner: '공동 구단주',
};
export const BODY_PARTS: Korean<Kinds.BodyPart> = {
  hamstring: '햄스트링',
  knee: '무릎',
  ankle: '발목',
  calf: '종아리',
  groin: '사타구니',
  thigh: '허벅지',
  foot: '발',
  toe: '발가락',
  hip: '고관절',
  back: '허리',
  shoulder: '어깨',
  wrist: '손목',
  arm: '팔',
  hand: '손',
  leg: '다리',
  head: '머리',
  neck: '목',
  jaw: '턱',
  rib: '갈비뼈',
  shin: '정강이',
  hernia: '탈장',
  muscle: '근육',
  achilles: '아킬레스건',
  metatarsal: '중족골',
  meniscus: '반월판',
  acl: '전방 십자인대',
  'knee ligament': '무릎 인대',
  'ankle ligament': '발목 인대',
};
export const HARMS: Korean<Kinds.Harm> = {
  injury: '부상',
  knock: '가벼운 부상',
  discomfort: '불편감',
  illness: '질병',
  fracture: '골절',
  tear: '파열',
  dislocation: '탈구',
  concussion: '뇌진탕',
};
export const OFFENCES: Korean<Kinds.Offence> = {
  misconduct: '부적절한 행위',
  violence: '폭력 행위',
  betting: '베팅 규정 위반',
  finance: '재정 규정 위반',
  agents: '에이전트 규정 위반',
  control: '선수단 통제 실패',
  doping: '도핑',
};
export const BODIES: Korean<Notice['body']> = {
  fa: 'FA',
  uefa: 'UEFA',
  fifa: 'FIFA',
  league: '리그 사무국',
  referees: '심판 기구',
};
export const MISSING: Korean<Absence['missing']> = {
  internationals: '대표팀 경기',
  restOfTournament: '잔여 경기',
  tour: '프리시즌 투어',
};
export const BOUNDS: Korean<Sum['bound']> = {
  exact: '',
  upTo: '최대',
  about: '약',
  over: '최소',
  initial: '기본',
};
export const BASES: Korean<Deal['basis']> = { loan: '임대', permanent: '완전' };
export const QUALIFIERS: Korean<Deal['qualifier']> = {
  formal: '공식',
  first: '첫',
  second: '두 번째',
  third: '세 번째',
  improved: '상향',
  new: '추가',
  verbal: '구두',
};
export const AGREEMENTS: Korean<Deal['agreement']> = {
  verbal: '구두',
  advance: '사전',
  inPrinciple: '원칙적',
};
export const BUY_CLAUSES: Korean<Deal['buyClause']> = {
  option: '완전 영입 옵션',
  obligation: '의무 영입 조항',
  conditional: '조건부 의무 영입 조항',
  none: '',
};
export const CONDITIONS: Korean<Deal['condition']> = {
  clearance: '국제 이적 승인',
  permit: '워크퍼밋 발급',
  medical: '메디컬',
  personalTerms: '개인 합의',
};
export const ROUNDS: Korean<Kinds.Round> = {
  third: '3라운드',
  fourth: '4라운드',
  fifth: '5라운드',
  quarterFinal: '8강',
  semiFinal: '4강',
  final: '결승',
  playOff: '플레이오프',
  friendly: '친선 경기',
};
export const UNITS: Korean<Span['unit']> = {
  day: '일',
  week: '주',
  month: '개월',
  year: '년',
  season: '시즌',
  match: '경기',
};
export const SPAN_BOUNDS: Korean<Span['bound']> = {
  upTo: '최대 {span}',
  about: '약 {span}',
  atLeast: '최소 {span}',
  over: '{span} 이상',
  under: '{span} 미만',
  further: '{span} 추가',
};
export const SPELLS: Korean<Span['spell']> = {
  weeks: '수주간',
  months: '수개월간',
  long: '장기간',
  some: '당분간',
  season: '시즌 아웃',
  mostOfSeason: '시즌 대부분',
  startOfSeason: '시즌 초반',
};
export const TIMES: Korean<Exclude<Kinds.Timing | Kinds.Until, Kinds.Month>> = {
  summer: '여름',
  nextSummer: '다음 여름',
  winter: '겨울',
  seasonEnd: '시즌 종료',
  expiry: '계약 만료',
  immediate: '즉시',
  internationalBreak: 'A매치 휴식기가 끝날 때',
  newYear: '새해',
  yearEnd: '연말',
};
export const DAYS: Korean<Exclude<Kinds.Day, (typeof Kinds.WEEKDAYS)[number]>> = {
  today: '오늘(현지 시간)',
  tonight: '오늘 밤(현지 시간)',
  tomorrow: '내일(현지 시간)',
  thisWeek: '이번 주',
  nextWeek: '다음 주',
  weekend: '이번 주말',
  soon: '곧',
};
