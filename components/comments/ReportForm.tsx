import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { COMPOSER, REPORTS } from '@/constants/strings/comments';
import { REPORT_REASONS, type ReportReason } from '@/contract/kinds';
import { REPORT_NOTE_MAX_LENGTH } from '@/contract/limits';
import type { Comment } from '@/contract/schemas/comments';
import { visibleLength } from '@/contract/text';
import { draftAt, keepDraft, useDrafts } from '@/hooks/stores/drafts';
import { showToast } from '@/hooks/stores/toast';
import { reportComment } from '@/hooks/useComments';
import { failureText } from '@/lib/api/client';

function NoteField({ draftKey, error }: { draftKey: string; error: string | null }): ReactElement {
  const [firstText] = useState(() => draftAt(draftKey));
  return (
    <TextField
      label={REPORTS.note}
      multiline
      defaultValue={firstText}
      onChangeText={(text) => keepDraft(draftKey, text)}
      error={error}
    />
  );
}

export function ReportForm({
  comment,
  onSent,
}: {
  comment: Comment;
  onSent: () => void;
}): ReactElement {
  const draftKey = `report:${comment.id}`;
  const [reason, setReason] = useState<ReportReason>();
  const note = useDrafts(({ texts }) => (reason === 'other' ? texts[draftKey]?.trim() : undefined));
  const length = visibleLength(note ?? '');
  const tooLong = length > REPORT_NOTE_MAX_LENGTH;
  const sending = useMutation({
    mutationFn: (chosen: ReportReason) => reportComment(comment, { reason: chosen, note }),
    onSuccess() {
      keepDraft(draftKey, '');
      showToast(REPORTS.sent);
      onSent();
    },
  });

  return (
    <>
      <View role="radiogroup" aria-label={REPORTS.reason}>
        {REPORT_REASONS.map((one) => (
          <Touchable
            key={one}
            role="radio"
            aria-checked={one === reason}
            onPress={() => setReason(one)}
            style={styles.reason}>
            <Icon
              name={one === reason ? 'check-circle' : 'circle-thin'}
              size="large"
              tone={one === reason ? 'action' : 'secondary'}
            />
            <AppText variant={one === reason ? 'strong' : 'body'}>{REPORTS.reasons[one]}</AppText>
          </Touchable>
        ))}
      </View>
      {reason === 'other' && (
        <NoteField
          draftKey={draftKey}
          error={tooLong ? COMPOSER.tooLong(length, REPORT_NOTE_MAX_LENGTH) : null}
        />
      )}
      {sending.error && (
        <AppText role="alert" variant="caption" tone="danger">
          {failureText(sending.error)}
        </AppText>
      )}
      <Button
        label={REPORTS.send}
        disabled={!reason || tooLong}
        busy={sending.isPending}
        onPress={() => reason && sending.mutate(reason)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
