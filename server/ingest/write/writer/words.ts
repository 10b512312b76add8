import type { Absence, Deal, Notice, Span, Sum } from '@/server/ingest/understand/events/event';
import type * as Kinds from '@/server/ingest/understand/events/kinds';

type Korean<Value> = Record<NonNullable<Value> & string, string>;
type KeyOf<Entry> = Entry extends `${infer Key}=${string}` ? Key : never;

/** A list of `value=Korean`, typed by its keys, so that a value of the reader's with no Korean does not compile. */
export const korean = <List extends string>(list: List): Korean<KeyOf<Kinds.Names<List>>> =>
  Object.fromEntries(list.split('|').map((entry) => entry.trim().split('=')));

export const POSITIONS: Korean<Kinds.Position> =
  korean(`goalkeeper=골키퍼|defender=수비수|centreBack=센터백|
  fullBack=풀백|leftBack=왼쪽 풀백|rightBack=오른쪽 풀백|wingBack=윙백|midfielder=미드필더|winger=윙어|forward=공격수|
  captain=주장|prospect=유망주`);
export const JOBS: Korean<Kinds.Job> =
  korean(`manager=감독|interim=임시 감독|assistant=수석 코치|coach=코치|
  goalkeepingCoach=골키퍼 코치|setPieceCoach=세트피스 코치|sportingDirector=단장|technicalDirector=기술 이사|
  footballChief=축구 부문 최고책임자|chiefExecutive=최고경영자|chairman=회장|owner=구단주|coOwner=공동 구단주`);
export const BODY_PARTS: Korean<Kinds.BodyPart> =
  korean(`hamstring=햄스트링|knee=무릎|ankle=발목|calf=종아리|
  groin=사타구니|thigh=허벅지|foot=발|toe=발가락|hip=고관절|back=허리|shoulder=어깨|wrist=손목|arm=팔|hand=손|
  leg=다리|head=머리|neck=목|jaw=턱|rib=갈비뼈|shin=정강이|hernia=탈장|muscle=근육|achilles=아킬레스건|
  metatarsal=중족골|meniscus=반월판|acl=전방 십자인대|knee ligament=무릎 인대|ankle ligament=발목 인대`);
export const HARMS: Korean<Kinds.Harm> =
  korean(`injury=부상|knock=가벼운 부상|discomfort=불편감|illness=질병|
  fracture=골절|tear=파열|concussion=뇌진탕`);
export const OFFENCES: Korean<Kinds.Offence> = korean(`misconduct=부적절한 행위|violence=폭력 행위|
  betting=베팅 규정 위반|finance=재정 규정 위반|agents=에이전트 규정 위반|control=선수단 통제 실패`);
export const BODIES: Korean<Notice['body']> = korean(
  `fa=FA|uefa=UEFA|league=리그 사무국|referees=심판 기구`,
);
export const MISSING: Korean<Absence['missing']> = korean(
  `internationals=대표팀 경기|restOfTournament=잔여 경기|seasonStart=새 시즌 초반`,
);
export const BOUNDS: Korean<Sum['bound']> = korean(
  `exact=|upTo=최대|about=약|over=최소|initial=기본`,
);
export const BASES: Korean<Deal['basis']> = korean(`loan=임대|permanent=완전`);
export const QUALIFIERS: Korean<Deal['qualifier']> =
  korean(`formal=공식|first=첫|second=두 번째|third=세 번째|
  improved=상향|new=추가|verbal=구두`);
export const AGREEMENTS: Korean<Deal['agreement']> = korean(
  `verbal=구두|advance=사전|inPrinciple=원칙적`,
);
export const BUY_CLAUSES: Korean<Deal['buyClause']> =
  korean(`option=완전 영입 옵션|obligation=의무 영입 조항|
  conditional=조건부 의무 영입 조항|none=`);
export const CONDITIONS: Korean<Deal['condition']> =
  korean(`clearance=국제 이적 승인|permit=워크퍼밋 발급|
  medical=메디컬|personalTerms=개인 합의`);
export const ROUNDS: Korean<Kinds.Round> =
  korean(`third=3라운드|fourth=4라운드|fifth=5라운드|quarterFinal=8강|
  semiFinal=4강|final=결승|playOff=플레이오프|friendly=친선 경기`);
export const UNITS: Korean<Span['unit']> = korean(
  `day=일|week=주|month=개월|year=년|season=시즌|match=경기`,
);
export const SPAN_BOUNDS: Korean<Span['bound']> =
  korean(`upTo=최대 {span}|about=약 {span}|atLeast=최소 {span}|
  over={span} 이상|under={span} 미만|further={span} 추가`);
export const SPELLS: Korean<Span['spell']> =
  korean(`weeks=수주간|months=수개월간|long=장기간|some=당분간|
  season=시즌 아웃`);
export const TIMES: Korean<Exclude<Kinds.Timing | Kinds.Until, Kinds.Month>> = korean(`summer=여름|
  nextSummer=다음 여름|seasonEnd=시즌 종료|lateSeason=시즌 막판|expiry=계약 만료|immediate=즉시|internationalBreak=A매치 휴식기가 끝날 때|
  newYear=새해`);
export const DAYS: Korean<Exclude<Kinds.Day, (typeof Kinds.WEEKDAYS)[number]>> =
  korean(`today=오늘(현지 시간)|
  tonight=오늘 밤(현지 시간)|tomorrow=내일(현지 시간)|thisWeek=이번 주|nextWeek=다음 주|weekend=이번 주말|soon=곧`);
/** A step alone, as a reel labels it. One that is missing here gets no picture. */
export const LABELS: Partial<Korean<Kinds.DealStep>> =
  korean(`linked=이적설|monitoring=주시|interest=관심|shortlisted=후보|
  target=영입 추진|topTarget=최우선 타깃|joinedRace=영입 경쟁|inRace=영입 경쟁|leadingRace=경쟁 선두|
  wonRace=경쟁 승리|valued=몸값 책정|chose=행선지 선택|missedOut=영입 실패|notForSale=판매 불가|requested=요청|
  enquiry=문의|contact=접촉|talks=협상|talksHeld=논의|advancedTalks=협상 진전|bid=제안|bidReceived=제안|
  bidRejected=제안 거절|bidAccepted=제안 수락|rebuffed=타진 거절|hijacking=하이재킹 시도|papersSigned=서류 완료|
  clauseTriggered=바이아웃 발동|agreed=합의|personalTerms=개인 합의|medical=메디컬|medicalUnderWay=메디컬 진행|
  medicalPassed=메디컬 완료|medicalFailed=메디컬 탈락|refused=거절|cooled=관심 식어|withdrew=포기|stalled=답보|
  inDoubt=불투명|collapsed=무산`);
