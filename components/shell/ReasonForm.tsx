import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RadioList } from '@/components/ui/RadioList';
import { TextField } from '@/components/ui/TextField';
import { COMPOSER } from '@/constants/strings/comments';
import { REPORT_NOTE_MAX_LENGTH } from '@/contract/limits';
import { visibleLength } from '@/contract/text';
import { draftAt, keepDraft, useDrafts } from '@/hooks/stores/drafts';
import { showToast } from '@/hooks/stores/toast';
import { failureText } from '@/lib/api/client';

interface Props<Reason extends string> {
  words: {
    reason: string;
    reasons: Record<Reason, string>;
    note: string;
    send: string;
    sent: string;
  };
  /** Where the note is kept until it has been sent. */
  draftKey: string;
  /** The one reason that takes a note. Without it, every reason does. */
  noteFor?: Reason;
  send: (report: { reason: Reason; note?: string }) => Promise<unknown>;
  onSent: () => void;
}

function NoteField(props: { label: string; draftKey: string; length: number }): ReactElement {
  const { label, draftKey, length } = props;
  const [firstText] = useState(() => draftAt(draftKey));
  const tooLong = length > REPORT_NOTE_MAX_LENGTH;
  return (
    <TextField
      label={label}
      multiline
      defaultValue={firstText}
      onChangeText={(text) => keepDraft(draftKey, text)}
      error={tooLong ? COMPOSER.tooLong(length, REPORT_NOTE_MAX_LENGTH) : null}
    />
  );
}

/** A report to the moderators: one reason, and an optional note. */
export function ReasonForm<Reason extends string>(props: Props<Reason>): ReactElement {
  const { words, draftKey, noteFor, send, onSent } = props;
  const [reason, setReason] = useState<Reason>();
  const takesNote = noteFor ? reason === noteFor : true;
  const note = useDrafts(({ texts }) => (takesNote && texts[draftKey]?.trim()) || undefined);
  const length = visibleLength(note ?? '');
  const sending = useMutation({
    mutationFn: (chosen: Reason) => send({ reason: chosen, note }),
    onSuccess() {
      keepDraft(draftKey, '');
      showToast(words.sent);
      onSent();
    },
  });

  return (
    <>
      <RadioList label={words.reason} options={words.reasons} value={reason} onChange={setReason} />
      {takesNote && <NoteField label={words.note} draftKey={draftKey} length={length} />}
      {sending.error && (
        <AppText role="alert" variant="caption" tone="danger">
          {failureText(sending.error)}
        </AppText>
      )}
      <Button
        label={words.send}
        disabled={!reason || length > REPORT_NOTE_MAX_LENGTH}
        busy={sending.isPending}
        onPress={() => reason && sending.mutate(reason)}
      />
    </>
  );
}
