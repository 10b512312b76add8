import { REACTIONS } from '@/constants/strings/reactions';
import { REACTION_KINDS, type ReactionKind } from '@/contract/kinds';
import { failureText } from '@/lib/api/client';
import { fetchOwnReactions, sendReaction } from '@/lib/api/reactions';
import {
  forgetOwnReactions,
  isChosen,
  setReactionCounts,
  shownCount,
  tallyOf,
  updateTallies,
  type Counted,
  type Tally,
} from './counts';
import { showToast } from './toast';

/** The work in hand for one member. It is replaced when they leave, which voids late replies. */
let underway = { sending: new Set<string>(), asking: new Set<string>() };

export function resetOwnReactions(): void {
  underway = { sending: new Set(), asking: new Set() };
  forgetOwnReactions();
}

function dropWish(item: Counted, kind: ReactionKind): void {
  updateTallies([item], ({ wishes }) => ({ wishes: { ...wishes, [kind]: undefined } }));
}

/** Sends the wish, and then the latest one if taps changed it meanwhile. */
async function carryOut(item: Counted, kind: ReactionKind): Promise<void> {
  const mine = underway;
  const key = `${item.id}:${kind}`;
  if (mine.sending.has(key)) return;
  mine.sending.add(key);
  try {
    let active: boolean;
    do {
      active = isChosen(tallyOf(item), kind);
      const counts = await sendReaction({ newsItemId: item.id, kind, active });
      if (mine !== underway) return;
      setReactionCounts(item, counts);
      const confirmed = { [kind]: active };
      updateTallies([item], ({ own }) => ({ own: { ...own, ...confirmed } }));
    } while (isChosen(tallyOf(item), kind) !== active);
  } catch (error) {
    if (mine === underway) showToast(REACTIONS.failed(failureText(error)));
  } finally {
    mine.sending.delete(key);
    if (mine === underway) dropWish(item, kind);
  }
}

/** Shows the reaction at once. If the server refuses it, it is taken back with a message. */
export async function wishReaction(
  item: Counted,
  kind: ReactionKind,
  active: boolean,
): Promise<void> {
  const tally = tallyOf(item);
  if (isChosen(tally, kind) === active) return;
  const count = Math.max(shownCount(tally, kind) + (active ? 1 : -1), 0);
  updateTallies([item], ({ wishes }) => ({ wishes: { ...wishes, [kind]: { active, count } } }));
  await carryOut(item, kind);
}

function knowsOwn({ own }: Tally): boolean {
  return REACTION_KINDS.every((kind) => kind in own);
}

/** Asks which of these items the member has reacted to, leaving out those already known. */
export async function loadOwnReactions(items: Counted[]): Promise<void> {
  const mine = underway;
  const unknown = items.filter((item) => !knowsOwn(tallyOf(item)) && !mine.asking.has(item.id));
  if (unknown.length === 0) return;
  const ids = unknown.map(({ id }) => id);
  for (const id of ids) mine.asking.add(id);
  // Without the answer a reaction shows as not chosen, and tapping it is still safe.
  const given = await fetchOwnReactions(ids).catch(() => null);
  for (const id of ids) mine.asking.delete(id);
  if (!given || mine !== underway) return;
  updateTallies(unknown, ({ own }, { id }) => {
    const told = REACTION_KINDS.map((kind) => [
      kind,
      given.some((one) => one.newsItemId === id && one.kind === kind),
    ]);
    // A tap that was confirmed meanwhile is newer than this answer.
    return { own: { ...Object.fromEntries(told), ...own } };
  });
}
