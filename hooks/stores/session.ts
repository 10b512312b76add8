import type { Profile } from '@/contract/schemas/accounts';
import type { TeamId } from '@/contract/teams';
import { tokenVault } from '@/lib/device/tokenVault';
import { live } from '@/lib/live';
import { isText, objectWith, orNull } from '@/lib/shape';
import { createSavedStore } from './savedStore';

interface Session {
  /** Kept in the keychain, apart from the saved fields. */
  token: string | null;
  profile: Profile | null;
  /** Whose session ran out. Their drafts and choices are kept for their return, and nobody else's. */
  lapsedUserId: string | null;
}

/** Someone who has signed in and finished onboarding. */
export type Member = Profile & { nickname: string };

const isProfile = objectWith({
  userId: isText,
  nickname: orNull(isText),
  teamId: orNull(isText),
  status: isText,
  provider: isText,
});

export const useSession = createSavedStore<Session>(
  {
    name: 'session',
    version: 1,
    fields: { profile: orNull(isProfile), lapsedUserId: orNull(isText) },
  },
  () => ({ token: null, profile: null, lapsedUserId: null }),
);

export function memberOf({ profile }: Session): Member | null {
  return profile?.nickname ? (profile as Member) : null;
}

/** Null for a guest. */
export function useMember(): Member | null {
  return useSession(memberOf);
}

export function useMyTeam(): TeamId | null {
  return useSession(({ profile }) => profile?.teamId ?? null);
}

export function setSession(token: string | null, profile: Profile | null): void {
  live.setToken(token);
  useSession.setState({ token, profile });
  void tokenVault.write(token);
}

/** Reads the token back. Either half can outlive the other: iOS keeps its keychain after an uninstall. */
export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([tokenVault.read(), useSession.persist.rehydrate()]);
  live.setToken(token);
  useSession.setState(token === null ? { profile: null } : { token });
}
