import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TRACKING } from '@/constants/strings/device';
import { useRestored } from '@/hooks/stores/savedStore';
import { useTracking } from '@/hooks/stores/tracking';
import { askSystemToTrack, TRACKING_PROMPT } from '@/lib/device/tracking';

/** A shorter absence, such as reading an original or signing in, is still the same session. */
const SESSION_GAP_MS = 30 * 60_000;

const answer = (allowed: boolean | null): void => void useTracking.setState({ allowed });

/** True while the app is in front, in any session after the first. */
function useLaterSession(): boolean {
  const [later, setLater] = useState(() => useTracking.getState().openedBefore);
  const [inFront, setInFront] = useState(AppState.currentState === 'active');
  useEffect(() => {
    useTracking.setState({ openedBefore: true });
    let leftAt = Infinity;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Date.now() - leftAt >= SESSION_GAP_MS) setLater(true);
      leftAt = state === 'active' ? Infinity : Math.min(leftAt, Date.now());
      setInFront(state === 'active');
    });
    return () => watching.remove();
  }, []);
  return later && inFront;
}

function Question(): ReactElement {
  const due = useLaterSession();
  useEffect(() => {
    if (due && TRACKING_PROMPT === 'system') void askSystemToTrack().then(answer);
  }, [due]);
  return (
    <ConfirmDialog
      visible={due && TRACKING_PROMPT === 'own'}
      title={TRACKING.question}
      message={TRACKING.reason}
      confirmLabel={TRACKING.allow}
      cancelLabel={TRACKING.refuse}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    />
  );
}

/** Asks for the tracking permission once, at the start of the second session. */
export function TrackingPrompt(): ReactElement | null {
  const restored = useRestored(useTracking);
  const unanswered = useTracking(({ allowed }) => allowed === null);
  return restored && unanswered && TRACKING_PROMPT !== 'none' ? <Question /> : null;
}
