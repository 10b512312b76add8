import type { Deadline, Figure, Side, Span, Sum } from '@/server/ingest/understand/events/event';
import {
  MONTHS,
  WEEKDAYS,
  type Day,
  type Round,
  type Timing,
  type Until,
} from '@/server/ingest/understand/events/kinds';
import { amountInKorean, withParticle } from '../korean';
import { fill } from './template';
import { BOUNDS, DAYS, JOBS, POSITIONS, ROUNDS, SPAN_BOUNDS, SPELLS, TIMES, UNITS } from './words';

/**
 * A title uses short names, and the first sentence whole ones. A later sentence is given the
 * first, and shortens the clubs that it has named.
 */
export type Register = 'title' | 'sentence' | { after: string };

export function clubName(side: Side | undefined, register: Register): string | undefined {
  if (!side?.entry) return side?.name;
  const { nameKo, shortKo } = side.entry;
  const isKnown =
    typeof register === 'object' ? register.after.includes(nameKo) : register === 'title';
  return isKnown ? shortKo : nameKo;
}

export const personName = (person: Figure | undefined, register: Register): string | undefined =>
  (register === 'title' ? person?.entry?.shortKo : person?.entry?.nameKo) ??
  person?.name ??
  undefined;

export function listOf(names: (string | undefined)[], register: Register): string | undefined {
  const [first, ...rest] = names.flatMap((name) => name ?? []);
  if (!first || rest.length === 0) return first;
  if (register === 'title') return [first, ...rest].join('·');
  return rest.length === 1
    ? `${withParticle(first, '와/과')} ${rest[0]}`
    : [first, ...rest].join(', ');
}

export const namesOf = (people: (Figure | undefined)[], register: Register): string | undefined =>
  listOf(
    people.map((person) => personName(person, register)),
    register,
  );

export const clubsOf = (sides: (Side | undefined)[], register: Register): string | undefined =>
  listOf(
    sides.map((side) => clubName(side, register)),
    register,
  );

/** "뉴캐슬 유나이티드 미드필더 홍길동" or "홍길동 전 풀럼 감독". `club` is left out where the sentence names it anyway. */
export function introduce(person: Figure | undefined, club: Side | undefined): string | undefined {
  return fill(
    person?.job
      ? '{name} {club} {job} | {name} 전 {former} {job} | {name} {job}'
      : '{club}의 {age}세 {position} {name} | {club} {position} {name} | {club} 소속 {name} | ' +
          '{former} 출신 [{position} ]{name} | [{country} ][{age}세 ]{position} {name} | {name}',
    {
      name: personName(person, 'sentence'),
      club: clubName(club, 'sentence'),
      former: person?.club ? undefined : clubName(person?.formerClub, 'sentence'),
      position: person?.position && POSITIONS[person.position],
      job: person?.job && JOBS[person.job],
      country: person?.country?.shortKo,
      age: person?.age?.toString(),
    },
  );
}

export function sumInKorean(sum: Sum | undefined): string | undefined {
  if (!sum) return undefined;
  const amount = amountInKorean(sum.amount);
  return sum.bound === 'over' ? `${amount} 이상` : `${BOUNDS[sum.bound]} ${amount}`.trim();
}

/** Days are the original's own, so the reader is told that they are local. */
export function dayInKorean(day: Day | undefined): string | undefined {
  const weekday = '월화수목금토일'[WEEKDAYS.findIndex((name) => name === day)];
  return weekday ? `${weekday}요일(현지 시간)` : day && DAYS[day as keyof typeof DAYS];
}

export function timeInKorean(time: Timing | Until | undefined, year?: number): string | undefined {
  const month = MONTHS.findIndex((name) => name === time) + 1;
  const point = month ? `${month}월` : time && TIMES[time as keyof typeof TIMES];
  return fill('{year}년[ {point}] | {point}', { year: year?.toString(), point });
}

const PARTS_OF_MONTH = { early: '초', mid: '중순', late: '말' };

export const untilInKorean = ({ until, untilYear, untilPart }: Deadline): string | undefined =>
  fill('{time}[ {part}]까지', {
    time: timeInKorean(until, untilYear),
    part: untilPart && PARTS_OF_MONTH[untilPart],
  });

export function spanInKorean({
  count,
  countTo,
  range,
  unit,
  bound,
  spell,
}: Span): string | undefined {
  const figures = (range ?? [count, countTo]).filter((figure) => figure !== undefined).join('~');
  if (!figures || !unit) return spell && SPELLS[spell];
  const span = (figures + UNITS[unit]).replace('.5년', '년 6개월');
  return fill(bound ? SPAN_BOUNDS[bound] : '{span}', { span });
}

export const roundInKorean = (round: Round | undefined): string | undefined =>
  typeof round === 'number' ? `${round}강` : round && ROUNDS[round];
