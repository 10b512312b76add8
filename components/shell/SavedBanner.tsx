import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { useOnline } from '@/hooks/useOnline';
import { dotted } from '@/lib/byline';

/** Says that the screen is a saved copy: while offline, or when its own fetch has `failed`. */
export function SavedBanner({ failed }: { failed?: boolean }): ReactElement | null {
  const online = useOnline();
  if (online && !failed) return null;
  const title = dotted(!online && COMMON.offline, COMMON.savedContent);
  return <Notice role="status" icon="cloud-download" title={title} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginVertical: SPACE.xs },
});
