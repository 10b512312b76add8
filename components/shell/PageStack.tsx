import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function PageStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
