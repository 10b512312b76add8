import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { SEARCH } from '@/constants/strings/lookup';
import { forgetSearch, useRecentSearches } from '@/hooks/stores/recentSearches';

export function RecentSearches({
  onChoose,
}: {
  onChoose: (words: string) => void;
}): ReactElement | null {
  const { recent } = useRecentSearches();
  if (recent.length === 0) return null;
  return (
    <View role="region" aria-label={SEARCH.recent}>
      <SectionHeading title={SEARCH.recent} />
      {recent.map((words) => (
        <View key={words} style={styles.row}>
          <TextButton
            label={words}
            tone="ink"
            onPress={() => onChoose(words)}
            style={styles.words}
          />
          <IconButton
            icon="times"
            tone="secondary"
            label={SEARCH.forget(words)}
            onPress={() => forgetSearch(words)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, words: { flex: 1 } });
