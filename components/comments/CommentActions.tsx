import { useRef, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { BLOCKS, COMMENTS, REPORTS } from '@/constants/strings/comments';
import { ERRORS } from '@/constants/strings/errors';
import type { Comment } from '@/contract/schemas/comments';
import { useMember } from '@/hooks/stores/session';
import { showToast } from '@/hooks/stores/toast';
import { deleteComment } from '@/hooks/useComments';
import { useMemberAction } from '@/hooks/useMemberAction';
import { failureText } from '@/lib/api/client';
import { BlockDialog } from './BlockDialog';
import { ReportForm } from './ReportForm';

type Step = 'menu' | 'report' | 'block' | 'delete' | null;

/** Opens on a comment's menu as it mounts, and follows the choice through. */
export function CommentActions({ comment }: { comment: Comment }): ReactElement {
  const { authorId, nickname, teamId } = comment;
  const mine = useMember()?.userId === authorId;
  const [step, setStep] = useState<Step>('menu');
  const close = (): void => setStep(null);
  const afterMenu = useRef<() => void>(undefined);

  // A guest may turn out, once signed in, to be the comment's author.
  const report = useMemberAction(() =>
    mine ? showToast(ERRORS.cannot_report_self) : setStep('report'),
  );
  const block = useMemberAction(
    () => (mine ? showToast(ERRORS.cannot_block_self) : setStep('block')),
    { evenIfSuspended: true },
  );

  function choose(action: () => void): void {
    afterMenu.current = action;
    close();
  }

  function confirmDelete(): void {
    close();
    void deleteComment(comment)
      .then(() => COMMENTS.deleted, failureText)
      .then(showToast);
  }

  return (
    <>
      <Sheet
        visible={step === 'menu'}
        title={COMMENTS.by(nickname)}
        onClose={close}
        onClosed={() => afterMenu.current?.()}>
        <AppText tone="secondary" numberOfLines={2}>
          {comment.body}
        </AppText>
        <Card flush>
          {mine ? (
            <ListRow
              label={COMMENTS.delete}
              icon="trash-o"
              tone="danger"
              onPress={() => choose(() => setStep('delete'))}
            />
          ) : (
            <>
              <ListRow label={REPORTS.action} icon="flag-o" onPress={() => choose(report)} />
              <ListRow label={BLOCKS.action} icon="ban" divided onPress={() => choose(block)} />
            </>
          )}
        </Card>
      </Sheet>
      <Sheet visible={step === 'report'} title={REPORTS.title} onClose={close}>
        <ReportForm comment={comment} onSent={close} />
      </Sheet>
      {step === 'block' && (
        <BlockDialog user={{ blockedId: authorId, nickname, teamId }} onClose={close} />
      )}
      <ConfirmDialog
        visible={step === 'delete'}
        destructive
        title={COMMENTS.deleteQuestion}
        message={COMMENTS.deleteWarning}
        confirmLabel={COMMENTS.delete}
        onConfirm={confirmDelete}
        onCancel={close}
      />
    </>
  );
}
