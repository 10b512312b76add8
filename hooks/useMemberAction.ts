import { useCallback, useEffect, useRef } from 'react';
import { ERRORS } from '@/constants/strings/errors';
import { memberOf, useSession } from './stores/session';
import { openGate } from './stores/signInGate';
import { showToast } from './stores/toast';

interface Options {
  /** For what is not a post, such as blocking. */
  evenIfSuspended?: boolean;
}

/**
 * Runs `action` at once for a member. A guest gets the sign-in sheet, then onboarding, and the
 * latest render's `action` runs after the sheet has closed. A suspended member is told so instead.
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
      if (!member) openGate(() => attempt(...args));
      else if (member.status === 'suspended' && !evenIfSuspended) showToast(ERRORS.suspended);
      else latest.current(...args);
    },
    [evenIfSuspended],
  );
}
