import { useState } from 'react';
import { failureText } from '@/lib/api/client';
import { showToast } from './stores/toast';

export interface Loaded<Value> {
  /** Undefined while there is nothing to show. */
  value: Value | undefined;
  /** Why the latest fetch failed. With a `value`, that one is an older copy. */
  error: Error | null;
  /** True only during a refresh that the reader asked for. */
  refreshing: boolean;
  refresh: () => void;
}

interface Query<Value> {
  data: Value | undefined;
  error: Error | null;
  refetch: () => Promise<{ error: Error | null }>;
}

/** A query as a screen needs it, with a saved copy to show until the server answers. */
export function useLoaded<Value>(query: Query<Value>, saved?: Value): Loaded<Value> {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const { error } = await query.refetch();
    setRefreshing(false);
    if (error) showToast(failureText(error));
  }

  return {
    value: query.data === undefined ? saved : query.data,
    error: query.error,
    refreshing,
    refresh: () => void refresh(),
  };
}
