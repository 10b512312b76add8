import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/metrics';
import { WHITE } from '@/contract/colors';
import { markOf } from '@/lib/posterMark';

const LARGE = 40;
/** Below this there is room for one letter only. */
const ROOMY = 30;

/** A poster's coloured mark. No photograph or logo is fetched from anyone. */
export function PosterAvatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const { letters, color } = markOf(name);
  const several = [...letters].length > 1 && size >= ROOMY;
  const variants = several
    ? ({ large: 'figure', small: 'figureSmall' } as const)
    : ({ large: 'title', small: size < ROOMY ? 'tag' : 'label' } as const);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <AppText
        variant={variants[size > LARGE ? 'large' : 'small']}
        allowFontScaling={false}
        style={styles.letters}>
        {several ? letters : [...letters][0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  letters: { color: WHITE },
});
