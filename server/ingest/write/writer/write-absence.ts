import { clubRef } from '@/server/ingest/glossary';
import type { Claim, NewsEvent } from '@/server/ingest/understand/events/event';
import { isNegative, type InjuryStep } from '@/server/ingest/understand/events/kinds';
import { untilInKorean } from './deal-terms';
import type { Draft } from './draft';
import { furtherStep } from './further-steps';
import { tell, type Wording } from './moods';
import {
  clubName,
  introduce,
  namesOf,
  personName,
  sumInKorean,
  withSubject,
  type Register,
} from './names';
import { fill, fillEach, type Slots } from './template';

const COUNT_BOUNDS = { upTo: '최대 ', about: '약 ', atLeast: '최소 ', further: '추가로 ' };

function spanOf({ count, countTo, range, unitKo, countBound, spellKo }: Claim): string | undefined {
  const figures = (range ?? [count, countTo]).filter((figure) => figure !== undefined).join('~');
  return figures && unitKo
    ? `${countBound ? COUNT_BOUNDS[countBound] : ''}${figures}${unitKo}`
    : spellKo;
}

const MISSED = '{time} | {occasion}';

const INJURY_STEPS: Record<InjuryStep, Wording> = {
  injured: {
    noun: '{harm}',
    as: { fact: ['{harm} | 부상', '{suspected:이} 의심된다 | {harm:을} 당했다 | 부상을 당했다'] },
  },
  out: {
    noun: '[{harm:으로} ][{missed} ]결장',
    stem: '[{harm:으로} ]{time} 결장 | [{harm:으로} ][{occasion}에 ]결장',
    as: { fact: ['{noun}', '{stem}한다'], set: ['{noun}', '{stem}할 예정이다'] },
  },
  doubtful: {
    noun: '출전 불투명',
    as: {
      fact: [
        '[{occasion} ]출전 불투명',
        '{harm:으로} [{occasion} ]출전이 불투명한 상태다 | 의 [{occasion} ]출전 여부가 불투명한 상태다',
      ],
    },
  },
  surgery: {
    noun: '[{part} ]수술',
    as: {
      fact: ['{noun}', '{noun}을 받았다'],
      set: ['{noun} 예정', '{noun}을 받을 예정이다'],
      expected: ['{noun} 전망', '{noun}을 받을 것으로 보인다'],
      could: ['{noun} 가능성', '{noun}을 받을 가능성이 있다'],
      needed: ['{noun} 필요', '{noun}을 받아야 한다'],
    },
  },
  forcedOff: {
    noun: '교체',
    as: {
      fact: [
        '[{harm:으로} ]경기 도중 교체',
        '{harm:으로} 경기 도중 교체됐다 | 몸에 이상을 느껴 경기 도중 교체됐다',
      ],
    },
  },
  scan: { noun: '정밀 검사', as: { set: ['{noun} 예정', '[{harm:으로} ]{noun}를 받을 예정이다'] } },
  setback: { noun: '회복 차질', as: { fact: ['부상 {noun}', '부상 회복에 차질을 빚었다'] } },
  missedTraining: { noun: '훈련 불참', stem: '[{harm:으로} ]훈련에 불참' },
  training: { noun: '훈련 복귀', stem: '[{harm}을 털고 ]훈련에 복귀' },
  fit: {
    noun: '[{occasion} ]출전 가능',
    as: {
      fact: [
        '{noun}',
        '[{harm}에서 회복해 ]{occasion}에 출전할 수 있다 | [{harm}에서 회복해 ]경기에 나설 수 있다',
      ],
      set: ['{noun}', '{occasion}에 출전할 수 있다 | 경기에 나설 수 있다'],
      expected: [
        '{noun} 전망',
        '{occasion}에 출전할 수 있을 것으로 보인다 | 경기에 나설 수 있을 것으로 보인다',
      ],
      could: ['{occasion} 출전 가능성', '{occasion}에 출전할 가능성이 있다'],
      wanting: ['{occasion} 출전 기대', '{occasion} 출전을 기대하고 있다'],
      unlikely: ['{occasion} 출전 어려울 듯', '{occasion}에 출전할 가능성은 낮다'],
    },
  },
  assessed: {
    noun: '상태 점검',
    as: {
      set: [
        '{harm} {noun} 예정 | 몸 {noun} 예정',
        '{harm} 상태를 점검받을 예정이다 | 몸 상태를 점검받을 예정이다',
      ],
    },
  },
  spared: { noun: '큰 부상 피해', as: { fact: ['큰 부상 피했다', '큰 부상을 피했다'] } },
  back: {
    noun: '{occasion} 출전 | 부상 복귀',
    stem: '{occasion}에 출전 | {harm}에서 복귀',
    as: { fact: ['{occasion} 출전 가능 | 부상 복귀', '{occasion}에 출전할 수 있다 | {stem}했다'] },
  },
};

const SEASON_OVER: Wording = {
  noun: '[{harm:으로} ]시즌 아웃',
  stem: '[{harm:으로} ]남은 시즌 전체를 결장',
  as: { fact: ['{noun}', '{stem}한다'], set: ['{noun}', '{stem}할 예정이다'] },
};

const passive = (noun: string, past: string, future: string): Wording => ({
  noun,
  as: {
    fact: [noun, past],
    could: [`${noun} 가능성`, `${future} 가능성이 있다`],
    set: [`${noun} 예정`, `${future} 예정이다`],
    expected: [`${noun} 전망`, `${future} 것으로 보인다`],
  },
});

const OTHER_KINDS: Partial<Record<Claim['kind'], Wording>> = {
  ban: passive(
    '{time} {ban} 징계',
    '[{offence:으로} ]{time} {ban} 징계를 받았다',
    '[{offence:으로} ]{time} {ban} 징계를 받을',
  ),
  charge: passive(
    '{offence} 혐의로 회부 | 징계 절차 회부',
    '[{offence} 혐의로 ]징계 절차에 회부됐다',
    '[{offence} 혐의로 ]징계 절차에 회부될',
  ),
  fine: passive(
    '벌금 {fine}',
    '[{offence:으로} ]벌금 {fine:을} 부과받았다',
    '[{offence:으로} ]벌금 {fine:을} 부과받을',
  ),
  deduction: passive(
    '승점 {count}점 삭감',
    '[{offence:으로} ]승점 {count}점 삭감 징계를 받았다',
    '[{offence:으로} ]승점 {count}점 삭감 징계를 받을',
  ),
  leftOut: passive(
    '[{occasion} ]명단 제외',
    '[{day} ][{occasion} ]출전 명단에서 빠졌다',
    '[{day} ][{occasion} ]출전 명단에서 빠질',
  ),
  award: { noun: '수상', as: { fact: ['{award} 수상', '{award:을} 받았다'] } },
  redCard: { noun: '퇴장', as: { fact: ['[{occasion} ]퇴장', '[{occasion}에서 ]퇴장당했다'] } },
  death: { noun: '별세', as: { fact: ['[{age}세로 ]별세', '[{age}세를 일기로 ]세상을 떠났다'] } },
};

function slotsOf(claim: Claim): Slots {
  const named = fill('[{part} ]{harm}', { part: claim.bodyPartKo, harm: claim.harmKo });
  const given = {
    part: claim.bodyPartKo,
    harm: named && claim.suspected ? `${named} 의심` : named,
    suspected: claim.suspected && named,
    time: spanOf(claim) ?? untilInKorean(claim),
    occasion: fill('{opponent}전 | {competition}[ {round}] | {round}', {
      opponent: clubName(claim.opponent) ?? claim.abroadKo,
      competition: claim.competition?.shortKo,
      round: claim.roundKo,
    }),
    ban: claim.touchline ? '벤치 착석 금지' : '출전 정지',
    offence: claim.offenceKo,
    count: claim.count?.toString(),
    day: claim.dayKo,
    award: fill('[{month} ][{competition} ]{period} {role}상', {
      month: claim.untilKo,
      competition: claim.competition?.shortKo,
      period: claim.spellKo,
      role: claim.role?.jobKo ?? claim.role?.positionKo ?? '선수',
    }),
    fine: sumInKorean(claim.fine),
    age: claim.ageAtDeath?.toString(),
  };
  return { ...given, missed: fill(MISSED, given) };
}

function subjectOf(
  { kind, person, otherPeople, club }: Claim,
  register: Register,
): string | undefined {
  if (!person) return clubName(club);
  if (kind === 'death') return personName(person, 'sentence');
  if (register === 'sentence' && !otherPeople) return introduce(person, club);
  const names = namesOf([person, ...(otherPeople ?? [])], register);
  const slots = {
    names,
    club: otherPeople ? undefined : clubName(club),
    job: person.jobKo,
  };
  return fill(otherPeople ? '{names}' : '[{club} ]{names}[ {job}]', slots);
}

/** Injuries, sanctions and deaths: things that befall one person. */
export function writeAbsence({ main, further }: NewsEvent): Draft | null {
  const injury =
    main.step === 'out' && main.seasonOver ? SEASON_OVER : INJURY_STEPS[main.step as InjuryStep];
  const wording = main.kind === 'injury' ? injury : OTHER_KINDS[main.kind];
  const slots = slotsOf(main);
  // "Not ruled out" means that he may play, which no general mood says.
  if (!wording || (isNegative(main) && main.mood !== 'willNot' && main.mood !== 'unlikely'))
    return null;
  const told = tell(wording, main.mood, { title: slots, sentence: slots });
  const [short, long] = [subjectOf(main, 'title'), subjectOf(main, 'sentence')];
  if (!told || !short || !long) return null;

  const [title, lead] = withSubject(told, short, long);
  const steps = further.flatMap((claim) => (claim.kind === main.kind ? [furtherStep(claim)] : []));
  const person = personName(main.person, 'sentence');
  const timeOut = main.seasonOver ? '시즌 아웃' : slots.time;
  const certain = !main.mood || main.mood === 'set' || main.mood === 'expected';
  const drawn = main.step === 'out' && certain && !main.otherPeople;
  return {
    title,
    titleTails: steps.flatMap((pair) => pair?.[0] ?? []),
    lead,
    more: [
      ...steps.flatMap((pair) => pair?.[1] ?? []),
      ...fillEach(main.kind === 'ban' ? ['벌금 {fine}도 부과됐다'] : [], slots),
    ],
    highlight:
      drawn && person && timeOut
        ? {
            kind: 'injury',
            person,
            club: main.club?.entry ? clubRef(main.club.entry) : null,
            injury: slots.harm ?? null,
            timeOut,
          }
        : null,
  };
}
