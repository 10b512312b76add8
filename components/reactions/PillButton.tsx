import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { shortCount } from '@/lib/shortCount';

/** Narrower than this, in points of text, five pills cannot hold an icon beside a count. */
const SIDE_BY_SIDE_WIDTH = 300;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** Written under the icon, before the count. */
  name?: string;
  /** Without one the pill is round. A zero is left out. */
  count?: number;
  /** The colour of a chosen pill. */
  lit?: 'action' | 'hot' | 'secondary';
}

export function PillButton({ icon, name, count, lit, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const stacked = Boolean(name) || width / fontScale < SIDE_BY_SIDE_WIDTH;
  const tone = lit && lit !== 'secondary' ? lit : 'ink';
  const words = [name, count && shortCount(count)].filter(Boolean).join(' ');
  return (
    <Touchable
      {...touchable}
      style={[
        styles.pill,
        count === undefined && !stacked ? styles.round : styles.wide,
        stacked && styles.stacked,
        Boolean(name) && styles.named,
        lit && styles[lit],
      ]}>
      <Icon name={icon} tone={tone} />
      {words !== '' && (
        <AppText
          variant={stacked ? 'tag' : 'label'}
          tone={tone}
          centered
          numberOfLines={name ? 2 : 1}>
          {words}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  round: { width: SIZE.touch },
  wide: { flex: 1 },
  stacked: { flexDirection: 'column', borderRadius: RADIUS.card },
  named: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  action: { backgroundColor: palette.actionTint, borderColor: palette.action },
  hot: { backgroundColor: palette.hotTint, borderColor: palette.hotBorder },
  secondary: { backgroundColor: palette.sunken, borderColor: palette.secondary },
}));
