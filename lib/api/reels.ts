import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { api } from './client';

export function fetchReels(team: TeamId | undefined, cursor?: string): Promise<List<NewsItem>> {
  return api.get('/reels', { team, cursor });
}
