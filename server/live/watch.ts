import type { ChangeName } from '@/contract/changes';
import type { Context } from '../context';
import { repeat, type Stop } from '../jobs';
import { announceChanges } from './changes';

const LOOK_EVERY_MS = 500;

/** Announces what time alone changes, which no write would: whenever `read` gives something new. */
export function watchOverTime(
  { events, log }: Context,
  name: ChangeName,
  read: () => Promise<unknown>,
): Stop {
  let last: string | undefined;
  return repeat(log, `Watching ${name}`, LOOK_EVERY_MS, async () => {
    const state = JSON.stringify(await read());
    if (state !== last) announceChanges(events, name);
    last = state;
  });
}
