import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { useGoBack } from '@/hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeadingProps {
  title: string;
  /** The small green line above the title. */
  accent?: string;
}

function PageHeading({ title, accent }: HeadingProps): ReactElement {
  return (
    <View>
      {accent ? (
        <AppText variant="accent" tone="action">
          {accent}
        </AppText>
      ) : null}
      <AppText role="heading" aria-level={1} variant="display">
        {title}
      </AppText>
    </View>
  );
}

/** The top of a tab. */
export function TabHeader({
  trailing,
  ...heading
}: HeadingProps & { trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.tab}>
      <View style={styles.fill}>
        <PageHeading {...heading} />
      </View>
      {trailing}
    </View>
  );
}

interface BackHeaderProps {
  title?: string;
  /** In place of a title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The top of a page on the root stack. */
export function BackHeader({ title, children, trailing }: BackHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={COMMON.back} onPress={goBack} />
      <View style={styles.fill}>
        {title ? (
          <AppText role="heading" aria-level={1} variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      {trailing}
    </View>
  );
}

export function SectionHeading({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  bar: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  section: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.sm },
  fill: { flex: 1 },
});
