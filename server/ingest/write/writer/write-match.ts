import type { Highlight } from '@/contract/schemas/highlight';
import type { Match, Side } from '@/server/ingest/understand/events/event';
import { turned } from '@/server/ingest/understand/events/match/read-match';
import { refOf } from './highlights';
import type { Draft } from './moods';
import { clubName, namesOf, personName, roundInKorean, type Register } from './names';
import { fill, fillEach, type Slots } from './template';
import { JOBS, ROUNDS } from './words';

const OUTCOMES = {
  won: [
    '{club}, {opponent}에 [{score} ]{win}',
    '{club:이} [{where}에서 ][{extraTime} ]{opponent:을} [{score:으로} ]꺾었다',
  ],
  lost: [
    '{club}, {opponent}에 [{score} ]{loss}',
    '{club:이} [{where}에서 ][{extraTime} ]{opponent}에 [{score:으로} ]졌다',
  ],
  drew: [
    '{club}, {opponent:와} [{score} ]무승부',
    '{club:이} [{where}에서 ]{opponent:와} [{score:으로} ]비겼다',
  ],
} as const;
const SHOOT_OUT = [
  '{club}, 승부차기 끝에 {opponent}에 승리',
  '{club:이} [{where}에서 ]{opponent:와} [{score:으로} ]비긴 뒤 승부차기에서 [{shootOut:으로} ]이겼다',
] as const;
const INTERVIEW = '{club} {score} {opponent}, {interviewee} 경기 후 인터뷰';
const CUP_DRAW = [
  '{club}, {stage}에서 {opponent:와} 격돌',
  '대진 추첨 결과 {club:이} {where}에서 {opponent:와} 맞붙는다',
] as const;

const GOAL_TAILS = [
  '{hatTrick} 해트트릭',
  '{twoGoals} 멀티골',
  '{winningGoal} 결승골',
  '{scorers} 득점',
];
const GOAL_SENTENCES = [
  '{hatTrick:이} 해트트릭을 기록했다',
  '{twoGoals:이} 멀티골을 넣었다',
  '{winningGoal:이} 결승골을 넣었다',
  '{scorers:이} 골을 넣었다',
];
const AFTERMATH = [
  '{trophy} 우승 | {reached} 진출 | {place} 도약',
  '이 승리로 {winner:은} {trophy} 우승을 차지했다 | 이 승리로 {winner:은} {reached}에 올랐다 | 이 승리로 {winner:은} {place:으로} 올라섰다',
] as const;
const VENUES = { home: '홈', away: '원정' };

function slotsOf(match: Match, register: Register): Slots {
  const { competition, round, leg, nth, interviewee } = match;
  const stars = [match.hatTrick, match.twoGoals, match.winningGoal];
  const scorers = match.scorers?.filter(({ name }) => !stars.some((star) => star?.name === name));
  const stage = [competition?.shortKo, roundInKorean(round), leg && `${leg}차전`]
    .filter(Boolean)
    .join(' ');
  const venue = match.venue && VENUES[match.venue];
  const isCupFinal =
    round === 'final' &&
    !leg &&
    (match.outcome !== 'drew' || match.onPenalties) &&
    !/Championship|League (One|Two)/.test(competition?.name ?? '');
  return {
    club: clubName(match.club, register),
    opponent: clubName(match.opponent, register),
    score: match.score?.join('-'),
    shootOut: match.shootOut?.toSorted((a, b) => b - a).join('-'),
    win: match.comeback ? '역전승' : '승리',
    loss: match.comeback ? '역전패' : '패배',
    winner: clubName(match.outcome === 'lost' ? match.opponent : match.club, register),
    extraTime: match.extraTime && '연장 끝에',
    trophy: isCupFinal && match.kind === 'result' ? competition?.shortKo : undefined,
    reached: roundInKorean(match.reached),
    place: nth === 1 ? '선두' : (nth && `${nth}위`) || undefined,
    interviewee: fill('{name}[ {job}]', {
      name: personName(interviewee, register),
      job: interviewee?.job && JOBS[interviewee.job],
    }),
    stage,
    where: fill('[{stage} ]{venue} 경기 | {stage}', { stage, venue }),
    hatTrick: personName(match.hatTrick, register),
    twoGoals: personName(match.twoGoals, register),
    winningGoal: personName(match.winningGoal, register),
    scorers: namesOf(scorers ?? [], register),
  };
}

/** A result is told for the league's club, and between two of them for the winner. */
function fromLeagueSide(match: Match): Match {
  const [ours, theirs] = [match.club, match.opponent].map(
    (side) => !!side.entry?.leagueSeasons.length,
  );
  return (ours === theirs ? match.outcome === 'lost' : theirs) ? turned(match) : match;
}

const furtherTies = ({ otherClubs = [] }: Match): Side[][] =>
  otherClubs.flatMap((side, at) => (at % 2 === 0 ? [otherClubs.slice(at, at + 2)] : []));

function highlightOf(told: Match, slots: Slots, note: string | undefined): Highlight | null {
  const awayFirst = told.venue ? told.venue === 'away' : told.outcome === 'lost';
  const { club, opponent, score } = awayFirst ? turned(told) : told;
  const ties = [[club, opponent], ...furtherTies(told)].flatMap((sides) => {
    const [first, second] = sides.map(refOf);
    return first && second ? { first, second } : [];
  });
  const [tie] = ties;
  if (!tie || !club.entry || !opponent.entry) return null;
  if (told.kind === 'cupDraw') return { kind: 'draw', round: slots.stage || null, ties };
  if (!score) return null;
  const shootOut = {
    winner: awayFirst ? 'second' : 'first',
    score: slots.shootOut ?? null,
  } as const;
  return {
    kind: 'result',
    ...tie,
    firstScore: score[0],
    secondScore: score[1],
    ...(told.onPenalties && { shootOut }),
    note: note || null,
  };
}

export function writeMatch(main: Match): Draft | null {
  const match = main.onPenalties ? main : fromLeagueSide(main);
  const { outcome } = match;
  const short = slotsOf(match, 'title');
  const wording = outcome ? (match.onPenalties ? SHOOT_OUT : OUTCOMES[outcome]) : CUP_DRAW;
  const interview = fill(
    INTERVIEW,
    slotsOf(match.venue === 'away' ? turned(match) : match, 'title'),
  );
  const [title, lead] = [
    interview ?? fill(wording[0], short),
    fill(wording[1], slotsOf(match, 'sentence')),
  ];
  if (!title || !lead) return null;
  const later = slotsOf(match, { after: lead });
  const goals = fillEach(GOAL_TAILS, short);
  const [first, ...others] = fillEach(GOAL_SENTENCES, later);
  // The scorers are the winner's. In a draw they may be either side's.
  const whose = { won: '', lost: `${later.winner}에서는 `, drew: '이 경기에서는 ' };
  const tails = [
    ...(outcome === 'lost' ? [] : fillEach([AFTERMATH[0]], short)),
    ...(outcome === 'won' ? goals : []),
  ];
  const ties = furtherTies(match).map((sides) => {
    const [club, opponent] = sides.map((side) => clubName(side, 'sentence'));
    return fill('{club:은} {opponent:와} 만난다', { club, opponent });
  });
  return {
    title,
    mustSay: match.round === 'friendly' ? ROUNDS.friendly : undefined,
    titleTails: interview ? [] : tails,
    lead,
    more: first ? [whose[outcome ?? 'drew'] + first, ...others] : [],
    asides: [fill(AFTERMATH[1], later), ...ties].flatMap((sentence) => sentence ?? []),
    highlight: highlightOf(match, short, later.trophy ? short.stage : (goals[0] ?? short.stage)),
  };
}
