import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MotionView } from '@/components/ui/Motion';
import { DURATION, RADIUS } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { useStyleTransition } from '@/hooks/useStyleTransition';

const DISC = 112;

export interface LikeBurstHandle {
  show: () => void;
}

/** The thumb that answers a double tap. */
export function LikeBurst({ ref }: { ref: Ref<LikeBurstHandle> }): ReactElement {
  const styles = useStyles();
  const transition = useStyleTransition(['transform', 'opacity'], 'quick');
  const [shown, setShown] = useState(false);
  useImperativeHandle(ref, () => ({ show: () => setShown(true) }));
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(false), DURATION.quick + DURATION.slow);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <MotionView style={[styles.disc, transition, shown ? styles.shown : styles.hidden]}>
        <Icon name="thumbs-up" size={DISC / 2} tone="onFill" />
      </MotionView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.action,
  },
  shown: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.6 }] },
}));
