import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { LOOKUP } from '@/constants/strings/lookup';
import { toggleFollow, useFollows } from '@/hooks/stores/follows';
import { type Follow, isSameFollow } from '@/lib/follows';

export function FollowButton({ subject }: { subject: Follow }): ReactElement {
  const following = useFollows(({ follows }) =>
    follows.some((each) => isSameFollow(each, subject)),
  );
  const label = following ? LOOKUP.following : LOOKUP.follow;
  return (
    <Button
      compact
      label={label}
      aria-label={`${subject.name} ${label}`}
      icon={following ? 'check' : 'plus'}
      kind={following ? 'secondary' : 'primary'}
      onPress={() => toggleFollow(subject)}
    />
  );
}
