import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { use } from 'react';
import type { Failure } from '../lib/api';
import { errorWords } from '../lib/error-words';
import { LISTS, queryClient } from '../lib/queries';
import { AnnounceContext } from './announcements';
import { unsteady } from './steadiness';

export type RunningAction = UseMutationResult<unknown, Failure, void>;

/** Makes a change, says how it went and reloads the lists. A field's fault is left to its field. */
export function useAction(run: () => Promise<unknown>, done: string): RunningAction {
  const announce = use(AnnounceContext);
  return useMutation({
    mutationFn: run,
    onMutate: unsteady,
    onSuccess: () => announce({ text: done }),
    onError(failure) {
      if (!failure.field) announce({ text: errorWords(failure), failed: true });
    },
    async onSettled(_reply, failure) {
      if (failure?.field) return;
      await queryClient.invalidateQueries({ queryKey: LISTS });
      unsteady();
    },
  });
}
