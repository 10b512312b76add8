import { useQuery } from '@tanstack/react-query';
import type { List } from '@/contract/schemas/common';
import type { WonRate } from '@/contract/schemas/won';
import { api } from '@/lib/api/client';

/** Undefined while no moderator has set a recent one. */
export function useWonRate(currency: WonRate['currency']): WonRate | undefined {
  const { data } = useQuery({
    queryKey: ['wonRates'],
    queryFn: () => api.get<List<WonRate>>('/won-rates'),
    meta: { follows: ['won'] },
  });
  return data?.items.find((rate) => rate.currency === currency);
}
