import type { DevelopmentRow } from '../db/schema/stories';
import { indexBy } from '../ingest/glossary/per-glossary';
import type { Member } from './members';
import { factsOf, lapseOf } from './threads/facts';
import { standingsOf } from './threads/standing';
import { subjectOf, threadsOf } from './threads/threads';
import { DAY, type Report, timeOf, type Turn, WEIGHT } from './threads/turn';

type Computed = Omit<DevelopmentRow, 'id' | 'leadItemId' | 'issueId' | 'threadId' | 'standsAs'>;

/** A development as its items alone define it: without ids, and without a lead. */
export interface Outline {
  computed: Computed;
  /** In posting order. */
  items: Member[];
  lane: string;
  /** Null while nothing has overtaken it. */
  overtakenBy: Outline | null;
}

/** The earliest dated item, unless a date without a time leaves the order in doubt. */
function firstReportOf(items: Member[]): string | null {
  const [first, ...later] = items.filter(({ postedAt }) => postedAt !== null);
  if (!first) return null;
  const rival = later.find(({ sourceKey }) => sourceKey !== first.sourceKey);
  const headStart = rival ? timeOf(rival) - timeOf(first) : Infinity;
  return headStart >= (first.postedDateOnly ? DAY : 1) ? first.id : null;
}

function totalsOf(items: Member[]) {
  const sourceCount = new Set(items.map(({ sourceKey }) => sourceKey)).size;
  return {
    at: items[0]!.sortAt,
    sourceCount,
    firstItemId: sourceCount > 1 ? firstReportOf(items) : null,
    teamIds: [...new Set(items.flatMap(({ teamIds }) => teamIds))],
  };
}

function alone(item: Member): Outline {
  const noEvent = { subject: null, step: null, facts: null, lapsesAt: null, turn: 0 };
  return {
    computed: {
      ...noEvent,
      ...totalsOf([item]),
      weight: WEIGHT.none,
      late: false,
      endsLane: false,
    },
    items: [item],
    lane: '',
    overtakenBy: null,
  };
}

function outlineThread(subject: string, turns: Turn[], byId: Map<string, Member>): Outline[] {
  const standings = standingsOf(turns);
  const outlines = turns.map((turn, at): Outline => {
    const { step, lane, late = false } = turn;
    const { weight, endsLane } = standings.get(turn)!;
    const items = turn.reports.map(({ id }) => byId.get(id)!);
    const told = { subject, step, facts: factsOf(turns, at), lapsesAt: lapseOf(turn), turn: at };
    const computed = { ...told, ...totalsOf(items), weight, late, endsLane };
    return { computed, items, lane, overtakenBy: null };
  });
  turns.forEach((turn, at) => {
    const standsAt = turns.indexOf(standings.get(turn)!.standsAs);
    if (standsAt !== at) outlines[at]!.overtakenBy = outlines[standsAt]!;
  });
  return outlines;
}

/**
 * The threads of published items, in any order. An item with no event is a thread of its own.
 * Every item of a subject must be among them.
 */
export function outlineThreads(items: Member[]): Outline[][] {
  const byId = new Map(items.map((item) => [item.id, item]));
  const bySubject = indexBy(items, ({ happening }) => [subjectOf(happening) ?? '']);
  return [...bySubject].flatMap(([subject, own]) =>
    subject === ''
      ? own.map((item) => [alone(item)])
      : threadsOf(own as Report[]).map((turns) => outlineThread(subject, turns, byId)),
  );
}
