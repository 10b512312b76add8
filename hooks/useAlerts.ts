import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { MemberAlert } from '@/contract/schemas/accounts';
import { fetchAlerts, sendAlertRead } from '@/lib/api/accounts';
import { useMember } from './stores/session';

/** The newest thing that the member has yet to read about a hidden post or a suspension. */
export function useAlert(): { alert: MemberAlert; markRead: () => void } | null {
  const userId = useMember()?.userId;
  const [readIds, setReadIds] = useState<string[]>([]);
  const { data } = useQuery({
    queryKey: ['memberAlerts', userId],
    queryFn: fetchAlerts,
    enabled: userId !== undefined,
    meta: { follows: [`member:${userId}`] },
  });
  const alert = data?.find(({ id }) => !readIds.includes(id));
  if (!alert) return null;
  return {
    alert,
    markRead() {
      setReadIds([...readIds, alert.id]);
      // If this is lost, the alert is only shown once more.
      sendAlertRead(alert.id).catch(() => undefined);
    },
  };
}
