import type {
  Block,
  Comment,
  NewComment,
  NewReport,
  Report,
  Thread,
  ThreadPage,
} from '@/contract/schemas/comments';
import type { List } from '@/contract/schemas/common';
import { api } from './client';

/** A `shared` page costs the server no query of its own, and leaves the reader's blocks to the app. */
export function fetchComments(
  thread: Thread,
  cursor: string | undefined,
  shared: boolean,
): Promise<ThreadPage> {
  return api.get('/comments', { ...thread, cursor, shared: shared || undefined });
}

export async function fetchHiddenChat(matchId: string): Promise<string[]> {
  return (await api.get<List<string>>(`/matches/${encodeURIComponent(matchId)}/chat/hidden`)).items;
}

export function sendComment(comment: NewComment): Promise<Comment> {
  return api.post('/comments', comment);
}

export function sendCommentDeletion(id: string): Promise<void> {
  return api.delete(`/comments/${encodeURIComponent(id)}`);
}

export function sendReport(report: NewReport): Promise<Report> {
  return api.post('/reports', report);
}

export async function fetchBlocks(): Promise<Block[]> {
  return (await api.get<List<Block>>('/blocks')).items;
}

export function sendBlock(blockedId: string): Promise<Block> {
  return api.put('/blocks', { blockedId });
}

export function sendUnblock(blockedId: string): Promise<void> {
  return api.delete('/blocks', { blockedId });
}
