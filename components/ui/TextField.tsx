import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { PALETTES } from '@/constants/palettes';
import { TYPE_SCALE } from '@/constants/typeScale';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { SheetTextInput } from './sheetParts';

export interface TextFieldHandle {
  focus: () => void;
  blur: () => void;
  clear: () => void;
}

/** `value` and `maxLength` are left out: either can break a Hangul syllable while it is composed. */
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  /** Only screen readers get the label, as in a comment box. */
  labelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Beside the input, such as a send button. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

/** Uncontrolled: start it with `defaultValue` and follow it with `onChangeText`. */
export function TextField(props: Props): ReactElement {
  const { label, labelHidden, error, hint, trailing, ref, style, ...input } = props;
  const styles = useStyles();
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    focus: () => field.current?.focus(),
    blur: () => field.current?.blur(),
    clear: () => field.current?.clear(),
  }));
  const note = error || hint;

  return (
    <View style={styles.field}>
      {!labelHidden && <AppText variant="label">{label}</AppText>}
      <View style={styles.row}>
        <SheetTextInput
          ref={field}
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={palette === PALETTES.night ? 'dark' : 'light'}
          placeholderTextColor={palette.secondary}
          {...input}
          style={[
            styles.input,
            input.editable === false && styles.locked,
            Boolean(error) && styles.invalid,
            style,
          ]}
        />
        {trailing}
      </View>
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    // Safari zooms in on a field under 16 pt.
    fontFamily: TYPE_SCALE.reading.fontFamily,
    fontSize: TYPE_SCALE.reading.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch + SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    color: palette.ink,
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.track,
    outlineColor: palette.action,
  },
  locked: { backgroundColor: palette.sunken },
  invalid: { borderColor: palette.danger },
}));
