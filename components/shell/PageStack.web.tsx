import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

function Page({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.page, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * The stack takes a covered page out of the layout, unless the page above it is transparent. A list
 * would then measure every row as nothing, lose its place, and load to its end. So pages are
 * declared transparent, and a covered one is only made invisible.
 */
export function PageStack(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <Page>{children}</Page>}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  covered: { visibility: 'hidden' } as ViewStyle,
});
