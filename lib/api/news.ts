import { PAGE_SIZE, SAVED_FEED_ITEMS } from '@/contract/limits';
import type { List, ServerInfo, Team } from '@/contract/schemas/common';
import type { NewTranslationReport } from '@/contract/schemas/desk';
import type {
  ClusterDetail,
  IssueCluster,
  NewerCount,
  NewsDetail,
  NewsFilter,
  NewsItem,
  NewsPage,
  WaitingPage,
} from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { api } from './client';
import { findById } from './findById';

export function fetchServerInfo(): Promise<ServerInfo> {
  return api.get('/health');
}

export async function fetchTeams(): Promise<Team[]> {
  return (await api.get<List<Team>>('/teams')).items;
}

export function fetchNews(filter: NewsFilter, cursor?: string): Promise<NewsPage> {
  return api.get('/news', { ...filter, cursor });
}

/** Pages from the top of the feed until one ends with enough, and no more than are saved. */
export async function fetchNewsTop(
  filter: NewsFilter,
  isEnough: (last: NewsItem) => boolean = () => false,
): Promise<NewsPage[]> {
  const pages: NewsPage[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchNews(filter, cursor);
    pages.push(page);
    cursor = page.nextCursor && !isEnough(page.items.at(-1)!) ? page.nextCursor : undefined;
  } while (cursor && pages.length < SAVED_FEED_ITEMS / PAGE_SIZE);
  return pages;
}

export function fetchNewer(filter: NewsFilter, since: string): Promise<NewerCount> {
  return api.get('/news/newer', { ...filter, since });
}

export function fetchWaiting(team: TeamId | undefined, cursor?: string): Promise<WaitingPage> {
  return api.get('/news/waiting', { team, cursor });
}

/** Those of the items that lists still show. */
export async function fetchItemsById(ids: string[]): Promise<NewsItem[]> {
  return (await api.get<List<NewsItem>>('/news/copies', { ids: ids.join() })).items;
}

export function fetchNewsDetail(id: string): Promise<NewsDetail | null> {
  return findById('/news', id);
}

export async function fetchIssues(limit: number, team?: TeamId): Promise<IssueCluster[]> {
  return (await api.get<List<IssueCluster>>('/clusters', { limit, team })).items;
}

export function fetchIssue(id: string): Promise<ClusterDetail | null> {
  return findById('/clusters', id);
}

export function sendTranslationReport(id: string, report: NewTranslationReport): Promise<void> {
  return api.post(`/news/${encodeURIComponent(id)}/translation-reports`, report);
}
