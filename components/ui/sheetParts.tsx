import {
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  type ScrollViewProps,
  type TextInputProps,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function useInsideSheet(): boolean {
  return useBottomSheetInternal(true) !== null;
}

/** Wraps the app once. Sheets are drawn here, above the tab bar. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** Inside a sheet, it lifts the sheet above the keyboard. Elsewhere it is a plain input. */
export function SheetTextInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const Input = useInsideSheet()
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return <Input {...props} />;
}

/** Inside a sheet, it shares the drag with the sheet. Elsewhere it is a plain scroll view. */
export function SheetScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const Scroll = useInsideSheet()
    ? (BottomSheetScrollView as unknown as typeof ScrollView)
    : ScrollView;
  return <Scroll {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
