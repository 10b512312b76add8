import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { COMPOSER } from '@/constants/strings/comments';
import { visibleLength } from '@/contract/text';
import { refetchProfile } from '@/hooks/accountActions';
import { draftAt, keepDraft, sendOnce } from '@/hooks/stores/drafts';
import { themedStyles } from '@/hooks/usePalette';
import { failureCode, failureText } from '@/lib/api/client';

/** The share of the limit from which the length is shown. */
const NEARLY_FULL = 0.8;
const IN_BROWSER = Platform.OS === 'web';

export interface ComposerFieldProps {
  /** Where the text is typed, such as `chat:<matchId>`. Each place keeps its own draft. */
  draftKey: string;
  words: Record<'label' | 'placeholder' | 'guestLabel' | 'sendLabel', string>;
  mostCharacters: number;
  multiline?: boolean;
  /** Disables the box, and says why. */
  closedBecause?: string;
  /** If it rejects with an `ApiError`, the text stays and the reason is shown. */
  onSend: (body: string, ref: string) => Promise<unknown>;
  ref?: Ref<TextFieldHandle>;
}

export function ComposerField(props: ComposerFieldProps): ReactElement {
  const { draftKey, words, mostCharacters, multiline, closedBecause, onSend, ref } = props;
  const styles = useStyles();
  const input = useRef<TextFieldHandle>(null);
  useImperativeHandle(ref, () => input.current!);
  const [start, setStart] = useState(() => ({ text: draftAt(draftKey), restarts: 0 }));
  const typed = useRef(start.text);
  const [length, setLength] = useState(() => visibleLength(start.text.trim()));
  const [refusal, setRefusal] = useState<string>();
  const [busy, setBusy] = useState(false);
  /** An input method can report one Enter twice, sooner than a render. */
  const sending = useRef(false);

  function noteText(text: string): void {
    typed.current = text;
    keepDraft(draftKey, text);
    setLength(visibleLength(text.trim()));
    setRefusal(undefined);
  }

  /** An uncontrolled box can only be emptied, so it starts again with what was typed meanwhile. */
  function removeSent(sent: string): void {
    if (!typed.current.startsWith(sent)) return;
    const typedSince = typed.current.slice(sent.length).trimStart();
    noteText(typedSince);
    if (typedSince === '') input.current?.clear();
    else setStart(({ restarts }) => ({ text: typedSince, restarts: restarts + 1 }));
  }

  async function send(): Promise<void> {
    const sent = typed.current;
    const body = sent.trim();
    if (sending.current || closedBecause || !body || visibleLength(body) > mostCharacters) return;
    sending.current = true;
    setBusy(true);
    setRefusal(undefined);
    try {
      await sendOnce(draftKey, body, onSend);
      // Only now: a box cleared while a syllable is being composed gets that syllable back.
      removeSent(sent);
    } catch (error) {
      setRefusal(failureText(error));
      if (failureCode(error) === 'suspended') refetchProfile();
    }
    sending.current = false;
    setBusy(false);
  }

  /** The syllable being composed is already in the text, so Enter need not wait for it. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey) return;
    event.preventDefault();
    void send();
  }

  const tooLong = length > mostCharacters;
  const count = length >= mostCharacters * NEARLY_FULL && COMPOSER.length(length, mostCharacters);
  return (
    <TextField
      key={start.restarts}
      ref={input}
      label={words.label}
      labelHidden
      placeholder={closedBecause ?? words.placeholder}
      defaultValue={start.text}
      autoFocus={start.restarts > 0}
      editable={!closedBecause}
      aria-disabled={Boolean(closedBecause)}
      multiline={multiline}
      numberOfLines={IN_BROWSER ? 1 : undefined}
      enterKeyHint={multiline && !IN_BROWSER ? 'enter' : 'send'}
      submitBehavior={multiline ? 'newline' : 'submit'}
      onSubmitEditing={multiline ? undefined : () => void send()}
      onKeyPress={IN_BROWSER ? sendOnEnter : undefined}
      onChangeText={noteText}
      error={tooLong ? COMPOSER.tooLong(length, mostCharacters) : refusal}
      hint={(length > 0 && closedBecause) || count || undefined}
      style={multiline && styles.growing}
      trailing={
        <IconButton
          icon="arrow-up"
          label={words.sendLabel}
          tone="onFill"
          aria-busy={busy}
          disabled={Boolean(closedBecause) || busy || length === 0 || tooLong}
          onPress={() => void send()}
          style={styles.send}
        />
      }
    />
  );
}

const SEND_SIZE = SIZE.touch + SPACE.xs;

const useStyles = themedStyles((palette) => ({
  growing: {
    maxHeight: SEND_SIZE * 2.5,
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  send: {
    width: SEND_SIZE,
    height: SEND_SIZE,
    borderRadius: RADIUS.card,
    backgroundColor: palette.action,
  },
}));
