import type { Club, Competition, Country, Person } from '@/server/ingest/glossary/entries';
import type { Amount, Sentence } from '../reading';
import type * as Kinds from './kinds';

/** A club as a post names it. `entry` is null for one that the glossary lacks. */
export interface Side {
  name: string;
  entry: Club | null;
}

/** A person, with what the post itself says of them. */
export interface Figure {
  /** Null for "he" or "the Brazil winger", until the post settles who that is. */
  name: string | null;
  /** Its club may withhold a guess, and is never written. */
  entry?: Person;
  club?: Side;
  formerClub?: Side;
  country?: Country;
  age?: number;
  position?: Kinds.Position;
  /** Set for a manager or an official, and never for a player. */
  job?: Kinds.Job;
  /** "A goalkeeper" and "the Leeds pair" are nobody whom the post has named. */
  anybody?: true;
}

export interface Sum {
  amount: Amount;
  bound: 'exact' | 'upTo' | 'about' | 'over' | 'initial';
}

/** A length of time or a number of matches. */
export interface Span {
  count?: number;
  countTo?: number;
  range?: [number, number];
  unit?: 'day' | 'week' | 'month' | 'year' | 'season' | 'match';
  bound?: 'upTo' | 'about' | 'atLeast' | 'over' | 'under' | 'further';
  /** A length with no figure. */
  spell?: 'weeks' | 'months' | 'long' | 'some' | 'season';
}

export interface Deadline {
  until?: Kinds.Until;
  untilPart?: 'early' | 'mid' | 'late';
  untilYear?: number;
}

/** A match, by whichever of these the post gives. */
interface Fixture {
  opponent?: Side;
  country?: Country;
  competition?: Competition;
  round?: Kinds.Round;
}

export interface Adjunct extends Span, Deadline, Fixture {
  adjunct: Kinds.AdjunctKind;
  rivals?: Side[];
  predecessor?: Figure;
  score?: [number, number];
  outcome?: Match['outcome'];
  /** A place in the table, or a count given as "fifth". */
  nth?: number;
  /** A run of results counts league matches only. */
  inLeague?: true;
  zone?: 'bottom' | 'relegation';
}

/** How a claim is made, and about whom. */
interface Stated {
  person?: Figure;
  otherPeople?: Figure[];
  /** The clause's subject, where that is a club; otherwise the club that the event is at. */
  club?: Side;
  otherClubs?: Side[];
  /** The club whose player or target he is, where the post names it apart from the news. It is a tag, and never written. */
  home?: Side;
  mood?: Kinds.Mood;
  day?: Kinds.Day;
  past?: true;
  perfect?: true;
  hedged?: true;
  /** The post passes on what others report. */
  relayed?: true;
  gossip?: true;
  speaker?: Figure;
  /** A club has announced it. */
  official?: true;
}

interface Terms extends Deadline {
  fee?: Sum;
  addOns?: Sum;
  hasAddOns?: true;
  /** The post hedges the fee, and not the deal. */
  feeReported?: true;
  /** What the fee could rise to. */
  ceiling?: Sum;
  price?: 'free' | 'undisclosed';
  clubRecord?: true;
  basis?: 'loan' | 'permanent';
  loanFee?: Sum;
  buyClause?: 'option' | 'obligation' | 'conditional' | 'none';
  buyFee?: Sum;
  releaseClause?: Sum;
  hasSellOn?: true;
  sellOnPercent?: number;
  weeklyWage?: Sum;
  years?: number;
  months?: number;
  term?: 'season' | 'long';
  extraYear?: true;
  condition?: 'clearance' | 'permit' | 'medical' | 'personalTerms';
  timing?: Kinds.Timing;
  timingYear?: number;
}

export interface Deal extends Stated, Terms, Pick<Fixture, 'country' | 'competition'> {
  kind: Kinds.DealKind;
  step: Kinds.DealStep;
  person: Figure;
  /** Whose act it is. A `party` is a club that may be buying or selling. */
  lead?: 'buyer' | 'seller' | 'party' | 'person';
  /** The club across the table. */
  partner?: Side;
  /** The club is talking to the person, and not about them. */
  direct?: true;
  from?: Side;
  to?: Side;
  job?: Kinds.Job;
  predecessor?: Figure;
  /** The manager who speaks for the club: "Y wants X to stay". */
  backer?: Figure;
  qualifier?: 'formal' | 'first' | 'second' | 'third' | 'improved' | 'new' | 'verbal';
  agreement?: 'verbal' | 'advance' | 'inPrinciple';
  hereWeGo?: true;
  /** A departure is announced, which does not say that it has happened. */
  undated?: true;
}

/** An injury, a ban or being left out. Its fixture is what he misses. */
export interface Absence extends Stated, Span, Deadline, Fixture {
  kind: 'absence';
  step: Kinds.AbsenceStep;
  person: Figure;
  part?: Kinds.BodyPart;
  harm?: Kinds.Harm;
  suspected?: true;
  missing?: 'internationals' | 'restOfTournament' | 'seasonStart';
  touchline?: true;
  offence?: Kinds.Offence;
  fine?: Sum;
}

export interface Match extends Stated, Fixture {
  kind: 'result' | 'cupDraw';
  club: Side;
  opponent: Side;
  /** Goals for and against `club`. */
  score?: [number, number];
  outcome?: 'won' | 'lost' | 'drew';
  venue?: 'home' | 'away';
  leg?: 1 | 2;
  comeback?: true;
  extraTime?: true;
  /** `club` won a shoot-out. */
  onPenalties?: true;
  shootOut?: [number, number];
  scorers?: Figure[];
  twoGoals?: Figure;
  hatTrick?: Figure;
  winningGoal?: Figure;
  /** The round, or the place in the table, that the win took the winner to. */
  reached?: Kinds.Round;
  nth?: number;
  /** The post is this person's interview after the match. */
  interviewee?: Figure;
}

/** Formulaic news of a season: a charge, a call-up, an award, relegation. */
export interface Notice extends Stated, Pick<Fixture, 'country' | 'competition'> {
  kind: 'notice';
  step: Kinds.NoticeStep;
  body?: 'fa' | 'uefa' | 'league' | 'referees';
  offence?: Kinds.Offence;
  fine?: Sum;
  /** Points deducted, or an age at death. */
  count?: number;
  firstTime?: true;
  /** What an award is for being. */
  role?: Figure;
  period?: 'month' | 'season';
  until?: Kinds.Until;
}

export type Claim = Deal | Absence | Match | Notice;

export const isMatch = (claim: Claim): claim is Match =>
  claim.kind === 'result' || claim.kind === 'cupDraw';

export const isDeal = (claim: Claim): claim is Deal =>
  !isMatch(claim) && claim.kind !== 'absence' && claim.kind !== 'notice';

/** One story of a post. */
export interface NewsEvent<C extends Claim = Claim> {
  /** Its main point, holding every term that the post gives for it. */
  main: C;
  /** Its other steps, such as a medical that is booked. */
  further: C[];
  adjuncts: Adjunct[];
  sentences: Sentence[];
}

export const sameSide = (a?: Side, b?: Side): boolean => a !== undefined && a.name === b?.name;
export const differ = (a?: Side, b?: Side): boolean => !!a && !!b && a.name !== b.name;
