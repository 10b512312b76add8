import type { DevelopmentRow } from '../db/schema/stories';
import { newId } from '../ids';
import type { Member } from './members';
import type { Outline } from './outline';

export type Stored = Map<string, DevelopmentRow>;

/** Gives each id to the development with the best claim on it, so that seen marks still hold. */
function keptIds(outlines: Outline[], stored: Stored): Map<Outline, string> {
  const claims = outlines.flatMap((outline) => {
    const { items, computed } = outline;
    return [...new Set(items.flatMap(({ developmentId }) => developmentId ?? []))].map((id) => {
      const was = stored.get(id);
      const isSameEvent = was?.subject === computed.subject && was.step === computed.step;
      const hasLead = items.some((item) => item.id === was?.leadItemId);
      return { outline, id, strength: Number(isSameEvent) * 2 + Number(hasLead) };
    });
  });
  claims.sort((a, b) => b.strength - a.strength || (a.id < b.id ? -1 : Number(a.id > b.id)));
  const kept = new Map<Outline, string>();
  const taken = new Set<string>();
  for (const { outline, id } of claims) {
    if (kept.has(outline) || taken.has(id)) continue;
    kept.set(outline, id);
    taken.add(id);
  }
  return kept;
}

/** The first that was published, and of those that came together the first that was posted. */
function firstPublished(items: Member[]): Member {
  const publishedAt = (item: Member): number => (item.publishedAt ?? item.sortAt).getTime();
  return items.reduce((first, item) => (publishedAt(item) < publishedAt(first) ? item : first));
}

/** Gives outlines the ids and leads that `stored` had for them, and new ones where it had none. */
export function identify(threads: Outline[][], stored: Stored): Map<Outline, DevelopmentRow> {
  const outlines = threads.flat();
  const ids = keptIds(outlines, stored);
  const taken = new Set([...ids.values(), ...stored.keys()]);
  for (const outline of outlines.filter((each) => !ids.has(each))) {
    const { id } = firstPublished(outline.items);
    ids.set(outline, taken.has(id) ? newId() : id);
  }

  const rows = new Map<Outline, DevelopmentRow>();
  const takenThreads = new Set<string>();
  for (const thread of threads) {
    const { subject } = thread[0]!.computed;
    const [keptThread] = thread
      .flatMap((outline) => stored.get(ids.get(outline)!) ?? [])
      .flatMap((was) => (was.subject === subject && was.threadId) || [])
      .filter((id) => !takenThreads.has(id))
      .sort();
    const threadId = subject === null ? null : (keptThread ?? newId());
    if (threadId) takenThreads.add(threadId);
    for (const outline of thread) {
      const id = ids.get(outline)!;
      const { items, computed, overtakenBy } = outline;
      const lead =
        items.find((item) => item.id === stored.get(id)?.leadItemId) ?? firstPublished(items);
      rows.set(outline, {
        ...{ id, threadId, leadItemId: lead.id, issueId: lead.clusterId ?? id },
        ...{ ...computed, standsAs: overtakenBy ? ids.get(overtakenBy)! : id },
      });
    }
  }
  return rows;
}
