import type { Club, Competition } from '@/server/ingest/glossary/entries';
import type { Amount, Sentence } from '../reading';
import type { DealStep, InjuryStep, Kind, Mood } from './kinds';
import type { NoticeStep, SeasonFacts } from './season';

/** A club as a post names it. `entry` is null for one that the glossary lacks. */
export interface Side {
  name: string;
  entry: Club | null;
}

/** A person, with what the post itself says of them. Korean words come from phrases/vocabulary.ts. */
export interface Figure {
  /** Null for "he" or "the Brazil winger", until the post settles who that is. */
  name: string | null;
  nameKo?: string;
  shortKo?: string;
  club?: Side;
  formerClub?: Side;
  countryKo?: string;
  age?: number;
  positionKo?: string;
  /** Set for a manager or an official, and never for a player. */
  jobKo?: string;
  /** "The Leeds pair" is no one person. */
  several?: true;
  /** The glossary has them as an owner, director, referee or pundit. */
  neverPlays?: true;
  /** The glossary's club for them. It may withhold a guess, and is never written. */
  listedClubId?: string;
}

export interface Sum {
  amount: Amount;
  bound: 'exact' | 'upTo' | 'about' | 'over' | 'initial';
}

interface DealTerms {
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
  seasonLong?: true;
  untilYear?: number;
  /** A month, 여름 or 시즌 종료. */
  untilKo?: string;
  extraYear?: true;
  conditionKo?: string;
  /** The window that the move is for. */
  windowKo?: string;
  jobKo?: string;
  predecessor?: Figure;
}

interface Absence {
  bodyPartKo?: string;
  harmKo?: string;
  suspected?: true;
  /** A length of time or a number of matches, from `count` to `countTo` of `unitKo`. */
  count?: number;
  countTo?: number;
  range?: [number, number];
  unitKo?: string;
  countBound?: 'upTo' | 'about' | 'atLeast' | 'further';
  /** A length with no figure, such as 수주. */
  spellKo?: string;
  seasonOver?: true;
  touchline?: true;
  offenceKo?: string;
  fine?: Sum;
  ageAtDeath?: number;
}

interface Match {
  opponent?: Side;
  competition?: Competition;
  /** Goals for and against `club`, once the claim is settled. */
  score?: [number, number];
  outcome?: 'won' | 'lost' | 'drew';
  venue?: 'home' | 'away';
  ground?: Side;
  roundKo?: string;
  comeback?: true;
  /** `club` won a shoot-out by this score. */
  shootOut?: [number, number];
  scorers?: Figure[];
  twoGoals?: Figure;
  hatTrick?: Figure;
  winningGoal?: Figure;
}

/** What the rules can read from a clause. */
export interface Facts extends DealTerms, Absence, Match, SeasonFacts {
  kind?: Kind;
  step?: DealStep | InjuryStep | NoticeStep;
  mood?: Mood;
  /** Whose act it is. A `party` is a club that may be buying or selling. */
  lead?: 'buyer' | 'seller' | 'party' | 'person';
  /** The clause's subject, where that is a club; otherwise the club that the event is at. */
  club?: Side;
  /** Further clubs in the subject. */
  otherClubs?: Side[];
  /** The club across the table. */
  partner?: Side;
  /** The club is talking to the person, and not about them. */
  direct?: true;
  /** The verb is also used of a club's own players. */
  vague?: true;
  from?: Side;
  to?: Side;
  /** A country given in place of a club. */
  abroadKo?: string;
  person?: Figure;
  otherPeople?: Figure[];
  /** What the person becomes or stops being: "as Leeds head coach". */
  role?: Figure;
  /** Such as 공식 for a bid, or 구두 for an agreement. */
  qualifierKo?: string;
  agreementKo?: string;
  dayKo?: string;
  /** The verb ends in -ing, so a one-off act has not happened yet. */
  ongoing?: true;
  past?: true;
  perfect?: true;
  hedged?: true;
  /** The post passes on what others report. */
  relayed?: true;
  /** The manager who speaks for the club: "Y wants X to stay". */
  backer?: Figure;
  speaker?: Figure;
  /** The speaker "says" it, which may be an opinion, and does not "confirm" it. */
  asserted?: true;
  announcer?: Side;
  official?: true;
  hereWeGo?: true;
  gossip?: true;
  /** Named in a label before the clause, as in "Jo Bloggs transfer news:". */
  topic?: Figure;
  topicClub?: Side;
}

/** A clause's facts, with its people and the roles of its clubs settled. */
export interface Claim extends Facts {
  kind: Kind;
}

/** One thing that happened, read from a post. */
export interface NewsEvent {
  /** The post's main point, holding every term that the post gives for it. */
  main: Claim;
  /** Other steps of the same story, such as a medical that is booked. */
  further: Claim[];
  sentences: Sentence[];
}
