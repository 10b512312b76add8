import { useCallback, useEffect, useRef } from 'react';
import { ERRORS } from '@/constants/strings/errors';
import { memberOf, useSession } from './stores/session';
import { openGate, useSignInGate } from './stores/signInGate';
import { showToast } from './stores/toast';

interface Options {
  /** For what is not a post, such as blocking. */
  evenIfSuspended?: boolean;
}

/**
 * Runs `action` at once for a member. A guest gets the sign-in sheet, then onboarding, and the
 * latest render's `action` runs after the sheet has closed. A suspended member is told so instead.
 * Return the promise of a call to the server: if it finds that the session has ended, the action
 * runs again after the next sign-in.
 */
export function useMemberAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { evenIfSuspended = false }: Options = {},
): (...args: Args) => void {
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });

  return useCallback(
    function attempt(...args: Args): void {
      const member = memberOf(useSession.getState());
      const again = (): void => openGate(() => attempt(...args));
      if (!member) return again();
      if (member.status === 'suspended' && !evenIfSuspended) return showToast(ERRORS.suspended);
      void Promise.allSettled([latest.current(...args)]).then(() => {
        if (!memberOf(useSession.getState()) && useSignInGate.getState().open) again();
      });
    },
    [evenIfSuspended],
  );
}
