import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/usePalette';
import { dotted } from '@/lib/byline';

/** Says that the screen is a saved copy: while offline, or when its own fetch has `failed`. */
export function SavedBanner({ failed }: { failed?: boolean }): ReactElement | null {
  const styles = useStyles();
  const online = useOnline();
  if (online && !failed) return null;
  return (
    <View role="status" accessible style={styles.banner}>
      <Icon name="cloud-download" tone="hot" />
      <AppText variant="accent" tone="hot" style={styles.words}>
        {dotted(!online && COMMON.offline, COMMON.savedContent)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.small,
    backgroundColor: palette.hotTint,
  },
  words: { flex: 1 },
}));
