import type { Team } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import { createSavedStore } from './savedStore';

interface SavedContent {
  /** The newest items of the feed, newest first. */
  items: NewsItem[];
  teams: Team[];
}

export const useSavedContent = createSavedStore<SavedContent>(
  { name: 'content', version: 1, fields: { items: Array.isArray, teams: Array.isArray } },
  () => ({ items: [], teams: [] }),
);

export function saveTeams(teams: Team[]): Team[] {
  useSavedContent.setState({ teams });
  return teams;
}
