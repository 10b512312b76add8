import { z } from 'zod';
import { PROBLEMS } from '../kinds';
import { TEAM_IDS } from '../teams';

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const instant = z.iso.datetime();
export const teamId = z.enum(TEAM_IDS);
export const cursor = z.string().max(200);
export const idParams = z.object({ id });
export const pageQuery = z.object({ cursor: cursor.optional() });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Any club, with what it takes to draw it. */
export const clubRef = z
  .object({
    id: z.string(),
    nameKo: z.string(),
    shortKo: z.string(),
    color: z.string().describe('#RRGGBB'),
    badgeUrl: z.string().describe('A path on this server'),
  })
  .meta({ id: 'Club' });
export type ClubRef = z.infer<typeof clubRef>;

export const team = clubRef.extend({ id: teamId, externalId: z.string() }).meta({ id: 'Team' });
export type Team = z.infer<typeof team>;

export const serverInfo = z.object({
  status: z.literal('ok'),
  mode: z.enum(['sample', 'live']),
  problems: z
    .array(z.enum(PROBLEMS))
    .describe('What needs the operator, while readers are still served'),
});
export type ServerInfo = z.infer<typeof serverInfo>;
