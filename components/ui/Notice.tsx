import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props extends Pick<ViewProps, 'role' | 'style'> {
  icon: IconName;
  title: string;
  detail?: string;
}

/** Something that the reader should know before trusting the rest of the screen. */
export function Notice({ icon, title, detail, role, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} accessible style={[styles.notice, style]}>
      <Icon name={icon} tone="hot" />
      <View style={styles.words}>
        <AppText variant="accent" tone="hot">
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.small,
    backgroundColor: palette.hotTint,
  },
  words: { flex: 1 },
}));
