import type { OptIn } from '@/contract/schemas/push';
import { objectWith } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const isFlag = (saved: unknown): boolean => typeof saved === 'boolean';

const NOTHING: OptIn = { myTeamNews: false, matchStart: false };

/** What this device wants to be told of. Nothing, until the member switches it on. */
export const usePushSettings = createSavedStore<{ optIn: OptIn }>(
  {
    name: 'pushSettings',
    version: 1,
    fields: { optIn: objectWith({ myTeamNews: isFlag, matchStart: isFlag }) },
  },
  () => ({ optIn: NOTHING }),
);

export function forgetPushChoices(): void {
  usePushSettings.setState({ optIn: NOTHING });
}
