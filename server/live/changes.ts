import type { ChangeName } from '@/contract/changes';
import type { Events } from '../events';

export const EVERYONE = 'everyone';
export const MODERATORS = 'moderators';

/** Keeps an event under NOTIFY's 8,000 bytes. */
const NAMES_PER_EVENT = 80;

/** Call it after commit. Cached replies that follow these are dropped, and open screens are told. */
export function announceChanges(events: Events, ...changed: ChangeName[]): void {
  const hasItems = changed.some((name) => name.startsWith('item:'));
  const names = [...new Set<ChangeName>(hasItems ? ['news', ...changed] : changed)];
  for (let from = 0; from < names.length; from += NAMES_PER_EVENT) {
    events.emit('changed', names.slice(from, from + NAMES_PER_EVENT));
  }
}

/** The broadcaster's topic for those who may hear of a change. */
export function audienceOf(name: ChangeName): string {
  const [kind, ...rest] = name.split(':');
  if (kind === 'comments') return rest.join(':');
  if (kind === 'chat') return `match:${rest.join(':')}`;
  if (kind === 'match' || kind === 'member') return name;
  return kind === 'console' ? MODERATORS : EVERYONE;
}
