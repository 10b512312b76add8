/** The six clubs that a reader can filter by and support, in the order that the chips show them. */
export const TEAM_IDS = [
  'liverpool',
  'tottenham',
  'arsenal',
  'man-utd',
  'chelsea',
  'man-city',
] as const;

export type TeamId = (typeof TEAM_IDS)[number];

export function isTeamId(clubId: string): clubId is TeamId {
  return (TEAM_IDS as readonly string[]).includes(clubId);
}
