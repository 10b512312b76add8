import type { TransferStage } from '@/contract/kinds';
import { findCues, type CueKind } from '../cues';
import * as STAGES from '../lexicon/stages';
import type { Outline } from '../text/outline';
import { about, says, type Gist } from './gist';

const CLAUSE_BEFORE = /(?: [^ ,:]+){0,5} $/;
const BACKGROUND = / (?:after|following|despite|having|who) [^,]*/g;
const CLAUSE_LENGTH = 80;

const hasCue = (text: string, ...kinds: CueKind[]): boolean =>
  findCues(text).some(({ kind }) => kinds.includes(kind));

/** Whether a sentence states the step as a fact. A medical is `booked` in the future tense too. */
function states(outlines: Outline[], step: RegExp, booked = false): boolean {
  return outlines.some(({ text }) =>
    [...text.matchAll(new RegExp(step, 'g'))].some(({ 0: phrase, index }) => {
      const before =
        CLAUSE_BEFORE.exec(text.slice(Math.max(0, index - CLAUSE_LENGTH), index + 1))?.[0] ?? '';
      const after = text.slice(index + phrase.length, index + phrase.length + CLAUSE_LENGTH);
      if (text.endsWith(' ? ') || STAGES.SUPPOSED.test(before) || STAGES.LONG_AGO.test(after))
        return false;
      if (hasCue(before + phrase + after.split(' ', 4).join(' '), 'negation')) return false;
      const ahead =
        STAGES.NOT_YET.test(before) ||
        STAGES.FUTURE_INSIDE.test(`${phrase} `) ||
        STAGES.STILL_TO_COME.test(after);
      return booked || !(ahead || hasCue(before + phrase, 'hedge'));
    }),
  );
}

export const saysHereWeGo = (gist: Gist): boolean => states(gist.all, STAGES.HERE_WE_GO);

function isComplete(gist: Gist, lead: Outline[], all: Outline[]): boolean {
  if (gist.reading.postingClub)
    return states(lead, STAGES.COMPLETED) || says(lead, STAGES.CLUB_ANNOUNCEMENT);
  if (says(gist.top, STAGES.OFFICIAL_LABEL)) return !says(gist.top, STAGES.UNFINISHED);
  // A reporter's "deal sealed" comes days before the announcement, with the medical still ahead.
  if (saysHereWeGo(gist) || states(all, STAGES.MEDICAL, true)) return false;
  const leadCounts = gist.reading.post.title !== null && !says(gist.top, STAGES.STILL_OPEN);
  return states(leadCounts ? [...gist.top, ...lead] : gist.top, STAGES.COMPLETED);
}

/** For a post with no event: the furthest step that it says is reached or booked. */
export function stageOf(gist: Gist, people: string[]): TransferStage {
  const all = about(gist.all, people);
  const told = (kind: CueKind): boolean =>
    all.some(({ text }) => hasCue(text.replace(BACKGROUND, ' '), kind));
  // Whatever was undone, a bid that was turned down was still made.
  const refused = states(all, STAGES.BID_REFUSED) ? 'offer' : 'none';
  if (told('undoing')) return refused;
  const offered = states(all, STAGES.OFFER) ? 'offer' : refused;
  if (gist.isDoubted || told('negation')) return offered;
  const isHearsay = !gist.reading.postingClub && says(gist.top, STAGES.HEARSAY);
  if (isComplete(gist, about(gist.lead, people), all)) return isHearsay ? 'offer' : 'official';
  if (states(all, STAGES.MEDICAL, true)) return 'medical';
  return states(all, STAGES.PERSONAL_TERMS) ? 'personal_terms' : offered;
}
