import type { Highlight } from '@/contract/schemas/highlight';
import type { Absence, NewsEvent, Notice } from '@/server/ingest/understand/events/event';
import { isNegative } from '@/server/ingest/understand/events/kinds';
import { refOf } from './highlights';
import { tell, withSubject, type Draft, type Pair } from './moods';
import * as say from './names';
import type { Register } from './names';
import { SEASON_STEPS } from './season-steps';
import { fill, fillEach, type Slots } from './template';
import { BODIES, BODY_PARTS, HARMS, JOBS, MISSING, OFFENCES } from './words';
import { adjunctSentences } from './write-adjuncts';

type Befalling = Absence | Notice;

function absenceSlots(claim: Absence, register: Register): Slots {
  const { until, untilYear, unit, missing } = claim;
  const part = claim.part && BODY_PARTS[claim.part];
  const named = fill('[{part} ]{harm}', { part, harm: claim.harm && HARMS[claim.harm] });
  // Out "until 2027" is back in 2027, where the Korean 2027년까지 would take in all of that year.
  const time =
    say.spanInKorean(claim) ??
    (untilYear && !until ? `최소 ${untilYear - 1}년 말까지` : say.untilInKorean(claim));
  const occasion = fill('{opponent}전 | {competition}[ {round}] | {round}', {
    opponent: say.clubName(claim.opponent, register) ?? claim.country?.shortKo,
    competition: claim.competition?.shortKo,
    round: missing ? MISSING[missing] : say.roundInKorean(claim.round),
  });
  return {
    part,
    harm: named && claim.suspected ? `${named} 의심` : named,
    suspected: claim.suspected && named,
    length: claim.mood && unit && unit !== 'match' && !claim.bound ? time : undefined,
    time,
    occasion,
    missed: time ?? occasion,
    ban: claim.touchline ? '벤치 착석 금지' : '출전 정지',
  };
}

function noticeSlots(claim: Notice): Slots {
  const competition = claim.competition?.shortKo;
  const prize = claim.role?.job ? '감독상' : '선수상';
  const period = claim.period && (claim.period === 'month' ? '이달의' : '올해의');
  return {
    competition,
    count: claim.count?.toString(),
    first: claim.firstTime && '첫',
    firstly: claim.firstTime && '처음',
    award: fill('[{month} ][{competition} ]{period} {prize}', {
      month: say.timeInKorean(claim.until),
      competition,
      period,
      prize,
    }),
  };
}

const slotsOf = (claim: Befalling, register: Register): Slots => ({
  ...(claim.kind === 'absence' ? absenceSlots(claim, register) : noticeSlots(claim)),
  country: claim.country?.shortKo,
  offence: claim.offence && OFFENCES[claim.offence],
  body: 'body' in claim && claim.body ? BODIES[claim.body] : undefined,
  fine: say.sumInKorean(claim.fine),
  day: say.dayInKorean(claim.day),
});

function tellClaim(claim: Befalling, register: Register, without: Slots = {}): Pair | undefined {
  const isOver = claim.kind === 'absence' && claim.step === 'out' && claim.spell === 'season';
  const wording = SEASON_STEPS.get(isOver ? 'seasonOver' : claim.step);
  // "Not ruled out" means that he may play, which no general mood says.
  if (isNegative(claim) && claim.mood !== 'willNot' && claim.mood !== 'unlikely') return undefined;
  const mood =
    claim.kind === 'absence' && claim.suspected && claim.step === 'out'
      ? (claim.mood ?? 'expected')
      : claim.mood;
  const [title, sentence] = [slotsOf(claim, 'title'), slotsOf(claim, register)];
  return tell(wording, mood, { ...title, ...without }, { ...sentence, ...without });
}

function subjectOf(
  { step, person, otherPeople, club, otherClubs = [] }: Befalling,
  register: Register,
): string | undefined {
  if (!person) return say.clubsOf([club, ...otherClubs], register);
  if (step === 'died') return say.personName(person, 'sentence');
  if (otherPeople) return say.namesOf([person, ...otherPeople], register);
  if (register === 'sentence') return say.introduce(person, club);
  const slots = {
    name: say.personName(person, register),
    club: say.clubName(club, register),
    job: person.job && JOBS[person.job],
  };
  return fill('[{club} ]{name}[ {job}]', slots);
}

const SANCTIONS: Partial<Record<Befalling['step'], [sanction: string, extent: string]>> = {
  banned: ['{ban}', '{time}'],
  suspended: ['출전 정지', '{occasion}'],
  sentOff: ['퇴장', ''],
  charged: ['징계 회부', ''],
  fined: ['벌금', '{fine}'],
  deducted: ['승점 삭감', '{count}점'],
};

function highlightOf(claim: Befalling): Highlight | null {
  const { step, mood, hedged } = claim;
  const slots = slotsOf(claim, 'title');
  const [person, club] = [say.personName(claim.person, 'sentence') ?? null, refOf(claim.club)];
  const [sanction, extent] = (SANCTIONS[step] ?? []).map(
    (template) => fill(template, slots) || null,
  );
  if (claim.otherPeople ?? claim.otherClubs) return null;
  if (sanction)
    return mood || hedged
      ? null
      : {
          kind: 'ban',
          person,
          club,
          sanction,
          extent: extent ?? null,
          reason: slots.offence ?? null,
        };
  const state = tellClaim(claim, 'title', { harm: undefined, part: undefined })?.[0];
  if (!person || !state) return null;
  if (claim.kind === 'notice')
    return club && claim.person?.job && /backed|Pressure|Risk/.test(step)
      ? { kind: 'manager', person, club, state, leaving: step !== 'backed', halted: false }
      : null;
  const injury = slots.harm ?? null;
  if (step === 'out' && slots.time && (!mood || mood === 'set') && !claim.suspected)
    return { kind: 'injury', person, club, injury, timeOut: slots.time };
  const recovering = ['training', 'fit', 'back'].includes(step) && !isNegative(claim);
  return { kind: 'fitness', person, club, injury, state, recovering };
}

/** Injuries, sanctions and notices: things that befall a person or a club. */
export function writeSeason(event: NewsEvent<Befalling>): Draft | null {
  const { main, further } = event;
  const told = tellClaim(main, 'sentence');
  const [short, long] = [subjectOf(main, 'title'), subjectOf(main, 'sentence')];
  if (!told || !short || !long) return null;
  const [title, lead] = withSubject(told, short, long);
  const steps = further.map((claim) => tellClaim(claim, { after: lead }, { harm: undefined }));
  // "Back in training" must not lose "but will not play".
  if (further.some((claim, at) => !steps[at] && (isNegative(claim) || claim.step === 'out')))
    return null;
  const slots = slotsOf(main, { after: lead });
  const unsaid = [
    main.step === 'banned' && '벌금 {fine}도 부과됐다',
    slots.part && !lead.includes(slots.part) && '{harm:을} 겪었다',
  ];
  return {
    title,
    titleTails: steps.flatMap((pair) => pair?.[0] ?? []),
    lead,
    more: [
      ...steps.flatMap((pair) => pair?.[1].replace(/^의 /, '') ?? []),
      ...fillEach(
        unsaid.flatMap((template) => template || []),
        slots,
      ),
      ...adjunctSentences(event, lead),
    ],
    highlight: highlightOf(main),
  };
}
