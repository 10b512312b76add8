import type { TransferStage } from '@/contract/kinds';
import {
  CLUB_ANNOUNCEMENT,
  COLLAPSE,
  COMPLETED,
  FUTURE_INSIDE,
  HEARSAY,
  HERE_WE_GO,
  MEDICAL,
  NOT_BOOKED,
  NOT_YET,
  OFFER,
  OFFICIAL_LABEL,
  PERSONAL_TERMS,
  STILL_OPEN,
  STILL_TO_COME,
  CALLED_OFF,
  UNFINISHED,
} from '../lexicon/stages';
import type { Outline } from '../text/outline';
import { about, says, type Gist } from './gist';

const CLAUSE_LENGTH = 80;

/** What, before or after a step's words, takes the step back. */
const NOT_DONE = { before: NOT_YET, after: STILL_TO_COME };
const NOT_ARRANGED = { before: NOT_BOOKED, after: CALLED_OFF };

/** Whether a sentence states one of the steps as a fact, rather than denying it or looking ahead. */
function states(outlines: Outline[], step: RegExp, cancelledBy = NOT_DONE): boolean {
  return outlines.some(({ text }) => {
    if (text.endsWith(' ? ')) return false;
    return [...text.matchAll(new RegExp(step, 'g'))].some(({ 0: phrase, index }) => {
      const before = text.slice(Math.max(0, index - CLAUSE_LENGTH), index + 1);
      const after = text.slice(index + phrase.length, index + phrase.length + CLAUSE_LENGTH);
      return (
        !cancelledBy.before.test(before) &&
        !FUTURE_INSIDE.test(`${phrase} `) &&
        !cancelledBy.after.test(after)
      );
    });
  });
}

export function saysHereWeGo(gist: Gist): boolean {
  return states(gist.all, HERE_WE_GO);
}

function isOfficial(gist: Gist, lead: Outline[], all: Outline[]): boolean {
  if (gist.reading.postingClub) return states(lead, COMPLETED) || says(lead, CLUB_ANNOUNCEMENT);
  if (says(gist.top, OFFICIAL_LABEL)) return !says(gist.top, UNFINISHED);
  // A reporter's "deal sealed" comes days before the announcement, with the medical still ahead.
  if (saysHereWeGo(gist) || states(all, MEDICAL, NOT_ARRANGED)) return false;
  const leadCounts = gist.reading.post.title !== null && !says(gist.top, STILL_OPEN);
  return states(leadCounts ? [...gist.top, ...lead] : gist.top, COMPLETED);
}

export function isHearsay(gist: Gist): boolean {
  return gist.reading.postingClub === null && says(gist.top, HEARSAY);
}

/** The furthest step that the post itself says is reached or booked. */
export function stageOf(gist: Gist, people: string[]): TransferStage {
  const all = about(gist.all, people);
  const lead = about(gist.lead, people);
  if (says(gist.top, COLLAPSE)) return 'none';
  if (isOfficial(gist, lead, all)) return 'official';
  if (states(all, MEDICAL, NOT_ARRANGED)) return 'medical';
  if (states(all, PERSONAL_TERMS)) return 'personal_terms';
  return states(all, OFFER) ? 'offer' : 'none';
}
