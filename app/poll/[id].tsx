import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CommentThread } from '@/components/comments/CommentThread';
import { PollCard } from '@/components/polls/PollCard';
import { DetailPage } from '@/components/shell/DetailPage';
import { POLLS } from '@/constants/strings/polls';
import { usePoll } from '@/hooks/usePolls';

export default function PollPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailPage subject={usePoll(id)} gone={{ title: POLLS.gone, hint: POLLS.goneHint }}>
      {(poll) => (
        <>
          <PollCard poll={poll} />
          <CommentThread targetType="poll" targetId={poll.id} />
        </>
      )}
    </DetailPage>
  );
}
