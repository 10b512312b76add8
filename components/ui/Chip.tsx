import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected: boolean;
  icon?: IconName;
  /** For a second row of filters, under a louder one. */
  quiet?: boolean;
}

/** One choice of a `ChipRow`. */
export function Chip({ label, selected, icon, quiet, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const look = quiet
    ? ({ shape: styles.quiet, chosen: styles.quietChosen, on: 'action', off: 'secondary' } as const)
    : ({ shape: styles.loud, chosen: styles.loudChosen, on: 'onFill', off: 'ink' } as const);
  const tone = selected ? look.on : look.off;
  return (
    <Touchable role="radio" aria-checked={selected} {...rest} style={[styles.target, style]}>
      <View style={[styles.pill, look.shape, selected && look.chosen]}>
        {icon && <Icon name={icon} size="small" tone={tone} />}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface RowProps {
  label: string;
  /** Of quiet chips, which have no edges to keep apart. */
  quiet?: boolean;
  children: ReactNode;
}

/** Chips that scroll sideways, from edge to edge of the column. */
export function ChipRow({ label, quiet, children }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={[styles.row, quiet && styles.close]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACE.xs + 2, paddingHorizontal: SPACE.lg },
  close: { gap: 0 },
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  loud: {
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  loudChosen: { backgroundColor: palette.ink, borderColor: palette.ink },
  quiet: { paddingHorizontal: SPACE.sm + 2, paddingVertical: SPACE.xs + 1 },
  quietChosen: { backgroundColor: palette.actionTint },
}));
