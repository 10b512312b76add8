import type { Highlight } from '@/contract/schemas/highlight';
import { clubRef } from '@/server/ingest/glossary';
import type { Claim, NewsEvent } from '@/server/ingest/understand/events/event';
import { FRIENDLY } from '@/server/ingest/understand/events/phrases/vocabulary';
import { turned } from '@/server/ingest/understand/events/turned';
import type { Draft } from './draft';
import { clubName, namesOf, personName, type Register } from './names';
import { fill, fillEach, type Slots } from './template';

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
const INTERVIEW = [
  '{club} {score} {opponent}, {interviewee} 경기 후 인터뷰',
  '경기 후 {interviewee:이} 인터뷰에서 소감을 밝혔다',
] as const;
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
  '{reached} 진출 | {place} 도약',
  '이 승리로 {winner:은} {reached}에 올랐다 | 이 승리로 {winner:은} {place:으로} 올라섰다',
] as const;
const VENUES = { home: '홈', away: '원정' };

function slotsOf(claim: Claim, register: Register): Slots {
  const stars = [claim.hatTrick, claim.twoGoals, claim.winningGoal];
  const scorers = claim.scorers?.filter(({ name }) => !stars.some((star) => star?.name === name));
  const round = claim.kind === 'cupDraw' && claim.lastOf ? `${claim.lastOf}강` : claim.roundKo;
  const stage = [claim.competition?.shortKo, round].filter(Boolean).join(' ');
  const venue = claim.venue && VENUES[claim.venue];
  return {
    club: clubName(claim.club),
    opponent: clubName(claim.opponent),
    score: claim.score?.join('-'),
    shootOut: claim.shootOut?.toSorted((a, b) => b - a).join('-'),
    win: claim.comeback ? '역전승' : '승리',
    loss: claim.comeback ? '역전패' : '패배',
    winner: clubName(claim.outcome === 'lost' ? claim.opponent : claim.club),
    extraTime: claim.extraTime && '연장 끝에',
    reached: claim.reachedKo,
    place: claim.placeKo,
    interviewee: fill('{name}[ {job}]', {
      name: personName(claim.interviewee, register),
      job: claim.interviewee?.jobKo,
    }),
    stage,
    where: fill('[{stage} ]{venue} 경기 | {stage}', { stage, venue }),
    hatTrick: personName(claim.hatTrick, register),
    twoGoals: personName(claim.twoGoals, register),
    winningGoal: personName(claim.winningGoal, register),
    scorers: namesOf(scorers ?? [], register),
  };
}

/** A result is told for the league's club, and between two of them for the winner. */
function fromLeagueSide(claim: Claim): Claim {
  const [ours, theirs] = [claim.club, claim.opponent].map(
    (side) => !!side?.entry?.leagueSeasons.length,
  );
  return (ours === theirs ? claim.outcome === 'lost' : theirs) ? turned(claim) : claim;
}

function highlightOf(told: Claim, note: string | undefined): Highlight | null {
  const awayFirst = told.venue ? told.venue === 'away' : told.outcome === 'lost';
  const { club, opponent, score } = awayFirst ? turned(told) : told;
  if (!club?.entry || !opponent?.entry || !score) return null;
  return {
    kind: 'result',
    first: clubRef(club.entry),
    second: clubRef(opponent.entry),
    firstScore: score[0],
    secondScore: score[1],
    note: note || null,
  };
}

/** The same result, under the title of an interview that followed it. */
function asInterview(draft: Draft, claim: Claim): Draft | null {
  const atHome = claim.venue === 'away' ? turned(claim) : claim;
  const title = fill(INTERVIEW[0], slotsOf(atHome, 'title'));
  const asides = fillEach([INTERVIEW[1]], slotsOf(claim, 'sentence'));
  return title ? { ...draft, title, titleTails: [], asides } : null;
}

function furtherTies({ otherClubs = [] }: Claim): string[] {
  return otherClubs.flatMap((side, at) => {
    const slots = { club: clubName(side), opponent: clubName(otherClubs[at + 1]) };
    return at % 2 === 0 ? fillEach(['{club:은} {opponent:와} 만난다'], slots) : [];
  });
}

export function writeMatch({ main }: NewsEvent): Draft | null {
  const claim = main.onPenalties ? main : fromLeagueSide(main);
  const [short, long] = [slotsOf(claim, 'title'), slotsOf(claim, 'sentence')];
  const played = claim.outcome && (claim.onPenalties ? SHOOT_OUT : OUTCOMES[claim.outcome]);
  const wording = played ?? CUP_DRAW;
  const [title, lead] = [fill(wording[0], short), fill(wording[1], long)];
  if (!title || !lead) return null;
  const goals = fillEach(GOAL_TAILS, short);
  const [first, ...others] = fillEach(GOAL_SENTENCES, long);
  // The scorers are the winner's. In a draw they may be either side's.
  const whose = { won: '', lost: `${long.winner}에서는 `, drew: '이 경기에서는 ' };
  const tails = [
    ...(claim.outcome === 'lost' ? [] : fillEach([AFTERMATH[0]], short)),
    ...(claim.outcome === 'won' ? goals : []),
  ];
  const draft = {
    title,
    titleTails: [...(claim.roundKo === FRIENDLY ? [FRIENDLY] : []), ...tails],
    lead,
    more: first ? [whose[claim.outcome ?? 'drew'] + first, ...others] : [],
    asides: [...fillEach([AFTERMATH[1]], long), ...furtherTies(claim)],
    highlight: highlightOf(
      claim,
      fill('승부차기 {club} {shootOut} 승', short) ?? goals[0] ?? short.stage,
    ),
  };
  return claim.interviewee ? asInterview(draft, claim) : draft;
}
