import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import type { ClubRef } from '@/contract/schemas/common';

const SHOWN = 2;

/** The clubs that an item is mainly about. */
export function ClubBadges({
  clubs,
  size,
}: {
  clubs: ClubRef[];
  size?: number;
}): ReactElement | null {
  if (clubs.length === 0) return null;
  return (
    <View style={styles.row}>
      {clubs.slice(0, SHOWN).map((club) => (
        <ClubBadge key={club.id} club={club} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
