import { useMutation } from '@tanstack/react-query';
import { failureText } from '@/lib/api/client';
import { sendVote } from '@/lib/api/polls';
import { hapticSuccess } from '@/lib/device/haptics';
import { showToast } from './stores/toast';
import { useMemberAction } from './useMemberAction';
import { refetchPolls, updatePoll } from './usePolls';

export function useVote(pollId: string): { vote: (optionId: string) => void; voting: boolean } {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (optionId: string) => sendVote(pollId, optionId),
    onSuccess(voted) {
      hapticSuccess();
      updatePoll(pollId, () => voted);
    },
    onError: (error) => showToast(failureText(error)),
    // A refusal means that the poll has closed, or that another device has voted.
    onSettled: refetchPolls,
  });
  return { vote: useMemberAction((optionId: string) => mutateAsync(optionId)), voting: isPending };
}
