import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ReasonForm } from '@/components/shell/ReasonForm';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { BLOCKS, COMMENTS, POSTS, REPORTS } from '@/constants/strings/comments';
import { ERRORS } from '@/constants/strings/errors';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { Comment } from '@/contract/schemas/comments';
import { useMember } from '@/hooks/stores/session';
import { showToast } from '@/hooks/stores/toast';
import { changeBlock } from '@/hooks/useBlocks';
import { deleteComment } from '@/hooks/useComments';
import { useMemberAction } from '@/hooks/useMemberAction';
import { failureCode, failureText } from '@/lib/api/client';
import { sendReport } from '@/lib/api/comments';

type Post = Comment | ChatMessage;
type Step = 'menu' | 'report' | 'block' | 'delete' | null;

const EVEN_IF_SUSPENDED = { evenIfSuspended: true };

async function deleteAndSay(comment: Comment): Promise<void> {
  try {
    await deleteComment(comment);
    showToast(COMMENTS.deleted);
  } catch (error) {
    showToast(failureCode(error) === 'offline' ? COMMENTS.deleteUnconfirmed : failureText(error));
  }
}

/** Opens on the menu as it mounts, and follows the choice through. */
function PostActions({ post }: { post: Post }): ReactElement {
  const { id, authorId, nickname, teamId } = post;
  const comment = 'targetId' in post ? post : null;
  const kind = comment ? 'comment' : 'chat';
  const mine = useMember()?.userId === authorId;
  const [step, setStep] = useState<Step>('menu');
  const close = (): void => setStep(null);
  const afterMenu = useRef<() => void>(undefined);

  // A guest may turn out, once signed in, to be the author.
  const report = useMemberAction(() =>
    mine ? showToast(ERRORS.cannot_report_self) : setStep('report'),
  );
  const askToBlock = useMemberAction(
    () => (mine ? showToast(ERRORS.cannot_block_self) : setStep('block')),
    EVEN_IF_SUSPENDED,
  );
  const block = useMemberAction(() => {
    close();
    return authorId && changeBlock({ blockedId: authorId, nickname, teamId }, true);
  }, EVEN_IF_SUSPENDED);
  const remove = useMemberAction(() => {
    close();
    return comment && deleteAndSay(comment);
  }, EVEN_IF_SUSPENDED);

  function choose(action: () => void): void {
    afterMenu.current = action;
    close();
  }

  return (
    <>
      <Sheet
        visible={step === 'menu'}
        title={POSTS.by(kind, nickname)}
        onClose={close}
        onClosed={() => afterMenu.current?.()}>
        <AppText tone="secondary" numberOfLines={2}>
          {post.body}
        </AppText>
        <Card flush>
          {mine && comment ? (
            <ListRow
              label={COMMENTS.delete}
              icon="trash-o"
              tone="danger"
              onPress={() => choose(() => setStep('delete'))}
            />
          ) : (
            <ListRow label={REPORTS.action} icon="flag-o" onPress={() => choose(report)} />
          )}
          {!mine && authorId && (
            <ListRow label={BLOCKS.action} icon="ban" divided onPress={() => choose(askToBlock)} />
          )}
        </Card>
      </Sheet>
      <Sheet visible={step === 'report'} title={REPORTS.title(kind)} onClose={close}>
        <ReasonForm
          words={REPORTS}
          draftKey={`report:${id}`}
          noteFor="other"
          send={(why) => sendReport({ [comment ? 'commentId' : 'chatMessageId']: id, ...why })}
          onSent={close}
        />
      </Sheet>
      <ConfirmDialog
        visible={step === 'block'}
        destructive
        title={BLOCKS.question(nickname)}
        message={BLOCKS.effect}
        confirmLabel={BLOCKS.action}
        onConfirm={block}
        onCancel={close}
      />
      <ConfirmDialog
        visible={step === 'delete'}
        destructive
        title={COMMENTS.deleteQuestion}
        message={COMMENTS.deleteWarning}
        confirmLabel={COMMENTS.delete}
        onConfirm={remove}
        onCancel={close}
      />
    </>
  );
}

/** One menu for a list of comments or chat. Draw `menu` beside the list, since it outlives its row. */
export function usePostMenu(): { openMenu: (post: Post) => void; menu: ReactElement | undefined } {
  /** `opening` rises each time, so that each opening starts afresh. */
  const [opened, setOpened] = useState<{ post: Post; opening: number }>();
  const openMenu = useCallback(
    (post: Post) => setOpened((last) => ({ post, opening: (last?.opening ?? 0) + 1 })),
    [],
  );
  return { openMenu, menu: opened && <PostActions key={opened.opening} post={opened.post} /> };
}
