import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchProfile } from '@/lib/api/accounts';
import { setCredentials } from '@/lib/api/client';
import { onTokenRefused, PROFILE_KEY, refetchProfile } from './accountActions';
import { useBlockList } from './stores/blockList';
import { useDrafts } from './stores/drafts';
import { restoreSession, useSession } from './stores/session';
import { useBlockSync } from './useBlocks';
import { useLiveMessage } from './useLive';
import { useNow } from './useNow';

/** Reads back the session, drafts and blocks, and wires the API client. Draw nothing until it is true. */
export function useSessionRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    setCredentials({ token: () => useSession.getState().token, onUnauthorized: onTokenRefused });
    const stores = [useDrafts, useBlockList].map((store) => store.persist.rehydrate());
    void Promise.all([restoreSession(), ...stores]).then(() => setRestored(true));
  }, []);
  return restored;
}

/** Keeps the saved profile and block list in step with the server's. */
export function useSessionUpkeep(): void {
  const token = useSession((session) => session.token);
  const userId = useSession(({ profile }) => profile?.userId);
  useQuery({
    queryKey: [PROFILE_KEY, token],
    enabled: token !== null,
    async queryFn({ signal }) {
      const profile = await fetchProfile();
      if (!signal.aborted) useSession.setState({ profile });
      return profile;
    },
    meta: { follows: [`member:${userId}`] },
  });

  // Nobody announces the end of a term.
  const until = useSession(({ profile }) => profile?.suspendedUntil);
  const now = useNow();
  useEffect(() => {
    if (until && Date.parse(until) <= now) refetchProfile();
  }, [until, now]);

  useBlockSync();
  useLiveMessage('error', ({ code }) => {
    if (code === 'sign_in_required') refetchProfile();
  });
}
