import type { Query, QueryClient } from '@tanstack/react-query';
import type { ChangeName } from './changes';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is read again when one of these changes, and after the socket was down. */
      follows?: ChangeName[];
    };
  }
}

/** Each client picks its own wait in this range, so that a change is not met by all at once. */
const WAIT_MS = { least: 100, most: 900 };

export const spreadWait = (): number =>
  WAIT_MS.least + Math.random() * (WAIT_MS.most - WAIT_MS.least);

export interface ChangeFollower {
  changed: (names: ChangeName[]) => void;
  /** Messages may have been missed, so anything may have changed. */
  missed: () => void;
}

/** Keeps the queries of the app, or of the console, true to what the socket says has changed. */
export function followChanges(client: QueryClient): ChangeFollower {
  const due = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function readAgain(): void {
    timer = undefined;
    // An answer on its way may predate the change. Cancelling it would starve a slow connection.
    const isReady = (query: Query): boolean =>
      query.state.fetchStatus !== 'fetching' && due.delete(query);
    const ready = new Set([...due].filter(isReady));
    void client.invalidateQueries({ predicate: (query) => ready.has(query) });
    schedule();
  }

  function schedule(): void {
    if (due.size === 0) return;
    timer ??= setTimeout(readAgain, spreadWait());
  }

  function mark(isChanged: (follows: ChangeName[]) => boolean): void {
    for (const query of client.getQueryCache().getAll()) {
      if (query.meta?.follows && isChanged(query.meta.follows)) due.add(query);
    }
    schedule();
  }

  return {
    changed: (names) => mark((follows) => follows.some((name) => names.includes(name))),
    missed: () => mark(() => true),
  };
}
