import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { BLOCKS } from '@/constants/strings/comments';
import { useBlockList } from '@/hooks/stores/blockList';
import { changeBlock, useBlockSync } from '@/hooks/useBlocks';
import { useOnline } from '@/hooks/useOnline';
import { MemberBadge } from './MemberBadge';

export function BlockedUsers(): ReactElement {
  const blocked = useBlockList((list) => list.blocked);
  const { data, error, refetch } = useBlockSync();
  const online = useOnline();

  if (blocked.length === 0) {
    if (data) return <EmptyState icon="ban" title={BLOCKS.empty} hint={BLOCKS.emptyHint} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Card flush>
      {blocked.map((user, index) => (
        <ListRow
          key={user.blockedId}
          label={user.nickname}
          divided={index > 0}
          leading={<MemberBadge teamId={user.teamId} size={SPACE.xxl} />}
          trailing={
            <Button
              label={BLOCKS.unblock}
              aria-label={BLOCKS.unblockUser(user.nickname)}
              kind="secondary"
              compact
              disabled={!online}
              onPress={() => void changeBlock(user, false)}
            />
          }
        />
      ))}
    </Card>
  );
}
