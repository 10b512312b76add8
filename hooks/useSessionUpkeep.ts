import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchProfile } from '@/lib/api/accounts';
import { setCredentials } from '@/lib/api/client';
import { endSession, PROFILE_KEY, refetchProfile } from './accountActions';
import { useBlockList } from './stores/blockList';
import { useDrafts } from './stores/drafts';
import { restoreSession, useSession } from './stores/session';
import { openGate, useSignInGate } from './stores/signInGate';
import { useBlockSync } from './useBlocks';
import { useLiveMessage } from './useLive';

const REINSTATEMENT_CHECK_MS = 60_000;

function onUnauthorized(refused: string | null): void {
  // A slow reply about an earlier session must not end this one.
  if (refused === null || refused !== useSession.getState().token) return;
  endSession();
  if (!useSignInGate.getState().open) openGate();
}

/** Reads back the session, drafts and blocks, and wires the API client. Draw nothing until it is true. */
export function useSessionRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    setCredentials({ token: () => useSession.getState().token, onUnauthorized });
    const stores = [useDrafts, useBlockList].map((store) => store.persist.rehydrate());
    void Promise.all([restoreSession(), ...stores]).then(() => setRestored(true));
  }, []);
  return restored;
}

/** Keeps the saved profile and block list in step with the server's. */
export function useSessionUpkeep(): void {
  const token = useSession((session) => session.token);
  const suspended = useSession(({ profile }) => profile?.status === 'suspended');
  useQuery({
    queryKey: [PROFILE_KEY, token],
    enabled: token !== null,
    async queryFn({ signal }) {
      const profile = await fetchProfile();
      if (!signal.aborted) useSession.setState({ profile });
      return profile;
    },
    refetchInterval: suspended && REINSTATEMENT_CHECK_MS,
  });
  useBlockSync();
  useLiveMessage('error', ({ code }) => {
    if (code === 'sign_in_required') refetchProfile();
  });
}
