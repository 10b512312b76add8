import { isClosing, isClubsDeal, isRumour } from './course';
import { DAY, heardAt, latestNews, openedAt, type Turn, WEIGHT } from './turn';

/** A suitor who has not been heard of for this long no longer decides the story. */
const FADES_AFTER = 14 * DAY;
/** For this long, a collapse or a wish to leave outweighs the rumours that it sets off. */
const COLLAPSE_STANDS = 3 * DAY;

export interface Standing {
  /** The turn that now stands in its place: itself, unless something has overtaken it. */
  standsAs: Turn;
  /** Nothing newer is known of its suitor. */
  endsLane: boolean;
  /** Its weight today, which is less than its own once the story has moved on. */
  weight: number;
}

/** Where a thread is now, for each of its turns. */
export function standingsOf(turns: Turn[]): Map<Turn, Standing> {
  const ends = new Map(turns.flatMap((turn) => (turn.late ? [] : [[turn.lane, turn] as const])));
  const newest = latestNews(turns)!;
  const hasFaded = (turn: Turn): boolean =>
    turn.step !== 'done' && openedAt(newest) - heardAt(turn) > FADES_AFTER;
  const deals = turns.filter(
    (turn) =>
      ends.get(turn.lane) === turn && isClubsDeal(turn) && !isRumour(turn) && !hasFaded(turn),
  );
  const leader = deals.findLast(({ step }) => step === 'done') ?? deals.at(-1);

  function standsAs(turn: Turn): Turn {
    const end = ends.get(turn.lane);
    if (!end || !leader) return end ?? leader ?? newest;
    const isRival = deals.includes(end) && end.weight === leader.weight;
    return isRival || turns.indexOf(end) > turns.indexOf(leader) ? end : leader;
  }

  function weightToday(turn: Turn, at: number): number {
    if (hasFaded(turn)) return WEIGHT.talks;
    if (!isClosing(turn.step) && turn.step !== 'leaving') return turn.weight;
    const hasMovedOn = turns
      .slice(at + 1)
      .filter(({ late, step }) => !late && !isClosing(step))
      .some(
        (next) => next.step !== 'interest' || openedAt(next) - openedAt(turn) > COLLAPSE_STANDS,
      );
    return hasMovedOn ? WEIGHT.talks : Math.min(turn.weight, leader ? WEIGHT.bid : turn.weight);
  }

  return new Map(
    turns.map((turn, at) => [
      turn,
      {
        standsAs: standsAs(turn),
        endsLane: ends.get(turn.lane) === turn,
        weight: weightToday(turn, at),
      },
    ]),
  );
}
