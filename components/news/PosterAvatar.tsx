import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';

/** The first letter of a poster's name. No photograph is fetched from anyone. */
export function PosterAvatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  const [initial] = name.replace(/^@/, '').toUpperCase();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant={size > 40 ? 'title' : 'label'} tone="onFill" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.ink,
  },
}));
