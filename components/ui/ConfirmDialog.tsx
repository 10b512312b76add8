import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  busy?: boolean;
  /** Between the message and the buttons, such as a field. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** In place of `Alert.alert`, which does nothing on the web. */
export function ConfirmDialog(props: Props): ReactElement | null {
  const { title, message, onCancel } = props;
  const styles = useStyles();
  if (!props.visible) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={styles.dialog}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
            {props.children}
            <View style={styles.buttons}>
              <Button
                label={props.cancelLabel ?? COMMON.cancel}
                kind="secondary"
                compact
                onPress={() => onCancel()}
                style={styles.button}
              />
              <Button
                label={props.confirmLabel}
                kind={props.destructive ? 'danger' : 'primary'}
                compact
                disabled={props.confirmDisabled}
                busy={props.busy}
                onPress={() => props.onConfirm()}
                style={styles.button}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.lead,
    backgroundColor: palette.card,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm, marginTop: SPACE.sm },
  button: { flex: 1 },
}));
