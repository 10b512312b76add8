import { createHash } from 'node:crypto';

/** A short key that stands for the values. */
export function digestOf(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url').slice(0, 22);
}
