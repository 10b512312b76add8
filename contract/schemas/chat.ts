import { z } from 'zod';
import { id, instant, teamId } from './common';

export const chatMessage = z
  .object({
    id,
    matchId: id,
    authorId: id.nullable().describe('Null once the author has deleted their account'),
    nickname: z.string(),
    teamId: teamId.nullable(),
    body: z.string(),
    sentAt: instant,
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessage>;
