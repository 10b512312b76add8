import { z } from 'zod';
import { MATCH_STATUSES } from '../kinds';
import { clubRef, id, instant } from './common';

const side = z.enum(['home', 'away']);
export type Side = z.infer<typeof side>;

const progress = z.object({
  status: z.enum(MATCH_STATUSES),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable().describe('The 4 of 90+4'),
  pause: z.enum(['half_time', 'stopped']).nullable().describe('Why a live clock is not running'),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
  startingSoon: z.boolean().describe('The kick-off is due, and no source has said that it is live'),
  resultPending: z.boolean().describe('The kick-off has passed, and no source says how it stands'),
  updatedAt: instant.describe('When a source last told of the match'),
  stale: z.boolean().describe('The source is failing, so this is the last known data'),
});
export type MatchProgress = z.infer<typeof progress>;

export const matchScore = progress.extend({ matchId: id });
export type MatchScore = z.infer<typeof matchScore>;

const lineupPlayer = z.object({
  name: z.string().describe('In Korean where the glossary knows the player'),
  shortName: z.string(),
  number: z.int().nullable(),
  position: z.string().describe('G, D, M, F, or empty'),
  grid: z
    .object({ row: z.int(), column: z.int() })
    .nullable()
    .describe("Row 1 is the keeper, and column 1 the team's left"),
});
export type LineupPlayer = z.infer<typeof lineupPlayer>;

const lineup = z.object({
  team: z.string(),
  side,
  formation: z.string(),
  players: z.array(lineupPlayer),
  substitutes: z.array(lineupPlayer),
});
export type Lineup = z.infer<typeof lineup>;

const matchStat = z.object({
  key: z.enum(['possession', 'shots', 'shots_on_target', 'passes', 'pass_accuracy']),
  home: z.number(),
  away: z.number(),
});
export type MatchStat = z.infer<typeof matchStat>;

const matchEvent = z.object({
  minute: z.int(),
  addedMinute: z.int().nullable(),
  type: z.enum([
    'goal',
    'penalty_goal',
    'own_goal',
    'missed_penalty',
    'goal_disallowed',
    'yellow_card',
    'red_card',
    'substitution',
  ]),
  team: z.string(),
  side,
  player: z.string().describe('In a substitution, who goes off'),
  secondPlayer: z.string().nullable().describe('Who assisted, or who comes on'),
});
export type MatchEvent = z.infer<typeof matchEvent>;

export const match = progress
  .extend({
    id,
    externalId: z.string().describe("API-Football's id, or `id` until it has told of the match"),
    homeTeam: z.string(),
    awayTeam: z.string(),
    home: clubRef.describe('`badgeUrl` is empty for a club that the glossary lacks'),
    away: clubRef,
    kickoffAt: instant,
    kickoffDateOnly: z.boolean().describe('The time of day is not fixed yet'),
    lineups: z.array(lineup),
    stats: z.array(matchStat),
    events: z.array(matchEvent),
  })
  .meta({ id: 'Match' });
export type Match = z.infer<typeof match>;
