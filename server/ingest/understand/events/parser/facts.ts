import type { Absence, Adjunct, Claim, Deal, Figure, Match, Notice, Side } from '../event';

type Fields<T> = Partial<Omit<T, 'kind' | 'step'>>;

/** What the rules have read from some words, before it is settled into one kind of claim. */
export interface Facts
  extends Fields<Deal>, Fields<Absence>, Fields<Match>, Fields<Notice>, Fields<Adjunct> {
  kind?: Claim['kind'];
  step?: (Deal | Absence | Notice)['step'];
  /** What the person becomes or stops being: "as Leeds head coach". */
  role?: Figure;
  /** The verb is also used of a club's own players. */
  vague?: true;
  /** The verb ends in -ing, so a one-off act has not happened yet. */
  ongoing?: true;
  /** The speaker "says" it, which may be an opinion, and does not "confirm" it. */
  asserted?: true;
  /** "A doubt for Leeds": his own club, or the next opponent. */
  forClub?: Side;
  /** "Will let him go" is a willingness, and no plan. */
  permits?: true;
  announcer?: Side;
  ground?: Side;
  /** Named in a label before the clause, as in "Jo Bloggs transfer news:". */
  topic?: Figure;
  topicClub?: Side;
}
