import { randomBytes } from 'node:crypto';

let lastStamp = 0;

/** Ids rise within a process, so rows that share a time keep the order that they were made in. */
export function newId(): string {
  lastStamp = Math.max(lastStamp + 1, Date.now() * 256);
  return lastStamp.toString(16).padStart(13, '0') + randomBytes(4).toString('hex');
}
