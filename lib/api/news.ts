import type { List, ServerInfo, Team } from '@/contract/schemas/common';
import type {
  ClusterDetail,
  IssueCluster,
  NewerCount,
  NewsDetail,
  NewsFilter,
  NewsItem,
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

export function fetchNews(filter: NewsFilter, cursor?: string): Promise<List<NewsItem>> {
  return api.get('/news', { ...filter, cursor });
}

export async function countNewer(filter: NewsFilter, above?: string): Promise<number> {
  return (await api.get<NewerCount>('/news/newer', { ...filter, above })).count;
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
