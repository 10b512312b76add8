import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** In place of the chevron. A control here needs a row with no `onPress`. */
  trailing?: ReactNode;
  /** Draws a line above the row. */
  divided?: boolean;
  onPress?: () => void;
}

/** A row of a menu, usually inside a flush `Card`. */
export function ListRow(props: Props): ReactElement {
  const { label, detail, icon, tone, leading, trailing, divided, onPress } = props;
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <Row {...(onPress && { onPress })} style={[styles.row, divided && styles.divided]}>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={tone ?? 'secondary'} />
        </View>
      )}
      <View style={styles.words}>
        <AppText tone={tone}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="angle-right" size="large" tone="secondary" />)}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  icon: { width: SPACE.xl, alignItems: 'center' },
  words: { flex: 1 },
}));
