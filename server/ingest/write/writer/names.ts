import type { Figure, Side, Sum } from '@/server/ingest/understand/events/event';
import { amountInKorean, withParticle } from '../korean';
import type { Pair } from './moods';
import { fill } from './template';

/** A title uses short names. A sentence uses whole ones, and says who a person is. */
export type Register = 'title' | 'sentence';

/** Fans call a club by its short name, in sentences too. */
export const clubName = (side?: Side): string | undefined => side?.entry?.shortKo ?? side?.name;

export function personName(person: Figure | undefined, register: Register): string | undefined {
  return (register === 'title' ? person?.shortKo : person?.nameKo) ?? person?.name ?? undefined;
}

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

/** "뉴캐슬 미드필더 홍길동" or "홍길동 전 풀럼 감독". `club` is left out where the sentence names it anyway. */
export function introduce(person: Figure | undefined, club: Side | undefined): string | undefined {
  const slots = {
    name: personName(person, 'sentence'),
    club: clubName(club),
    former: person?.club ? undefined : clubName(person?.formerClub),
    position: person?.positionKo,
    job: person?.jobKo,
    country: person?.countryKo,
    age: person?.age?.toString(),
  };
  return fill(
    person?.jobKo
      ? '{name} {club} {job} | {name} 전 {former} {job} | {name} {job}'
      : '{club}의 {age}세 {position} {name} | {club} {position} {name} | {club} 소속 {name} | ' +
          '{former} 출신 [{position} ]{name} | [{country} ][{age}세 ]{position} {name} | {name}',
    slots,
  );
}

export const BOUND_WORDS = { exact: '', upTo: '최대', about: '약', over: '최소', initial: '기본' };

export function sumInKorean(sum: Sum | undefined): string | undefined {
  if (!sum) return undefined;
  const amount = amountInKorean(sum.amount);
  return sum.bound === 'over' ? `${amount} 이상` : `${BOUND_WORDS[sum.bound]} ${amount}`.trim();
}

/** Puts the subject before a step's wordings. A sentence that opens with 의 is about the subject's deal. */
export function withSubject([title, sentence]: Pair, short: string, long: string): Pair {
  const owned = sentence.startsWith('의 ');
  return [
    `${short}, ${title}`,
    owned ? long + sentence : `${withParticle(long, '이/가')} ${sentence}`,
  ];
}
