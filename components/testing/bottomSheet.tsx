import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** The library's own mock draws a modal even while it is closed. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss?.();
    },
  }));
  return open ? children : null;
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetInternal = () => null;
export const useBottomSheetTimingConfigs = (timing) => timing;
