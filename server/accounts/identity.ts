import { and, eq, type SQL } from 'drizzle-orm';
import type { Provider } from '@/contract/kinds';
import type { pendingUnlinks, users } from '../db/schema/accounts';

/** A person, as their provider knows them. */
export interface Identity {
  provider: Provider;
  subject: string;
}

/** A sample token is its own subject, and no provider has heard of it. */
export function isSample(tokenOrSubject: string): boolean {
  return /^sample:[^\p{Cc}\p{Cs}]{1,200}$/u.test(tokenOrSubject);
}

export function hasIdentity(
  table: typeof users | typeof pendingUnlinks,
  { provider, subject }: Identity,
): SQL | undefined {
  return and(eq(table.provider, provider), eq(table.subject, subject));
}
