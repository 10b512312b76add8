import { isDeal, type Adjunct, type NewsEvent } from '@/server/ingest/understand/events/event';
import { reaches, type AdjunctKind } from '@/server/ingest/understand/events/kinds';
import {
  clubName,
  personName,
  spanInKorean,
  timeInKorean,
  untilInKorean,
  type Register,
} from './names';
import { fill, type Slots } from './template';

/** Each adjunct as a sentence of its own. The most telling come first. */
const SENTENCES: Record<AdjunctKind, string> = {
  medicalProblem: '메디컬에서 문제가 생겼다',
  personalReasons: '개인 사정 때문이다',
  atExpiry: '계약 만료에 따른 것이다',
  tenure: '부임 {brief} 만이다 | 재임 기간은 {inJob:이다} | 이 팀에서 {span:을} 보냈다',
  winless: '팀은 [{competition} ]{count}경기 동안 승리가 없었다',
  defeats: '팀은 [{competition} ]{count}연패에 빠졌다',
  fewWins: '팀은 [{competition} ]{count}경기에서 {wins}승에 그쳤다',
  relegation: '팀은 강등을 당했다',
  promotion: '팀은 앞서 승격을 이뤘다',
  afterResult: '앞서 {opponent}전에서 [{score:으로} ]{outcome}',
  standing: '팀은 {place}에 머물러 있다',
  poorResults: '팀은 성적 부진을 겪어 왔다',
  notSerious: '심각한 부상은 아닌 것으로 보인다',
  hurtOnDuty: '[{country} ]대표팀에 소집된 동안 다쳤다',
  hurtInMatch: '{opponent}전에서 다쳤다',
  hurtInTraining: '훈련 도중 다쳤다',
  afterSurgery: '수술에 따른 결장이다',
  outSince: '{time}부터 전력에서 빠져 있었다',
  earlierBid: '앞선 제안은 거절됐다',
  rivals: '{beaten:와}의 경쟁을 거쳤다 | 경쟁 상대는 {rivals:이다}',
  suitors: '{rivals}의 관심도 받아 왔다',
  links: '{rivals} 이적설도 나왔다',
  courted: '{competition} 구단들의 관심을 받고 있다 | 다른 구단들의 관심을 받고 있다',
  vacancy: '{predecessor:이} 물러난 자리다',
  expiry: '현 계약은 {until}다',
  timeLeft: '현 계약은 {span} 남았다',
  oldExpiry: '기존 계약은 {until}였다',
};

/** Where one is told, these would only repeat it. */
const REPEATS: Partial<Record<AdjunctKind, AdjunctKind[]>> = {
  poorResults: ['winless', 'defeats', 'fewWins'],
  hurtInTraining: ['hurtOnDuty'],
  suitors: ['rivals'],
  links: ['suitors', 'rivals'],
  courted: ['suitors', 'rivals'],
  expiry: ['atExpiry'],
  timeLeft: ['expiry', 'atExpiry'],
};

const ZONES = { bottom: '최하위', relegation: '강등권' };

function slotsOf(adjunct: Adjunct, isJob: boolean, register: Register): Slots {
  const { count, nth, bound = 'about', unit, score, zone } = adjunct;
  const span = spanInKorean(adjunct);
  const isBrief = unit !== 'year' && unit !== 'season' && bound === 'about';
  return {
    span,
    brief: isJob && isBrief ? span : undefined,
    inJob: isJob ? span : undefined,
    count: (count ?? nth)?.toString(),
    wins: nth?.toString(),
    competition: adjunct.inLeague ? '리그' : adjunct.competition?.shortKo,
    opponent: clubName(adjunct.opponent, register) ?? adjunct.country?.shortKo,
    country: adjunct.country?.shortKo,
    score: score?.toSorted((a, b) => a - b).join('-'),
    outcome: adjunct.outcome === 'drew' ? '비겼다' : '졌다',
    place: zone ? ZONES[zone] : nth?.toString().concat('위'),
    time: timeInKorean(adjunct.until),
    until: untilInKorean(adjunct),
    predecessor: personName(adjunct.predecessor, 'sentence'),
  };
}

/** One sentence for each kind of adjunct that the story has. `lead` is the sentence that they follow. */
export function adjunctSentences({ main, adjuncts }: NewsEvent, lead: string): string[] {
  const deal = isDeal(main) ? main : undefined;
  const isJob = !!(deal?.job ?? main.person?.job);
  const isOver = deal && !deal.mood && (deal.step === 'wonRace' || reaches(deal.step, 'agreed'));
  const inLead = [deal?.predecessor && 'vacancy', deal?.timing === 'expiry' && 'atExpiry'];
  const ofKind = (kind: string): Adjunct[] => adjuncts.filter(({ adjunct }) => adjunct === kind);
  return Object.entries(SENTENCES).flatMap(([kind, sentence]) => {
    const isTold = (other: string): boolean => ofKind(other).length > 0;
    if (inLead.includes(kind) || REPEATS[kind as AdjunctKind]?.some(isTold)) return [];
    const clubs = ofKind(kind).flatMap(({ rivals = [] }) =>
      rivals.map((side) => clubName(side, { after: lead })),
    );
    const rivals = [...new Set(clubs)].join(', ');
    const beaten = isOver ? rivals : undefined;
    const told = ofKind(kind).flatMap(
      (one) => fill(sentence, { ...slotsOf(one, isJob, { after: lead }), rivals, beaten }) ?? [],
    );
    // A headline and its lead often give the same thing, and the longer telling has the detail.
    return told.toSorted((a, b) => b.length - a.length).slice(0, 1);
  });
}
