import { create } from 'zustand';
import { memberOf, useSession } from './session';

interface SignInGate {
  open: boolean;
  /** What the guest was about to do. */
  waiting: (() => void) | null;
}

export const useSignInGate = create<SignInGate>(() => ({ open: false, waiting: null }));

export function openGate(waiting: (() => void) | null = null): void {
  useSignInGate.setState({ open: true, waiting });
}

export function closeGate(): void {
  useSignInGate.setState({ open: false });
}

/** For when the sheet has left the screen. A guest who backed out has dropped the action. */
export function resumeAfterGate(): void {
  const { open, waiting } = useSignInGate.getState();
  if (open) return;
  useSignInGate.setState({ waiting: null });
  if (memberOf(useSession.getState())) waiting?.();
}
