import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  /** `outline` is a caveat, quieter than the facts beside it. */
  tone?: 'outline' | 'secondary' | 'action' | 'hot' | 'danger';
  icon?: IconName;
}

/** A small fact that cannot be tapped. */
export function Tag({ label, tone = 'secondary', icon }: Props): ReactElement {
  const styles = useStyles();
  const ink = tone === 'outline' ? 'secondary' : tone;
  return (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size="small" tone={ink} />}
      <AppText variant="tag" tone={ink} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  outline: { paddingVertical: 2, borderWidth: 1, borderColor: palette.track },
  secondary: { backgroundColor: palette.sunken },
  action: { backgroundColor: palette.actionTint },
  hot: { backgroundColor: palette.hotTint },
  danger: { backgroundColor: palette.dangerTint },
}));
