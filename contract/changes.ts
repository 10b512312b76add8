import type { CommentTarget } from './kinds';

/** What a `changed` message can name. It says only what to read again, never the new value. */
export type ChangeName =
  /** Any list of news may differ. Each `item:` comes with it. */
  | 'news'
  /** Published, rewritten, corrected, hidden or waiting. */
  | `item:${string}`
  /** A report began or ceased to wait for its Korean. */
  | 'waiting'
  | 'polls'
  | 'matches'
  | 'notices'
  | 'won'
  /** These three reach only the subscribers of their item, poll or match. */
  | `comments:${CommentTarget}:${string}`
  | `match:${string}`
  | `chat:${string}`
  /** Reaches only that member. */
  | `member:${string}`
  /** One of the console's lists. It reaches only moderators. */
  | `console:${string}`;
