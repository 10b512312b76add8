import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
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
      accessibilityHint={COMMON.closeHint}
    />
  );
}

// The library's own two are stops for a screen reader, named in English, that do nothing.
function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} pointerEvents={pointerEvents} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

/** Its children are drawn at the root, so they cannot use a route's own params or focus hooks. */
export function Sheet(props: SheetProps): ReactElement {
  const { visible, tall } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const timing = useBottomSheetTimingConfigs({ duration: DURATION.normal });
  const modal = useRef<BottomSheetModal>(null);
  /** The modal ignores `present` while it leaves, and never opens again if dismissed once gone. */
  const phase = useRef<'gone' | 'shown' | 'leaving'>('gone');
  /** The modal calls the `onDismiss` that it had before it was dismissed, so props are read here. */
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (visible && phase.current === 'gone') {
      phase.current = 'shown';
      modal.current?.present();
    } else if (!visible && phase.current === 'shown') {
      phase.current = 'leaving';
      modal.current?.dismiss();
    }
    if (!visible) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current.onClose();
      return true;
    });
    return () => back.remove();
  }, [visible]);

  function handleDismiss(): void {
    const now = latest.current;
    const wantedBack = now.visible && phase.current === 'leaving';
    phase.current = wantedBack ? 'shown' : 'gone';
    if (wantedBack) return modal.current?.present();
    if (now.visible) now.onClose();
    now.onClosed?.();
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
      backgroundComponent={Background}
      handleComponent={Handle}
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
