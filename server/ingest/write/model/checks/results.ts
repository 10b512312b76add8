import { findCues } from '@/server/ingest/understand/cues';
import type { Source } from '../source';
import { isMarked, partiesOf, type Party } from './parties';

interface Score {
  goals: [number, number];
  written: string;
  start: number;
  end: number;
}

type Outcome = 'won' | 'lost';

const SCORE = /(?<![\d/:.,-])(\d{1,2})[-–](\d{1,2})(?![-–/]?\d)(?![- ](?:day|week|month|year))/g;
const SCORE_KO =
  /(?<![\d/:.,-])(\d{1,2}) ?(?:[-–:]|대) ?(\d{1,2})(?![-–/:]?\d)(?! ?(?:일|주|개월|년|시즌))/g;

const WINS =
  'beats?|beating|defeats?|defeated|thrash(?:es|ed)?|smash(?:es|ed)?|edged?|stun(?:s|ned)?';
const FIGURES = String.raw`(?:\d+[-–]\d+ )?`;
/** What stands between the first club and the second, by what became of the first. */
const BETWEEN: Record<Outcome, RegExp> = {
  won: new RegExp(
    `^ (?:ha(?:ve|s) )?(?:${WINS}) $|^(?:['’]s?| [a-z]+(?: an?)?)? (?:[a-z]+ )?${FIGURES}(?:wins?|won|victory) ${FIGURES}(?:over|against|at) $`,
  ),
  lost: new RegExp(
    `^(?:['’]s?| [a-z]+(?: an?)?)? (?:[a-z]+ )?${FIGURES}(?:los[et]|loses|loss|losing|defeat|beaten|thrashed) ${FIGURES}(?:to|at|by|against) $`,
  ),
};
const VERBS: Record<Outcome, RegExp> = {
  won: new RegExp(`\\b(?:${WINS}|wins?|won|winn\\w+|victor\\w+|lead\\w*|ahead|up)\\b`, 'i'),
  lost: /\b(?:los[et]s?|loss|losing|defeat\w*|beaten|thrashed|down|behind|trail\w*|f[ae]lls?|out)\b/i,
};

const WON_KO =
  '꺾|이[기겼긴겨]|제압|격파|대파|완파|물리[치쳤친]|누르|눌렀|승리|[완대신낙]승|역전승';
const LOST_KO = '패[하했한해배]|[완대참석]패|역전패|(?<![가-힣])(?:졌|져|지며|진 )|무릎';
const SCORE_FIRST = String.raw`(?:[^\s,]*\d[^\s,]* )?`;
/** What follows a club's Korean name, by what became of that club. */
const AFTER_NAME_KO: Record<Outcome, RegExp> = {
  won: new RegExp(
    `^(?:에게?|한테|[을를] 상대로|전에서| 원정에서|[와과]의 경기에서) ${SCORE_FIRST}(?:${LOST_KO})`,
  ),
  lost: new RegExp(
    `^(?:[을를](?: 상대로)?|에게?|전에서| 원정에서|[와과]의 경기에서) ${SCORE_FIRST}(?:${WON_KO})`,
  ),
};
const AFTER_SCORE_KO: Record<Outcome, RegExp> = {
  won: new RegExp(`^(?:으?로)? ?(?:[가-힣 ]{1,5}[게히] )?(?:${WON_KO}|앞[서섰선])`),
  lost: new RegExp(`^(?:으?로)? ?(?:${LOST_KO}|뒤[지졌진]|끌려)`),
};
const OPPOSITE = { won: 'lost', lost: 'won' } as const;

const scoresIn = (text: string, pattern: RegExp): Score[] =>
  [...text.matchAll(pattern)].map(({ 0: written, 1: first, 2: second, index: start }) => ({
    goals: [Number(first), Number(second)],
    written,
    start,
    end: start + written.length,
  }));

const isSame = (one: Score, other: Score): boolean =>
  Math.min(...one.goals) === Math.min(...other.goals) &&
  Math.max(...one.goals) === Math.max(...other.goals);

/** What the words between two clubs, a bare scoreline among them, say became of the first. */
function outcomeIn(between: string): Outcome | undefined {
  const [, own, other] = /^ (\d+)[-–](\d+) $/.exec(between) ?? [];
  if (own !== other) return Number(own) > Number(other) ? 'won' : 'lost';
  return (['lost', 'won'] as const).find((outcome) => BETWEEN[outcome].test(between));
}

function isToldAs(club: Party, rival: Party, outcome: Outcome): boolean {
  const scoreline = (party: Party): Outcome | undefined =>
    party.afterKo.map((words) => outcomeIn(words.replace(/ ?[대:] ?/, '-'))).find(Boolean);
  return (
    isMarked(club, AFTER_NAME_KO[outcome]) ||
    isMarked(rival, AFTER_NAME_KO[OPPOSITE[outcome]]) ||
    scoreline(club) === outcome ||
    scoreline(rival) === OPPOSITE[outcome]
  );
}

function wrongWinner(source: Source, korean: string): string | null {
  const parties = partiesOf(source, korean);
  for (const [at, club] of parties.entries()) {
    const rival = parties[at + 1];
    const outcome = outcomeIn(club.after);
    if (club.kind !== 'club' || rival?.kind !== 'club' || !outcome) continue;
    if (isToldAs(club, rival, OPPOSITE[outcome]) && !isToldAs(club, rival, outcome)) {
      return `the result of ${club.entry.name} and ${rival.entry.name} is reversed`;
    }
  }
  return null;
}

/** English gives the higher figure first whoever won, and Korean the subject's own. */
function isTurned(score: Score, { text }: Source, korean: string, original: Score): boolean {
  const [own, other] = score.goals;
  const told = (['won', 'lost'] as const).find((outcome) =>
    AFTER_SCORE_KO[outcome].test(korean.slice(score.end)),
  );
  if (own === other) return false;
  if (told === 'won' && own < other) return original.goals[0] > original.goals[1];
  // With no opponent named, nobody else can be the Korean's subject.
  const isAlone = !/\b(?:against|over|at|to|by|vs?)\b/.test(text) && !/[A-Z]\w+ \d/.test(text);
  return Boolean(told && isAlone && VERBS[OPPOSITE[told]].test(text) && !VERBS[told].test(text));
}

/** A score keeps its figures and their order, and the winner stays the winner. */
export function resultFault(source: Source, korean: string): string | null {
  const originals = scoresIn(source.text, SCORE);
  for (const score of originals.length > 0 ? scoresIn(korean, SCORE_KO) : []) {
    const isTime = score.written.includes(':') && source.text.includes(score.written);
    if (isTime || (score.goals.join() === '0,0' && /goalless|scoreless/i.test(source.text)))
      continue;
    const original = originals.find((one) => isSame(one, score));
    if (!original) return `the score ${score.written} is not in the original`;
    if (isTurned(score, source, korean, original)) return `the score ${score.written} is reversed`;
  }
  const isDenied = findCues(source.text).some(({ kind }) => kind === 'negation');
  return isDenied ? null : wrongWinner(source, korean);
}
