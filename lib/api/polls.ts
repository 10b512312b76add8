import type { List } from '@/contract/schemas/common';
import type { Poll } from '@/contract/schemas/polls';
import { api } from './client';
import { findById } from './findById';

export function fetchPolls(query: { cursor?: string; cluster?: string }): Promise<List<Poll>> {
  return api.get('/polls', query);
}

export function fetchPoll(id: string): Promise<Poll | null> {
  return findById('/polls', id);
}

export function sendVote(pollId: string, optionId: string): Promise<Poll> {
  return api.post(`/polls/${encodeURIComponent(pollId)}/vote`, { optionId });
}
