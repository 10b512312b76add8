import { setImmediate as yieldToOthers } from 'node:timers/promises';

let lastTurn: Promise<void> = Promise.resolve();

/**
 * Waits before a step of reading posts. The steps of all feeds take turns, one for each pass of the
 * event loop, so that a reader's request waits for one step however many feeds have just answered.
 */
export const nextTurn = (): Promise<void> => (lastTurn = lastTurn.then(() => yieldToOthers()));
