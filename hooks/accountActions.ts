import { DELETION } from '@/constants/strings/account';
import type { AccountDeletion, ProfileChange, SocialProof } from '@/contract/schemas/accounts';
import {
  fetchProfile,
  sendDeletion,
  sendProfile,
  sendProof,
  sendSignOut,
} from '@/lib/api/accounts';
import { failureCode } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { revokeOnDevice } from '@/lib/device/socialSignIn';
import { useBlockList } from './stores/blockList';
import { forgetDrafts } from './stores/drafts';
import { forgetPushChoices } from './stores/pushSettings';
import { useSavedContent } from './stores/savedContent';
import { setSession, useSession } from './stores/session';
import { closeGate, openGate, useSignInGate } from './stores/signInGate';
import { showToast } from './stores/toast';
import { refetchPosts } from './useBlocks';

export const PROFILE_KEY = 'profile';

/** While a deletion is on its way, or its reply was lost, a refused token may mean that it worked. */
const deletion = { isUnderway: false, unansweredFor: null as string | null };

export function refetchProfile(): void {
  void queryClient.invalidateQueries({ queryKey: [PROFILE_KEY] });
}

/** What only the member's own screens show. The server gives it back at their next sign-in. */
function forgetCopies(): void {
  useBlockList.setState({ blocked: [] });
  useSavedContent.setState(({ poll }) => ({ poll: poll && { ...poll, myOptionId: null } }));
}

/** What only this device holds. */
function forgetBelongings(): void {
  forgetDrafts();
  forgetPushChoices();
}

function endSession(lapsedUserId: string | null): void {
  setSession(null, null);
  useSession.setState({ lapsedUserId });
  forgetCopies();
  refetchPosts();
}

function askToSignInAgain(): void {
  endSession(useSession.getState().profile?.userId ?? null);
  if (!useSignInGate.getState().open) openGate();
}

function leaveDevice(): void {
  endSession(null);
  forgetBelongings();
  // A call that was under way may have met the revoked token.
  closeGate();
}

function leaveForGood(): void {
  const provider = useSession.getState().profile?.provider;
  leaveDevice();
  if (provider) void revokeOnDevice(provider);
  // Tallies and counts have dropped everywhere.
  void queryClient.invalidateQueries();
}

export function onTokenRefused(refused: string | null): void {
  // A slow reply about an earlier session must not end this one.
  if (refused === null || refused !== useSession.getState().token || deletion.isUnderway) return;
  if (refused !== deletion.unansweredFor) return askToSignInAgain();
  leaveForGood();
  showToast(DELETION.done);
}

export async function signIn(proof: SocialProof): Promise<void> {
  const { token, profile } = await sendProof(proof);
  if (profile.userId !== useSession.getState().lapsedUserId) {
    forgetCopies();
    forgetBelongings();
  }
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

/** Whether a deletion that failed with `error`, or an earlier one that got no reply, has worked. */
async function isDeletedAnyway(error: unknown): Promise<boolean> {
  const { token } = useSession.getState();
  if (failureCode(error) !== 'offline') {
    return failureCode(error) === 'sign_in_required' && deletion.unansweredFor === token;
  }
  deletion.unansweredFor = token;
  return (await fetchProfile().catch(failureCode)) === 'sign_in_required';
}

export async function deleteAccount(): Promise<AccountDeletion> {
  deletion.isUnderway = true;
  try {
    const outcome = await sendDeletion().catch(async (error: unknown) => {
      if (await isDeletedAnyway(error)) return { unlinkByHand: false };
      if (failureCode(error) === 'sign_in_required') askToSignInAgain();
      throw error;
    });
    leaveForGood();
    return outcome;
  } finally {
    deletion.isUnderway = false;
  }
}
