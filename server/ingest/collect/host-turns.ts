import { setTimeout as sleep } from 'node:timers/promises';

/** After this long the next request starts anyway, so one that hangs cannot hold up its host. */
const LONGEST_TURN_MS = 1000;

export type InTurn = <Result>(address: string, request: () => Promise<Result>) => Promise<Result>;

/** Lets the requests to each host go one at a time. */
export function hostTurns(): InTurn {
  const lastTurns = new Map<string, Promise<unknown>>();
  return (address, request) => {
    const { host } = new URL(address);
    const start = lastTurns.get(host) ?? Promise.resolve();
    const result = start.then(request);
    const turn = start.then(() =>
      Promise.race([result.catch(() => null), sleep(LONGEST_TURN_MS, null, { ref: false })]),
    );
    lastTurns.set(
      host,
      turn.then(() => null),
    );
    return result;
  };
}
