import type { ReactElement } from 'react';
import { usePushDelivery } from '@/hooks/usePush';
// Loading it starts Crashlytics' handler for uncaught errors.
import '@/lib/device/crashReports';
import { TrackingPrompt } from './TrackingPrompt';

/** Mounted once, beside the navigator. */
export function DeviceServices(): ReactElement {
  usePushDelivery();
  return <TrackingPrompt />;
}
