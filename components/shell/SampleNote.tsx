import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { useSampleMode } from '@/hooks/useSampleMode';

/** Draws nothing against a server with real sources. */
export function SampleNote(): ReactElement | null {
  if (!useSampleMode()) return null;
  return (
    <View style={styles.note}>
      <Icon name="flask" size="small" tone="secondary" />
      <AppText variant="small" tone="secondary" style={styles.words}>
        {COMMON.sampleData}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  words: { flex: 1 },
});
