import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/metrics';
import { useKeyboardReveal } from '@/hooks/useKeyboardReveal';
import { themedStyles } from '@/hooks/usePalette';

/** Fills a phone's width, and is 600 pt and centred on anything wider. */
export function Column({ style, ...view }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.column, style]} />;
}

interface ScreenProps {
  children: ReactNode;
  /** The tab bar already keeps the screen clear of the home bar. */
  inTabs?: boolean;
}

/** The ground of every route: clear of the system's bars and of the keyboard. It has no padding. */
export function Screen({ children, inTabs }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android draws from edge to edge and no longer resizes the window, so both systems need this.
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <Column role="main" style={[styles.fill, clear]}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a `Screen`, with the standard margins and gaps. */
export function ScreenBody({
  contentContainerStyle,
  ref,
  ...scroll
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const reveal = useKeyboardReveal(scroller);
  useImperativeHandle(ref, () => scroller.current!, []);
  return (
    <ScrollView
      ref={scroller}
      {...reveal}
      keyboardShouldPersistTaps="handled"
      {...scroll}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  fill: { flex: 1 },
  body: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
}));
