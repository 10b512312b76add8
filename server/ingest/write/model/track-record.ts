import type { Clock } from '@/server/clock';
import type { Glossary } from '@/server/ingest/glossary/entries';
import { findKoreanNames } from '../korean/names';
import { createBackOff } from './engines/back-off';
import { without } from './source';

const RECENT_REPLIES = 20;
const REPLIES_FOR_A_RECORD = 10;
const ERRATIC_SHARE = 1 / 3;
const ALIKE_SHARE = 0.4;
export const JUNK_IN_A_ROW = 5;

/** How the model has answered real posts since the start. */
export interface TrackRecord {
  /** `junk` says why a reply was no translation at all. */
  add(junk: string | null): void;
  /**
   * No rule tells gibberish with the right names from Korean. But a model that writes it also writes
   * much junk, and does not write the same gibberish twice.
   */
  isTrusted(): boolean;
  /** Why the model is paused, or null when it may be asked. */
  pause(): string | null;
  /** Notes an attempt that junk has cost an item. */
  charge(itemId: string): void;
  /** The attempts that have turned out to be the model's fault. Each is given once. */
  takeExcused(): string[];
}

export function createTrackRecord(clock: Clock): TrackRecord {
  let recent: boolean[] = [];
  let junkInARow = 0;
  let backOff = createBackOff(clock);
  let charged: string[] = [];
  const excused: string[] = [];
  return {
    add(junk) {
      recent = [...recent, junk === null].slice(-RECENT_REPLIES);
      if (junk === null) {
        [junkInARow, charged, backOff] = [0, [], createBackOff(clock)];
        return;
      }
      junkInARow += 1;
      if (junkInARow < JUNK_IN_A_ROW) return;
      excused.push(...charged.splice(0));
      backOff.fail(
        `The model is paused after ${junkInARow} malformed replies in a row (${junk}). Run "football-news model check" to see them`,
      );
    },
    isTrusted: () =>
      recent.length >= REPLIES_FOR_A_RECORD &&
      recent.filter((wellFormed) => !wellFormed).length <= recent.length * ERRATIC_SHARE,
    pause: () => backOff.reason(),
    charge: (itemId) => void charged.push(itemId),
    takeExcused: () => excused.splice(0),
  };
}

function syllablePairs(korean: string, glossary: Glossary): Set<string> {
  const words = without(korean, findKoreanNames(korean, glossary));
  return new Set([...words.matchAll(/(?=([가-힣]{2}))/g)].map(([, pair = '']) => pair));
}

/** The share of their members that two sets have in common. */
export function overlapOf(one: Set<string>, other: Set<string>): number {
  const shared = [...one].filter((member) => other.has(member)).length;
  return one.size + other.size === 0 ? 1 : (2 * shared) / (one.size + other.size);
}

/** Whether two translations share their words, beyond the names that the prompt gave them. */
export function readAlike(one: string, other: string, glossary: Glossary): boolean {
  return overlapOf(syllablePairs(one, glossary), syllablePairs(other, glossary)) >= ALIKE_SHARE;
}
