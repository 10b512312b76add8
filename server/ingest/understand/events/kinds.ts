import type { DealProgress } from '../happening';

type Trimmed<S> = S extends `${' ' | '\n'}${infer Rest}` ? Trimmed<Rest> : S;
export type Names<S, Found = never> = S extends `${infer First}|${infer Rest}`
  ? Names<Rest, Found | Trimmed<First>>
  : Found | Trimmed<S>;

/** The entries of a list such as 'knee|ankle', typed as those very strings. */
export const namesIn = <S extends string>(list: S): Names<S>[] =>
  list.split('|').map((entry) => entry.trim()) as Names<S>[];

/** Things that are negotiated, and so pass through steps. An `unclearDeal` may be a signing or a renewal. */
export const ARRIVALS = namesIn('move|unclearDeal|appointment');
export const DEPARTURES = namesIn('exit|release|termination|recall|sacking|resignation|retirement');
export type DealKind = (typeof ARRIVALS | typeof DEPARTURES)[number] | 'contract' | 'stay';

export const isDeparture = (kind: string): boolean => DEPARTURES.some((one) => one === kind);

/** Each step of a deal, under how far it has come when it is stated as fact. In order of progress. */
export const DEAL_STEPS = {
  stance: namesIn('valued|priced|hasClause|notForSale|requested|chose|cooled|stalled|inDoubt'),
  interest: namesIn(`linked|monitoring|interest|shortlisted|target|topTarget|joinedRace|inRace|
    leadingRace|hijacking|courted|offered`),
  talks: namesIn('enquiry|contact|rebuffed|talks|talksHeld|advancedTalks|wonRace'),
  bid: namesIn('bid|bidReceived'),
  bidRejected: namesIn('bidRejected'),
  bidAccepted: namesIn('bidAccepted|clauseTriggered'),
  agreed: namesIn('agreed|papersSigned'),
  personalTerms: namesIn('personalTerms'),
  medical: namesIn('medical|medicalUnderWay|medicalPassed'),
  done: namesIn('done'),
  off: namesIn('collapsed|withdrew|missedOut|refused|medicalFailed'),
} satisfies Partial<Record<DealProgress, string[]>>;
export type Phase = keyof typeof DEAL_STEPS;
export type DealStep = (typeof DEAL_STEPS)[Phase][number];

const PHASES = Object.keys(DEAL_STEPS) as Phase[];

export const phaseOf = (step?: string): Phase =>
  PHASES.find((phase) => DEAL_STEPS[phase].some((one) => one === step)) ?? 'stance';

export const rankOf = (phase: Phase): number => PHASES.indexOf(phase);

/** Whether the step is at this phase or beyond it, and has not been called off. */
export const reaches = (step: string | undefined, phase: Phase): boolean =>
  phaseOf(step) !== 'off' && rankOf(phaseOf(step)) >= rankOf(phase);

export type AbsenceStep = Names<`injured|out|doubtful|forcedOff|scan|setback|missedTraining|surgery|
  training|fit|scare|back|banned|suspended|sentOff|leftOut|withdrawn`>;

export type NoticeStep = Names<`charged|fined|deducted|complained|
  calledUp|notCalledUp|backed|underPressure|jobAtRisk|namedCaptain|award|died|
  champions|relegated|promoted|qualified`>;

const NEGATIVE_MOODS = namesIn('not|notYet|willNot|unlikely|noPlan|notTrying|unwilling|denied');

/** How a step is held. A claim with no mood states it as fact. */
export type Mood =
  | Names<`set|expected|close|could|preparing|planning|trying|considering|wanting|willing|confident|
      decided|needed`>
  | (typeof NEGATIVE_MOODS)[number];

export const isNegative = ({ mood }: { mood?: Mood }): boolean =>
  NEGATIVE_MOODS.some((negative) => negative === mood);

const SETBACKS = new Set<string | undefined>(
  namesIn('bidRejected|rebuffed|cooled|stalled|inDoubt|notForSale'),
);

/** Refused, denied, stuck or called off. */
export const isHalted = (claim: { step?: string; mood?: Mood }): boolean =>
  isNegative(claim) || phaseOf(claim.step) === 'off' || SETBACKS.has(claim.step);

export const MONTHS = namesIn(
  'january|february|march|april|may|june|july|august|september|october|november|december',
);
export const WEEKDAYS = namesIn('monday|tuesday|wednesday|thursday|friday|saturday|sunday');
export const BODY_PARTS = namesIn(`hamstring|knee|ankle|calf|groin|thigh|foot|toe|hip|back|shoulder|
  wrist|arm|hand|leg|head|neck|jaw|rib|shin|hernia|muscle|achilles|metatarsal|meniscus|acl|knee ligament|ankle ligament`);

export type Month = (typeof MONTHS)[number];
export type Day =
  (typeof WEEKDAYS)[number] | Names<'today|tonight|tomorrow|thisWeek|nextWeek|weekend|soon'>;
export type BodyPart = (typeof BODY_PARTS)[number];
export type Harm = Names<'injury|knock|discomfort|illness|fracture|tear|concussion'>;
export type Position = Names<`goalkeeper|defender|centreBack|fullBack|leftBack|rightBack|wingBack|
  midfielder|winger|forward|captain|prospect`>;
export type Job =
  Names<`manager|interim|assistant|coach|goalkeepingCoach|setPieceCoach|sportingDirector|
  technicalDirector|footballChief|chiefExecutive|chairman|owner|coOwner`>;
/** When a move or a departure takes effect. `expiry` is when his contract runs out. */
export type Timing = Month | Names<'summer|nextSummer|seasonEnd|expiry|immediate'>;
export type Until =
  Month | Names<'summer|nextSummer|seasonEnd|lateSeason|internationalBreak|newYear'>;
/** A number is the round of that many clubs. */
export type Round =
  number | Names<`third|fourth|fifth|quarterFinal|semiFinal|final|playOff|friendly`>;
export type Offence = Names<'misconduct|violence|betting|finance|agents|control'>;

/** The closed set of things that say why, when, or against whom. */
export type AdjunctKind = Names<`medicalProblem|personalReasons|tenure|winless|defeats|fewWins|
  afterResult|poorResults|standing|relegation|promotion|vacancy|suitors|rivals|expiry|oldExpiry|earlierBid|timeLeft|courted|atExpiry|
  hurtInTraining|hurtOnDuty|hurtInMatch|afterSurgery|links|outSince|notSerious`>;
