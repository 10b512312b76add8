import { createHash } from 'node:crypto';

// The players are invented, and so is everything that they do.
const GIVEN_NAMES =
  '올리 제이미 루카 마테오 핀 테오 노아 이선 카이 레오 엘리엇 안드레 요나스'.split(' ');
const SURNAMES = `하트웰 브랜슬리 오크덴 펜윅스 마로우 애쉬비 콜더슨 레드번 손베리 윈슬로
  발데로 린드홀 카스텔로 드레이컷 노르빅 벨몬테 퀸랜드 로크우드 에버릿지 산토렐 그레이번
  홀브룩 페어필드 몬테로사 킬브라이드 위더스 라르센달 블랙쏜 엘름우드 토르발 캐링포드
  세인트리 헤이즐든 모로니 파크허스트 스톤리 베르가모`.split(/\s+/);
const FORMATIONS = ['4-3-3', '4-2-3-1', '3-4-2-1', '4-4-2', '3-5-2'];
const [STARTERS, SQUAD] = [11, 16];

/** Minutes after the kick-off. */
const [HALF_TIME, SECOND_HALF] = [47, 62];
export const FULL_TIME = 111;

export interface SampleFixture {
  id: number;
  season: number;
  homeName: string;
  awayName: string;
  kickoffAt: Date;
}

interface Team {
  id: number;
  name: string;
}

/** A whole number below `bound` that is always the same for the same words. */
function pick(bound: number, ...words: (string | number)[]): number {
  return createHash('sha1').update(words.join()).digest().readUInt32BE() % bound;
}

/** The away side starts halfway along the surnames, so that no two players share one. */
function playerOf(team: Team, index: number): { id: number; name: string } {
  const given = GIVEN_NAMES[pick(GIVEN_NAMES.length, team.name, index)];
  const half = Math.floor(SURNAMES.length / 2);
  const surname = SURNAMES[(team.id - 1) * half + ((pick(half, team.name) + index) % half)];
  return { id: team.id * 100 + index, name: `${given} ${surname}` };
}

function lineupOf(team: Team): object {
  const formation = FORMATIONS[pick(FORMATIONS.length, team.name)]!;
  const rows = [1, ...formation.split('-').map(Number)];
  const places = rows.flatMap((size, row) =>
    Array.from({ length: size }, (_, column) => ({
      grid: `${row + 1}:${column + 1}`,
      pos: ['G', 'D'][row] ?? (row === rows.length - 1 ? 'F' : 'M'),
    })),
  );
  const squad = Array.from({ length: SQUAD }, (_, index) => ({
    player: {
      ...playerOf(team, index),
      number: index + 1,
      ...(places[index] ?? { grid: null, pos: 'GDMMF'[index - STARTERS] }),
    },
  }));
  return { team, formation, startXI: squad.slice(0, STARTERS), substitutes: squad.slice(STARTERS) };
}

interface SampleEvent {
  time: { elapsed: number };
  team: Team;
  type: string;
  detail: string;
  player: object;
  assist: object | null;
}

/** Those who are taken off do nothing else, so that nobody scores from the bench. */
function eventsOf(id: number, team: Team): SampleEvent[] {
  const roll = (bound: number, what: string): number => pick(bound, id, team.id, what);
  const event = (elapsed: number, type: string, detail: string, who: number, second?: number) => ({
    ...{ time: { elapsed }, team, type, detail },
    player: playerOf(team, who),
    assist: second === undefined ? null : playerOf(team, second),
  });
  const goals = Array.from({ length: roll(4, 'goals') }, (_, nth) =>
    event(3 + nth * 30 + roll(27, `at ${nth}`), 'Goal', 'Normal Goal', 10 - roll(3, `${nth}`), 7),
  );
  return [
    ...goals,
    event(8 + roll(70, 'card'), 'Card', 'Yellow Card', 1 + roll(4, 'booked')),
    event(58 + roll(10, 'first change'), 'subst', 'Substitution 1', 6, 13),
    event(72 + roll(14, 'second change'), 'subst', 'Substitution 2', 5, 14),
  ];
}

function statisticsOf(id: number, team: Team, minute: number, goals: number): object {
  const homeShare = 40 + pick(22, id) + pick(3, id, Math.floor(minute / 5));
  const share = team.id === 1 ? homeShare : 100 - homeShare;
  const values = {
    'Ball Possession': `${share}%`,
    'Total Shots': goals + Math.floor((minute * (7 + pick(9, id, team.id))) / 90),
    'Shots on Goal': goals + Math.floor(minute / 30),
    'Total passes': Math.round((minute * (team.id === 1 ? 1 : 0.95) * share) / 10),
    'Passes %': `${68 + Math.round(share / 3)}%`,
  };
  return { team, statistics: Object.entries(values).map(([type, value]) => ({ type, value })) };
}

function statusAt(played: number): { short: string; elapsed: number | null; extra: number | null } {
  const running = (short: string, minute: number, last: number) => ({
    short,
    elapsed: Math.min(minute, last),
    extra: minute > last ? minute - last : null,
  });
  if (played < 0) return { short: 'NS', elapsed: null, extra: null };
  if (played < HALF_TIME) return running('1H', played + 1, 45);
  if (played < SECOND_HALF) return running('HT', 45, 45);
  if (played < FULL_TIME) return running('2H', played - SECOND_HALF + 46, 90);
  return running('FT', 90, 90);
}

/** A match as API-Football would tell of it, `played` whole minutes after its kick-off. */
export function scriptedMatch(fixture: SampleFixture, played: number, detailed: boolean): object {
  const { id, season, kickoffAt } = fixture;
  const [home, away] = [
    { id: 1, name: fixture.homeName },
    { id: 2, name: fixture.awayName },
  ];
  const status = statusAt(played);
  const minute = status.elapsed ?? 0;
  const events = [...eventsOf(id, home), ...eventsOf(id, away)]
    .filter(({ time }) => time.elapsed <= minute)
    .sort((first, second) => first.time.elapsed - second.time.elapsed);
  const goalsOf = (team: Team): number =>
    events.filter((event) => event.team === team && event.type === 'Goal').length;
  const started = played >= 0;

  return {
    fixture: { id, date: kickoffAt.toISOString(), status },
    league: { id: 39, season },
    teams: { home, away },
    goals: started ? { home: goalsOf(home), away: goalsOf(away) } : { home: null, away: null },
    ...(detailed && {
      events,
      lineups: [home, away].map(lineupOf),
      statistics: started
        ? [home, away].map((team) => statisticsOf(id, team, minute, goalsOf(team)))
        : [],
    }),
  };
}
