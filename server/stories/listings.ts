import type { DevelopmentRow } from '../db/schema/stories';
import { personIdOf } from '../people/ids';
import { creditsIn } from '../posters/record';
import type { Listing, ListName } from './lists';
import type { Member } from './members';
import type { Outline } from './outline';
import { WEIGHT } from './threads/turn';

const on = (item: Member, lists: ListName[]): Listing[] =>
  lists.map((list) => ({ list, sortAt: item.sortAt, itemId: item.id }));

export function waitingListings(item: Member): Listing[] {
  return on(item, [
    'waiting',
    ...item.teamIds.map((teamId) => `waiting:${teamId}` as const),
    ...item.people.map((name) => `awaited:${personIdOf(name)}` as const),
  ]);
}

function shelvesOf(row: DevelopmentRow): ListName[] {
  const { id, step, facts, weight, standsAs, endsLane, lapsesAt } = row;
  if (!facts?.person || !endsLane) return [];
  const [to, from] = [facts.to?.id, facts.from?.id];
  const shelves = (...names: (ListName | null | undefined | false | '')[]): ListName[] =>
    names.filter((name): name is ListName => Boolean(name));
  if (facts.matter !== 'move') return shelves(lapsesAt && from && `absent:${from}`);
  if (step === 'done') return shelves(to && `in:${to}`, from && `out:${from}`);
  if (standsAs !== id) return [];
  if (step === 'left') return shelves(!facts.rumoured && from && `out:${from}`);
  const shelf = weight > WEIGHT.talks ? 'ongoing' : 'linked';
  return lapsesAt ? shelves(to && `${shelf}:${to}`, from && `${shelf}:${from}`) : [];
}

/** A match is in the threads of everyone whom a report of it is about. */
function peopleOf({ items, computed: { facts } }: Outline): string[] {
  if (facts?.matter === 'match') return items.flatMap(({ people }) => people);
  return facts?.person ? [facts.person] : [];
}

/** Every list that a thread's items are on. */
export function threadListings(thread: Outline[], rows: Map<Outline, DevelopmentRow>): Listing[] {
  const ofDevelopments = thread.flatMap((outline) => {
    const row = rows.get(outline)!;
    const lead = outline.items.find(({ id }) => id === row.leadItemId)!;
    const turns = peopleOf(outline).map((name) => `turns:${personIdOf(name)}` as const);
    return [
      ...on(lead, [...turns, ...shelvesOf(row)]),
      ...outline.items.flatMap((item) =>
        on(
          item,
          item.people.map((name) => `person:${personIdOf(name)}` as const),
        ),
      ),
    ];
  });
  const ofPosters = creditsIn(thread).flatMap(({ item, count, posterId }) =>
    on(item, [`${count}:${posterId}`]),
  );
  return [...ofDevelopments, ...ofPosters];
}
