import type { ChangeName } from './changes';
import type { Subject } from './live';
import type { Thread } from './schemas/comments';

export function changeOfThread({ targetType, targetId }: Thread): ChangeName {
  return `comments:${targetType}:${targetId}`;
}

/** What a socket subscribes to, to hear that the thread has changed. */
export function subjectOfThread({ targetType, targetId }: Thread): Subject {
  if (targetType === 'news') return { newsItemId: targetId };
  return targetType === 'poll' ? { pollId: targetId } : { matchId: targetId };
}

/** The changes to its comments and chat that a subject's subscribers hear of. */
export function changesAmongPosts(subject: Subject): ChangeName[] {
  if ('newsItemId' in subject) return [`comments:news:${subject.newsItemId}`];
  if ('pollId' in subject) return [`comments:poll:${subject.pollId}`];
  return [`comments:match:${subject.matchId}`, `chat:${subject.matchId}`];
}
