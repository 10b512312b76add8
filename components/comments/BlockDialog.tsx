import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { BLOCKS } from '@/constants/strings/comments';
import type { BlockedUser } from '@/hooks/stores/blockList';
import { changeBlock } from '@/hooks/useBlocks';

/** Asks, then blocks. It shows for as long as it is mounted. */
export function BlockDialog({
  user,
  onClose,
}: {
  user: BlockedUser;
  onClose: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      visible
      destructive
      title={BLOCKS.question(user.nickname)}
      message={BLOCKS.effect}
      confirmLabel={BLOCKS.action}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void changeBlock(user, true);
      }}
    />
  );
}
