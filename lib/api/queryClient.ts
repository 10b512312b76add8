import { QueryClient } from '@tanstack/react-query';
import { failureCode } from './client';

const FRESH_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      // Without a connection a call fails at once rather than waits, so a screen can say so.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 2 && failureCode(error) === 'unavailable',
    },
    mutations: { networkMode: 'always' },
  },
});
