import type { List } from '@/contract/schemas/common';
import type { ReactionCounts } from '@/contract/schemas/news';
import type { Reaction, ReactionReply, ReactionWish } from '@/contract/schemas/reactions';
import { api } from './client';

export async function sendReaction(wish: ReactionWish): Promise<ReactionCounts> {
  return (await api.post<ReactionReply>('/reactions', wish)).reactionCounts;
}

export async function fetchOwnReactions(newsItemIds: string[]): Promise<Reaction[]> {
  return (await api.get<List<Reaction>>('/reactions', { newsItemIds: newsItemIds.join() })).items;
}
