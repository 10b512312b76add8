import type { Figure, Sum } from './event';

/** Formulaic news of a season that is neither a deal, an injury nor a result. */
export type NoticeStep =
  | 'calledUp'
  | 'notCalledUp'
  | 'leftCountry'
  | 'appealing'
  | 'appealLost'
  | 'appealWon'
  | 'avoidedBan'
  | 'suspendedFor'
  | 'warned'
  | 'cleared'
  | 'complained'
  | 'queriedReferees'
  | 'backed'
  | 'underPressure'
  | 'jobAtRisk'
  | 'namedCaptain'
  | 'staysCaptain'
  | 'staysInJob'
  | 'lostCaptaincy'
  | 'nominated'
  | 'setRecord'
  | 'postponed'
  | 'rescheduled'
  | 'invested'
  | 'champions'
  | 'relegated'
  | 'promoted'
  | 'qualified';

export interface SeasonFacts {
  /** The round that a win took the winner to. */
  reachedKo?: string;
  /** The place in the table that a win took the winner to. */
  placeKo?: string;
  /** The round of this many clubs. */
  lastOf?: number;
  extraTime?: true;
  /** `club` won a shoot-out, whether or not its score is given. */
  onPenalties?: true;
  /** The post is this person's interview after the match. */
  interviewee?: Figure;
  firstTime?: true;
  /** A squad that is not one match's. */
  squadKo?: string;
  /** Who is complained to, or who punishes. */
  bodyKo?: string;
  /** What an appeal or a complaint is about. */
  matterKo?: string;
  recordKo?: string;
  monthKo?: string;
  dayOfMonth?: number;
  investment?: Sum;
}
