import {
  BottomSheetBackdrop,
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION, RADIUS } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { themedStyles } from '@/hooks/usePalette';
import { SheetContent, TALL_SHEET, type SheetProps } from './SheetContent';

const TALL_SNAP_POINTS = [TALL_SHEET];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={COMMON.close}
    />
  );
}

/** Its children are drawn at the root, so they cannot use a route's own params or focus hooks. */
export function Sheet(props: SheetProps): ReactElement {
  const { visible, tall, onClose, onClosed } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const timing = useBottomSheetTimingConfigs({ duration: DURATION.normal });
  const modal = useRef<BottomSheetModal>(null);
  /** Dismissing a modal that is already gone leaves it unable to open again. */
  const presented = useRef(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!visible) {
      if (presented.current) modal.current?.dismiss();
      return;
    }
    presented.current = true;
    modal.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => back.remove();
  }, [visible]);

  function handleDismiss(): void {
    presented.current = false;
    if (visible) onClose();
    onClosed?.();
  }

  return (
    <BottomSheetModal
      ref={modal}
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      stackBehavior="push"
      snapPoints={tall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!tall}
      topInset={top}
      animationConfigs={timing}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}>
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { backgroundColor: palette.card, borderRadius: RADIUS.lead },
  handle: { backgroundColor: palette.track },
}));
