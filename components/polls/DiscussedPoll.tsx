import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { POLLS } from '@/constants/strings/polls';
import type { Poll } from '@/contract/schemas/polls';
import { useOpen } from '@/hooks/useOpen';
import { PollCard } from './PollCard';

/** A poll away from its own page, with the way to its comments. */
export function DiscussedPoll({ poll }: { poll: Poll }): ReactElement {
  const open = useOpen('/poll/[id]');
  return (
    <PollCard poll={poll}>
      <Button
        label={POLLS.discuss}
        icon="comment-o"
        kind="quiet"
        compact
        onPress={() => open(poll.id)}
      />
    </PollCard>
  );
}
