import { clubRef } from '@/server/ingest/glossary';
import type { Claim, NewsEvent } from '@/server/ingest/understand/events/event';
import { isNegative, type InjuryStep } from '@/server/ingest/understand/events/kinds';
import { LEAGUE_OFFICE } from '@/server/ingest/understand/events/phrases/discipline';
import type { NoticeStep } from '@/server/ingest/understand/events/season';
import { untilInKorean } from './deal-terms';
import type { Draft } from './draft';
import { furtherStep } from './further-steps';
import { INJURY_STEPS, SEASON_OVER } from './injury-wordings';
import { tell, type Pair, type Wording } from './moods';
import {
  clubName,
  introduce,
  listOf,
  namesOf,
  personName,
  sumInKorean,
  withSubject,
  type Register,
} from './names';
import { NOTICES, SANCTIONS } from './season-wordings';
import { fill, fillEach, type Slots } from './template';

const COUNT_BOUNDS = {
  upTo: '최대 {span}',
  about: '약 {span}',
  atLeast: '최소 {span}',
  further: '{span} 추가',
};

function spanOf({ count, countTo, range, unitKo, countBound, spellKo }: Claim): string | undefined {
  const figures = (range ?? [count, countTo]).filter((figure) => figure !== undefined).join('~');
  return figures && unitKo
    ? fill(countBound ? COUNT_BOUNDS[countBound] : '{span}', { span: figures + unitKo })
    : spellKo;
}

const FURTHER_SANCTIONS: Partial<Record<Claim['kind'], string[]>> = {
  ban: ['벌금 {fine}도 부과됐다'],
  fine: ['{matter:은} 집행이 유예됐다'],
};

const MISSED = '{time} | {occasion}';

/** Out "until 2027" is back in 2027, where the Korean 2027년까지 would take in all of that year. */
function untilOf(claim: Claim): string | undefined {
  const { untilYear, untilKo } = claim;
  return untilYear && !untilKo ? `최소 ${untilYear - 1}년 말까지` : untilInKorean(claim);
}

function wordingOf({ kind, step, seasonOver }: Claim): Wording | undefined {
  if (kind === 'notice') return NOTICES[step as NoticeStep];
  if (kind !== 'injury') return SANCTIONS[kind];
  return step === 'out' && seasonOver ? SEASON_OVER : INJURY_STEPS[step as InjuryStep];
}

function slotsOf(claim: Claim): Slots {
  const named = fill('[{part} ]{harm}', { part: claim.bodyPartKo, harm: claim.harmKo });
  const given = {
    part: claim.bodyPartKo,
    harm: named && claim.suspected ? `${named} 의심` : named,
    suspected: claim.suspected && named,
    length:
      claim.mood && claim.unitKo !== '경기' && !claim.countBound
        ? spanOf({ ...claim, spellKo: undefined })
        : undefined,
    time: spanOf(claim) ?? untilOf(claim),
    occasion: fill('{opponent}전 | {competition}[ {round}] | {round}', {
      opponent: clubName(claim.opponent) ?? claim.abroadKo,
      competition: claim.competition?.shortKo,
      round: claim.roundKo,
    }),
    ban: claim.touchline ? '벤치 착석 금지' : '출전 정지',
    offence: claim.offenceKo,
    count: claim.count?.toString(),
    day: claim.dayKo,
    award: fill(
      '[{month} ][{competition} ]{period} {feat} | [{month} ][{competition} ]{period} {role}상',
      {
        feat: claim.matterKo,
        month: claim.untilKo,
        competition: claim.competition?.shortKo,
        period: claim.spellKo,
        role: claim.role?.jobKo ?? claim.role?.positionKo ?? '선수',
      },
    ),
    fine: sumInKorean(claim.fine),
    penalty: fill('벌금 {sum} | 벌금', { sum: sumInKorean(claim.fine) }),
    age: claim.ageAtDeath?.toString(),
    body:
      claim.bodyKo === LEAGUE_OFFICE
        ? fill('{name} 사무국', { name: claim.competition?.shortKo })
        : claim.bodyKo,
    matter: claim.matterKo,
    squad: claim.squadKo ?? '출전 명단',
    country: claim.abroadKo,
    opponent: clubName(claim.opponent),
    competition: claim.competition?.shortKo,
    first: claim.firstTime && '첫',
    firstly: claim.firstTime && '처음',
    record: claim.recordKo,
    date: fill('{month} {day}일', { month: claim.monthKo, day: claim.dayOfMonth?.toString() }),
    investment: sumInKorean(claim.investment),
  };
  return { ...given, missed: fill(MISSED, given) };
}

function subjectOf(
  { kind, person, otherPeople, club, otherClubs = [] }: Claim,
  register: Register,
): string | undefined {
  if (!person) return listOf([club, ...otherClubs].map(clubName), register);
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

/** "Back in training" must not lose "but will miss the match". */
function furtherFitness(claim: Claim): Pair | undefined {
  const absent = (claim.step === 'out' || claim.step === 'doubtful') && !isNegative(claim);
  const wording = absent ? wordingOf(claim) : undefined;
  if (!wording) return furtherStep(claim);
  const slots = { ...slotsOf(claim), harm: undefined };
  const told = tell(wording, claim.mood, { title: slots, sentence: slots });
  return told && [told[0], told[1].replace(/^의 /, '')];
}

/** Injuries, sanctions and notices: things that befall a person or a club. */
export function writeAbsence({ main, further }: NewsEvent): Draft | null {
  const wording = wordingOf(main);
  const slots = slotsOf(main);
  // "Not ruled out" means that he may play, which no general mood says.
  if (!wording || (isNegative(main) && main.mood !== 'willNot' && main.mood !== 'unlikely'))
    return null;
  const told = tell(wording, main.mood, { title: slots, sentence: slots });
  const [short, long] = [subjectOf(main, 'title'), subjectOf(main, 'sentence')];
  if (!told || !short || !long) return null;

  const [title, lead] = withSubject(told, short, long);
  const steps = further.flatMap((claim) =>
    claim.kind === 'injury' && main.kind === 'injury' ? [furtherFitness(claim)] : [],
  );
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
      ...fillEach(FURTHER_SANCTIONS[main.kind] ?? [], slots),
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
