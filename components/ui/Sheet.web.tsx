import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Modal, View, type ViewStyle } from 'react-native';
import { DURATION, RADIUS, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { Column } from './Screen';
import { SheetContent, TALL_SHEET, type SheetProps } from './SheetContent';

/** A modal dialog at the foot of the page: it holds the focus, and Escape closes it. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible, title, tall, onClose, onClosed } = props;
  const styles = useStyles();
  const still = useReducedMotion();
  const wasVisible = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (wasVisible.current && !visible) reportClosed();
    wasVisible.current = visible;
  }, [visible]);

  if (!visible) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.layer}>
        <div style={{ position: 'absolute', inset: 0 }} onClick={() => onClose()} />
        <Column style={[styles.sheet, tall && styles.tall, !still && styles.rising]}>
          <SheetContent {...props} />
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    maxHeight: '92%',
    paddingTop: SPACE.sm,
    borderTopLeftRadius: RADIUS.lead,
    borderTopRightRadius: RADIUS.lead,
    backgroundColor: palette.card,
  },
  tall: { height: TALL_SHEET },
  rising: {
    animationKeyframes: { from: { transform: 'translateY(100%)' } },
    animationDuration: `${DURATION.normal}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
}));
