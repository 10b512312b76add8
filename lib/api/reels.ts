import type { List } from '@/contract/schemas/common';
import type { ReelIssue } from '@/contract/schemas/stories';
import { MOST_REELS_PER_PAGE } from '@/contract/steps';
import type { TeamId } from '@/contract/teams';
import { serverUrl } from './address';
import { api } from './client';

export function fetchReels(team: TeamId | undefined, cursor?: string): Promise<List<ReelIssue>> {
  return api.get('/reels', { team, cursor, limit: MOST_REELS_PER_PAGE });
}

export const clothUrl = (clubId: string): string => serverUrl(`/kits/${clubId}.svg`);
