import { isDeal, type Adjunct, type NewsEvent } from '@/server/ingest/understand/events/event';
import type { AdjunctKind } from '@/server/ingest/understand/events/kinds';
import { clubName, clubsOf, personName, spanInKorean, timeInKorean, untilInKorean } from './names';
import { fill } from './template';

/** Each adjunct as a sentence of its own. The most telling come first. */
const SENTENCES: Record<AdjunctKind, string> = {
  medicalProblem: '메디컬에서 문제가 생겼다',
  termsDispute: '조건을 두고 이견이 있었다',
  personalReasons: '개인 사정 때문이다',
  atExpiry: '계약 만료에 따른 것이다',
  tenure: '{short} {inPost} | 이 팀에서 {span:을} 보냈다',
  winless: '팀은 [{competition} ]{count}경기 동안 승리가 없었다',
  defeats: '팀은 [{competition} ]{losses}연패에 빠졌다',
  fewWins: '팀은 [{competition} ]{count}경기에서 {nth}승에 그쳤다',
  relegation: '팀은 강등을 당했다',
  promotion: '팀은 앞서 승격을 이뤘다',
  afterResult: '앞서 {opponent}전에서 [{score:으로} ]{outcome}',
  standing: '팀은 {place}에 머물러 있다',
  poorResults: '팀은 성적 부진을 겪어 왔다',
  hurtOnDuty: '[{country} ]대표팀에 소집된 동안 다쳤다',
  hurtInMatch: '{opponent}전에서 다쳤다',
  hurtInTraining: '훈련 도중 다쳤다',
  outSince: '{time}부터 전력에서 빠져 있었다',
  rivals: '경쟁 상대는 {rivals:이다}',
  suitors: '{rivals}의 관심도 받아 왔다',
  vacancy: '{predecessor:이} 물러난 자리다',
  expiry: '현 계약은 {until}다',
  oldExpiry: '기존 계약은 {until}였다',
};

/** Where one is told, these would only repeat it. */
const REPEATS: Partial<Record<AdjunctKind, AdjunctKind[]>> = {
  poorResults: ['winless', 'defeats', 'fewWins'],
  hurtInTraining: ['hurtOnDuty'],
  suitors: ['rivals'],
  expiry: ['atExpiry'],
};

const SHORT_SPANS = new Set(['day', 'week', 'month']);
const ZONES = { bottom: '최하위', relegation: '강등권' };

function tell(adjunct: Adjunct, all: Adjunct[], isJob: boolean, after: string): string | undefined {
  const { count, nth, bound, unit = 'year', score, zone } = adjunct;
  const register = { after };
  const alike = all.filter(
    (other) =>
      other.adjunct === adjunct.adjunct ||
      REPEATS.suitors?.includes(other.adjunct) === (adjunct.adjunct === 'suitors' || null),
  );
  const rivals = [
    ...new Map(
      alike.flatMap((other) => other.rivals ?? []).map((side) => [side.name, side]),
    ).values(),
  ];
  const span = spanInKorean(adjunct);
  const isShort = isJob && SHORT_SPANS.has(unit) && (!bound || bound === 'about');
  const isNext = bound === 'further' && adjunct.until === 'summer';
  return fill(SENTENCES[adjunct.adjunct], {
    short: isShort ? `부임 ${span}` : isJob ? `재임 기간은` : undefined,
    inPost: isShort ? '만이다' : fill('{span:이다}', { span }),
    span,
    count: count?.toString(),
    nth: nth?.toString(),
    losses: (count ?? nth)?.toString(),
    competition: adjunct.competition?.shortKo,
    opponent: clubName(adjunct.opponent, register) ?? adjunct.country?.shortKo,
    country: adjunct.country?.shortKo,
    score: score?.toSorted((a, b) => a - b).join('-'),
    outcome: adjunct.outcome === 'drew' ? '비겼다' : '졌다',
    place: zone ? ZONES[zone] : nth ? `${nth}위` : undefined,
    time: timeInKorean(adjunct.until),
    until: isNext ? '다음 여름까지' : untilInKorean(adjunct),
    rivals: clubsOf(rivals, register),
    predecessor: personName(adjunct.predecessor, 'sentence'),
  });
}

/** One sentence for each kind of adjunct that the story has. `lead` is the sentence that they follow. */
export function adjunctSentences({ main, adjuncts }: NewsEvent, lead: string): string[] {
  const has = (kind: AdjunctKind): boolean => adjuncts.some(({ adjunct }) => adjunct === kind);
  const isJob = !!main.person?.job || ('job' in main && !!main.job);
  return (Object.keys(SENTENCES) as AdjunctKind[]).flatMap((kind) => {
    const isInLead =
      isDeal(main) &&
      (kind === 'vacancy' ? !!main.predecessor : kind === 'atExpiry' && main.timing === 'expiry');
    const repeated = isInLead || REPEATS[kind]?.some(has);
    const told = adjuncts
      .filter(({ adjunct }) => adjunct === kind)
      .map((one) => tell(one, adjuncts, isJob, lead));
    return repeated ? [] : (told.toSorted((a = '', b = '') => b.length - a.length)[0] ?? []);
  });
}
