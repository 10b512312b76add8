import type { MatchHappening } from '@/server/ingest/understand/happening';
import { DAY, firstSaid, openedAt, partyKey, type Rules, timeOf, WEIGHT } from './turn';

/** Two clubs never meet twice within this. After it, only the same score shows the same match. */
const ONE_MATCH = 2 * DAY;
const STILL_TOLD = 6 * DAY;

/** The same for either order of the clubs. */
function scoreKey({ clubs, score }: MatchHappening): string | null {
  return (
    score &&
    clubs
      .map((club, at) => `${partyKey(club)} ${score[at]}`)
      .sort()
      .join()
  );
}

export const MATCH_RULES: Rules<MatchHappening> = {
  startsAnotherThread(report, turns) {
    const age = timeOf(report) - openedAt(turns[0]!);
    const score = scoreKey(report.happening);
    const isSame = firstSaid(turns[0]!, scoreKey) === score;
    return age > (isSame ? STILL_TOLD : ONE_MATCH);
  },

  place({ happening }, [told]) {
    if (told) return told;
    return happening.step === 'cupDraw'
      ? { step: 'cup_draw', weight: WEIGHT.bid, lane: '' }
      : { step: 'result', weight: WEIGHT.completed, lane: '' };
  },
};
