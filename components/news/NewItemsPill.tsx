import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RADIUS } from '@/constants/metrics';
import { FEED } from '@/constants/strings/news';

interface Props {
  count: number;
  busy: boolean;
  onPress: () => void;
}

export function NewItemsPill({ count, ...button }: Props): ReactElement {
  return (
    <Button
      label={FEED.newItems(count)}
      icon="arrow-up"
      compact
      aria-live="polite"
      style={styles.pill}
      {...button}
    />
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: RADIUS.pill } });
