import type { ChatMessage } from '@/contract/schemas/chat';
import type { List } from '@/contract/schemas/common';
import type { Match } from '@/contract/schemas/matches';
import type { NewsItem } from '@/contract/schemas/news';
import { api } from './client';
import { findById } from './findById';

export async function fetchMatches(): Promise<Match[]> {
  return (await api.get<List<Match>>('/matches')).items;
}

export function fetchMatch(id: string): Promise<Match | null> {
  return findById('/matches', id);
}

export function fetchMatchNews(id: string, cursor?: string): Promise<List<NewsItem>> {
  return api.get(`/matches/${encodeURIComponent(id)}/news`, { cursor });
}

export function fetchChat(id: string, cursor?: string): Promise<List<ChatMessage>> {
  return api.get(`/matches/${encodeURIComponent(id)}/chat`, { cursor });
}
