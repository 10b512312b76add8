import { z } from 'zod';
import type { MatchStat, Side } from '@/contract/schemas/matches';
import type { StoredEvent, StoredLineup, StoredPlayer } from '@/server/db/schema/matches';
import type { MatchDetails } from './source';

const SIDES: Side[] = ['home', 'away'];

const STAT_NAMES: Record<MatchStat['key'], string> = {
  possession: 'ball possession',
  shots: 'total shots',
  shots_on_target: 'shots on goal',
  passes: 'total passes',
  pass_accuracy: 'passes %',
};

/** Matched in order against "type: detail". A missed penalty has the type Goal. */
const EVENT_TYPES: [RegExp, StoredEvent['type']][] = [
  [/^goal: missed/i, 'missed_penalty'],
  [/^goal: own/i, 'own_goal'],
  [/^goal: penalty/i, 'penalty_goal'],
  [/^goal:/i, 'goal'],
  [/^card: (red|second yellow)/i, 'red_card'],
  [/^card:/i, 'yellow_card'],
  [/^subst:/i, 'substitution'],
  [/^var: goal (cancelled|disallowed)/i, 'goal_disallowed'],
];

/** One entry that cannot be read does not cost the rest of its list. */
function readable<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((list) => list.flatMap((each) => entry.safeParse(each).data ?? []));
}

const team = z.object({ id: z.int() });
const person = z.object({ id: z.int().nullish(), name: z.string().nullish() });
const picked = z.object({
  player: person.extend({
    number: z.int().nullish(),
    pos: z.string().nullish(),
    grid: z.string().nullish(),
  }),
});
const statistic = z.object({
  type: z.string(),
  value: z.union([z.number(), z.string()]).nullable(),
});
const details = z.object({
  events: readable(
    z.object({
      time: z.object({ elapsed: z.int(), extra: z.int().nullish() }),
      team,
      player: person,
      assist: person.nullish(),
      type: z.string(),
      detail: z.string().nullish(),
    }),
  ),
  lineups: readable(
    z.object({
      team,
      formation: z.string().nullish(),
      startXI: readable(picked),
      substitutes: readable(picked),
    }),
  ),
  statistics: readable(z.object({ team, statistics: readable(statistic) })),
  players: readable(z.object({ players: readable(z.object({ player: person })) })),
});

type Details = z.infer<typeof details>;
type Person = z.infer<typeof person>;
type TeamIds = Record<Side, number>;
type NameOf = (person: Person) => string;

/** One reply spells a player both "A. Diallo" and "Amad Diallo", so names are settled by id. */
function namer({ lineups, players }: Details): NameOf {
  const listed = [
    ...lineups.flatMap(({ startXI, substitutes }) => [...startXI, ...substitutes]),
    ...players.flatMap((squad) => squad.players),
  ];
  const names = new Map(listed.map(({ player }) => [player.id, player.name]));
  return ({ id, name }) => (id && names.get(id)) || name || '';
}

function readLineups({ lineups }: Details, teamIds: TeamIds, nameOf: NameOf): StoredLineup[] {
  const toPlayer = ({ player }: z.infer<typeof picked>): StoredPlayer => {
    const grid = /^(\d):(\d)$/.exec(player.grid ?? '');
    return {
      name: nameOf(player),
      number: player.number ?? null,
      position: player.pos ?? '',
      grid: grid && { row: Number(grid[1]), column: Number(grid[2]) },
    };
  };
  return SIDES.flatMap((side) => {
    const lineup = lineups.find((each) => each.team.id === teamIds[side]);
    if (!lineup?.startXI.length) return [];
    const [players, substitutes] = [lineup.startXI.map(toPlayer), lineup.substitutes.map(toPlayer)];
    return { side, formation: lineup.formation ?? '', players, substitutes };
  });
}

function readStats({ statistics }: Details, teamIds: TeamIds): MatchStat[] {
  return Object.entries(STAT_NAMES).flatMap(([key, name]) => {
    const [home, away] = SIDES.map((side) => {
      const ofTeam = statistics.find((each) => each.team.id === teamIds[side])?.statistics;
      return parseFloat(String(ofTeam?.find(({ type }) => type.toLowerCase() === name)?.value));
    });
    // The service gives null for a count that is still at nought.
    if (!Number.isFinite(home) && !Number.isFinite(away)) return [];
    return { key: key as MatchStat['key'], home: home || 0, away: away || 0 };
  });
}

function readEvents({ events }: Details, teamIds: TeamIds, nameOf: NameOf): StoredEvent[] {
  return events.flatMap(({ time, team: { id }, player, assist, type, detail }) => {
    const side = SIDES.find((each) => teamIds[each] === id);
    const known = EVENT_TYPES.find(([pattern]) => pattern.test(`${type}: ${detail}`));
    if (!side || !known) return [];
    return {
      minute: Math.max(0, time.elapsed),
      addedMinute: time.extra || null,
      type: known[1],
      side,
      player: nameOf(player),
      secondPlayer: (assist && nameOf(assist)) || null,
    };
  });
}

/** Some replies name who comes on first and some who goes off, so the bench settles it. */
function withLeaversFirst(events: StoredEvent[], lineups: StoredLineup[]): StoredEvent[] {
  const bench = new Set(
    lineups.flatMap(({ side, substitutes }) => substitutes.map(({ name }) => side + name)),
  );
  return events.map((event) => {
    const { type, side, player, secondPlayer } = event;
    if (type !== 'substitution') return event;
    if (bench.delete(side + player)) {
      return { ...event, player: secondPlayer ?? '', secondPlayer: player };
    }
    bench.delete(side + secondPlayer);
    return event;
  });
}

/** Null for an entry of a plain fixture list, which has no line-ups, statistics or events. */
export function readDetails(entry: unknown, teamIds: TeamIds): MatchDetails | null {
  if (!('events' in (entry as object))) return null;
  const read = details.parse(entry);
  const nameOf = namer(read);
  const lineups = readLineups(read, teamIds, nameOf);
  return {
    lineups,
    stats: readStats(read, teamIds),
    events: withLeaversFirst(readEvents(read, teamIds, nameOf), lineups),
  };
}
