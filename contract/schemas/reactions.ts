import { z } from 'zod';
import { REACTION_KINDS } from '../kinds';
import { id } from './common';
import { reactionCounts } from './news';

const MOST_ITEMS = 100;

export const reaction = z
  .object({ newsItemId: id, kind: z.enum(REACTION_KINDS) })
  .meta({ id: 'Reaction' });
export type Reaction = z.infer<typeof reaction>;

export const reactionWish = reaction.extend({
  active: z.boolean().describe('The wanted state, so that a retry changes nothing'),
});
export type ReactionWish = z.infer<typeof reactionWish>;

export const reactionReply = z.object({ reactionCounts });
export type ReactionReply = z.infer<typeof reactionReply>;

export const ownReactionsQuery = z.object({
  newsItemIds: z
    .string()
    .describe(`Up to ${MOST_ITEMS} ids, separated by commas`)
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(MOST_ITEMS)),
});
