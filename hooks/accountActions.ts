import type { AccountDeletion, ProfileChange, SocialProof } from '@/contract/schemas/accounts';
import { sendDeletion, sendProfile, sendProof, sendSignOut } from '@/lib/api/accounts';
import { queryClient } from '@/lib/api/queryClient';
import { revokeOnDevice } from '@/lib/device/socialSignIn';
import { useBlockList } from './stores/blockList';
import { useDrafts } from './stores/drafts';
import { setSession, useSession } from './stores/session';
import { closeGate } from './stores/signInGate';
import { refetchPosts } from './useBlocks';

export const PROFILE_KEY = 'profile';

export function refetchProfile(): void {
  void queryClient.invalidateQueries({ queryKey: [PROFILE_KEY] });
}

/** Drafts stay: whoever was thrown out by a 401 is about to sign in again. */
export function endSession(): void {
  setSession(null, null);
  useBlockList.setState({ blocked: [] });
  refetchPosts();
}

function leaveDevice(): void {
  endSession();
  useDrafts.setState({ texts: {} });
  // A call that was under way may have met the revoked token.
  closeGate();
}

export async function signIn(proof: SocialProof): Promise<void> {
  const { token, profile } = await sendProof(proof);
  setSession(token, profile);
  refetchPosts();
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  const profile = await sendProfile(change);
  await queryClient.cancelQueries({ queryKey: [PROFILE_KEY] });
  useSession.setState({ profile });
  refetchPosts();
}

/** Works offline too: the token then leaves this device, and lapses on the server. */
export async function signOut(): Promise<void> {
  await sendSignOut().catch(() => undefined);
  leaveDevice();
}

export async function deleteAccount(): Promise<AccountDeletion> {
  const provider = useSession.getState().profile?.provider;
  const deletion = await sendDeletion();
  leaveDevice();
  if (provider) void revokeOnDevice(provider);
  // Tallies and counts have dropped everywhere.
  void queryClient.invalidateQueries();
  return deletion;
}
