import { useQuery } from '@tanstack/react-query';
import { Activity, type ReactNode, useEffect } from 'react';
import type { Moderator } from '@/contract/schemas/moderation';
import { Desk } from './Desk';
import { API, call } from './lib/api';
import { keepListsCurrent } from './lib/changes';
import { SESSION } from './lib/queries';
import { SignIn } from './SignIn';
import { Announcements } from './ui/announcements';

/** When a session ends, the desk waits behind the sign-in form with all that was typed. */
export function Console(): ReactNode {
  const { data: moderator, isPending } = useQuery({
    queryKey: SESSION,
    queryFn: () => call<Moderator>('GET', `${API}/session`).catch(() => null),
    staleTime: Infinity,
  });
  useEffect(() => (moderator ? keepListsCurrent() : undefined), [moderator]);
  return (
    <Announcements>
      {!moderator && !isPending && <SignIn />}
      <Activity mode={moderator ? 'visible' : 'hidden'}>
        <Desk name={moderator?.name ?? ''} />
      </Activity>
    </Announcements>
  );
}
