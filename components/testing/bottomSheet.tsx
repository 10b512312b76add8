import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** A sheet leaves at once, unless a test takes `finish` to call later. */
export const closing = { slide: (finish: () => void) => finish() };

/**
 * The library's own mock draws a modal even while it is closed. Like the real one, this ignores
 * `present` while it slides away, and then calls the `onDismiss` of the render before `dismiss`:
 * its props cross a portal, and arrive after the closing animation has started.
 */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  const [props, setProps] = useState({ arrived: onDismiss, sent: onDismiss });
  if (props.sent !== onDismiss) setProps({ arrived: props.sent, sent: onDismiss });

  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss: () =>
      closing.slide(() => {
        setOpen(false);
        props.arrived?.();
      }),
  }));
  return open ? children : null;
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetInternal = () => null;
export const useBottomSheetTimingConfigs = (timing) => timing;
