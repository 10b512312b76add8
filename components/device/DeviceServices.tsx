import type { ReactElement } from 'react';
import { usePushDelivery } from '@/hooks/usePush';
import { TrackingPrompt } from './TrackingPrompt';

/** Mounted once, beside the navigator. */
export function DeviceServices(): ReactElement {
  usePushDelivery();
  return <TrackingPrompt />;
}
