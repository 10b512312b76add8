import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Reels } from '@/components/reels/Reels';

export default function ReelsTab(): ReactElement {
  return <Reels focused={useIsFocused()} />;
}
