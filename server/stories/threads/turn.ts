import type { EventStep } from '@/contract/steps';
import { foldName } from '@/server/ingest/glossary/fold-name';
import type { Happening, Party } from '@/server/ingest/understand/happening';

export { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';

export const WEIGHT = { none: 0, talks: 1, bid: 2, agreed: 3, completed: 4 } as const;

/** What a thread needs of an item. */
export interface Report<Kind extends Happening = Happening> {
  id: string;
  sortAt: Date;
  originalUrl: string;
  sourceKey: string;
  clubIds: string[];
  happening: Kind;
}

export interface Opening {
  step: EventStep;
  weight: number;
  /** The suitor whose course this belongs to. Matters without suitors have one lane. */
  lane: string;
  /** It tells of a step that had been overtaken when it was posted, so it is no news. */
  late?: boolean;
  /** The lane starts afresh here, so steps from before it can be news again. */
  restarts?: boolean;
}

/** A development before it has an id. Its reports are in posting order. */
export interface Turn<Kind extends Happening = Happening> extends Opening {
  reports: [Report<Kind>, ...Report<Kind>[]];
}

/** One matter's rules. `turns` is the thread so far, and `report` was posted after all of it. */
export interface Rules<Kind extends Happening> {
  startsAnotherThread(report: Report<Kind>, turns: Turn<Kind>[]): boolean;
  /** The turn that the report repeats, or the one that it opens. */
  place(report: Report<Kind>, turns: Turn<Kind>[]): Turn<Kind> | Opening;
}

export const partyKey = (party: Party): string => party.id ?? foldName(party.name);

export const timeOf = (report: Pick<Report, 'sortAt'>): number => report.sortAt.getTime();
export const openedAt = (turn: Turn): number => timeOf(turn.reports[0]);
export const heardAt = (turn: Turn): number => timeOf(turn.reports.at(-1)!);

/** How long it had been since any of the turns was last reported. */
export function silenceBefore(report: Report, turns: Turn[]): number {
  return timeOf(report) - Math.max(...turns.map(heardAt));
}

export const latestNews = <Kind extends Happening>(turns: Turn<Kind>[]): Turn<Kind> | undefined =>
  turns.findLast(({ late }) => !late);

/** What the earliest report that says so says. */
export function firstSaid<Kind extends Happening, Value>(
  turn: Turn<Kind>,
  read: (happening: Kind) => Value | null,
): Value | null {
  return turn.reports.map(({ happening }) => read(happening)).find((said) => said !== null) ?? null;
}
