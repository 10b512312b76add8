import type { Context } from '@/server/context';
import { FULL_TIME, scriptedMatch } from '@/server/sample/match-script';
import { readApiFootball } from '../sources/api-football';
import { storeReports } from '../store';

let made = 0;

/**
 * Stores a scripted match through the API-Football reader: live in its 31st minute unless `played`
 * (minutes since the kick-off, negative for one to come) says otherwise.
 */
export async function storeMatch(
  context: Context,
  { home = 'Arsenal', away = 'Chelsea', played = 30 } = {},
) {
  made += 1;
  const kickoffAt = new Date(context.clock().getTime() - played * 60_000);
  // A season of its own lets the same clubs meet again.
  const fixture = { id: 9000 + made, season: made, homeName: home, awayName: away, kickoffAt };
  const store = (reply: unknown) =>
    storeReports(context, 'test', readApiFootball(reply, context.clock()));
  const playTo = (minutes: number, changes = {}) =>
    store({ response: [{ ...scriptedMatch(fixture, minutes, true), ...changes }] });

  const [{ id }] = await playTo(played);
  return { id, playTo, finish: () => playTo(FULL_TIME) };
}
