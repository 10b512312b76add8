import type { Claim } from './event';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { CAPTAIN, MANAGER } from './phrases/vocabulary';
import type { NoticeStep } from './season';
import { differ } from './settle';

const CALL_UP = anyOf('call|called|calls|squad|recall|recalled|snub|snubbed|omitted|left');
const APPEAL = anyOf('appeal|appeals|overturned|rescinded');
const LET_OFF = anyOf('avoid|avoids|escape|escapes|warned|warning|reprimanded|cleared');
const COMPLAINT = anyOf('complaint|complain|complains|contact|write');
const JOB = anyOf(
  'support|backing|back|backed|backs|safe|pressure|sack|brink|job|confidence|stand|stick',
);
const FIXTURE = anyOf('postponed|off|moved|rescheduled|rearranged|switched|date');

const isCaptaincy = (token: Token): boolean =>
  token.type === 'ROLE' ? token.value.positionKo === CAPTAIN : token.key === 'captaincy';

/** An article's first sentence often recalls old news, so its headline must be about the same thing. */
const HEADLINE_WORDS: Record<NoticeStep, (token: Token) => boolean> = {
  calledUp: CALL_UP,
  notCalledUp: CALL_UP,
  leftCountry: anyOf('retire|retires|retirement'),
  appealing: APPEAL,
  appealLost: APPEAL,
  appealWon: APPEAL,
  avoidedBan: LET_OFF,
  suspendedFor: anyOf('suspended|suspension|ban|banned|miss'),
  warned: LET_OFF,
  cleared: LET_OFF,
  complained: COMPLAINT,
  queriedReferees: COMPLAINT,
  backed: JOB,
  underPressure: anyOf('pressure'),
  jobAtRisk: JOB,
  namedCaptain: isCaptaincy,
  staysCaptain: isCaptaincy,
  staysInJob: JOB,
  lostCaptaincy: isCaptaincy,
  nominated: anyOf('nominated|nominees|shortlist|shortlisted'),
  setRecord: anyOf('youngest|record'),
  postponed: FIXTURE,
  rescheduled: FIXTURE,
  invested: anyOf('MONEY'),
  champions: anyOf('crowned'),
  relegated: anyOf('relegated'),
  promoted: anyOf('promoted|promotion'),
  qualified: anyOf('qualify|qualification'),
};
const isFitnessWord = anyOf(
  `injury|injured|injuries|out|miss|misses|return|returns|back|fit|fitness|doubt|blow|boost|surgery|operation|
  scan|scans|training|sidelined|setback|knock|scare|hamstring|knee|ankle|acl|calf|groin|thigh|foot|toe|
  shoulder|fracture|broken|breaks|absence|available|recovery|off|concussion|withdraws|without|lose`,
);
const isGuess = anyOf('supercomputer|predicts|predicted|prediction|predictions|simulation|women|u');

/** Whether the main clause is the headline's own, or the headline has one of these words. */
function headlineAgrees(
  main: Claim,
  [first]: ParsedSentence[],
  isCue: (token: Token) => boolean,
): boolean {
  if (first?.sentence.role !== 'headline') return true;
  const opening = first.clauses[0]?.facts;
  return opening?.kind === main.kind || first.tokens.some(isCue);
}

const isSanctionWord = anyOf(
  `ban|banned|suspended|suspension|charge|charged|charges|fine|fined|fines|fa|uefa|punished|deducted|deduction|
  docked|sent|red|miss|squad|dropped|left|axed|omitted|month|award|year|season`,
);

/** A court's fine or ban is not football's. */
const isOfLaw = anyOf('driving|speeding|police|magistrates|jail|jailed|arrested|drink');

export const isSanctionNews = (main: Claim, sentences: ParsedSentence[]): boolean =>
  headlineAgrees(main, sentences, isSanctionWord) &&
  !sentences.some(({ tokens }) => tokens.some(isOfLaw));

export const isInjuryWord = anyOf(
  'injury|injured|injuries|surgery|operation|strain|knock|fracture|fitness',
);
const isBanWord = anyOf('ban|banned|suspension|suspended');

/** Steps that are about fitness whether or not the post names an injury. */
const SPEAKS_FOR_ITSELF = new Set<Claim['step']>([
  'training',
  'fit',
  'missedTraining',
  'forcedOff',
  'surgery',
]);

/** Missing a match is an injury only where the post names one, or the absence runs to weeks. */
export function isFitnessNews(main: Claim, sentences: ParsedSentence[]): boolean {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const lengthy = main.step === 'out' && (main.unitKo === '주' || main.unitKo === '개월');
  const implied = (lengthy || tokens.some(isInjuryWord)) && !tokens.some(isBanWord);
  const hurt = main.harmKo !== undefined || implied || SPEAKS_FOR_ITSELF.has(main.step);
  return hurt && headlineAgrees(main, sentences, isFitnessWord);
}

const FOR_MANAGERS = new Set<Claim['step']>(['backed', 'underPressure', 'jobAtRisk']);
const FOR_CAPTAINS = new Set<Claim['step']>(['namedCaptain', 'staysCaptain']);
const FOR_NATIONS = new Set<Claim['step']>(['calledUp', 'notCalledUp']);

export function checkNotice(main: Claim, sentences: ParsedSentence[]): Claim | null {
  const { step, person, role, club } = main;
  const tokens = sentences.slice(0, 2).flatMap((sentence) => sentence.tokens);
  if (tokens.some(isGuess) || (main.past && !main.perfect && !person)) return null;
  if (!headlineAgrees(main, sentences, HEADLINE_WORDS[step as NoticeStep])) return null;
  if (FOR_MANAGERS.has(step)) return person?.jobKo ? main : null;
  if (FOR_NATIONS.has(step)) return main.abroadKo && !person?.jobKo ? main : null;
  if (FOR_CAPTAINS.has(step)) {
    const team = role?.club ?? club ?? main.to;
    if (step === 'staysCaptain' && role?.jobKo === MANAGER && team)
      return { ...main, step: 'staysInJob', club: team };
    return role?.positionKo === CAPTAIN && team ? { ...main, club: team } : null;
  }
  // The youngest goalkeeper, or the youngest Spaniard, is not the youngest player.
  const narrowed = role?.positionKo ?? role?.jobKo ?? role?.countryKo ?? role?.club;
  return step === 'setRecord' && narrowed ? null : main;
}

const isLenient = anyOf('suspended|conditional|unconditional');

/** A sum is written only where it can be nobody else's, and no part of it is suspended. */
export function checkFine(main: Claim, sentences: ParsedSentence[]): Claim {
  const value = main.fine?.amount.value;
  const doubtful = sentences.some(({ tokens }) => {
    const at = tokens.findIndex((one) => one.type === 'MONEY' && one.value.amount.value === value);
    const others = tokens
      .slice(0, Math.max(at, 0))
      .some((one) => one.type === 'CLUB' && !main.person && differ(one.value, main.club));
    const lenient = tokens.some(
      (one, index) => isLenient(one) && tokens[index + 1]?.key !== 'transfer',
    );
    return others || lenient;
  });
  return doubtful || main.otherClubs || main.otherPeople ? { ...main, fine: undefined } : main;
}

const SETTLED_STEPS = new Set<Claim['step']>(['out', 'surgery', 'calledUp', 'warned']);

/** "Out for a month but…" goes on to other news, where "feared out but…" takes it back. */
export const standsFirm = ({ step, mood, hedged }: Claim): boolean =>
  SETTLED_STEPS.has(step) && (!mood || mood === 'set') && !hedged;
