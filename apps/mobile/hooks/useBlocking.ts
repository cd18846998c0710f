import type { Person } from '@horse-marketplace/domain/schemas/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { messageOf } from '@/services/api/ApiError';
import { blockedQuery } from '@/services/chat/chatQueries';
import { createChat } from '@/services/chat/createChat';
import { confirm } from '@/services/confirm';
import { showToast } from '@/services/toasts';
import { useAccountId } from './useAccount';
import { useService, useServices } from './useServices';

export const useBlockedPeople = () => useQuery(blockedQuery(useServices(), useAccountId()));

export function useBlocking({ id, displayName }: Person) {
  const { setBlocked } = useService(createChat);
  const { mutate, isPending } = useMutation({
    mutationFn: (blocked: boolean) => setBlocked(id, blocked),
    onSuccess: (_, blocked) => blocked || showToast(`${displayName} is unblocked`),
    onError: (error) => showToast(messageOf(error), { tone: 'error' }),
  });

  async function block() {
    const agreed = await confirm({
      title: `Block ${displayName}?`,
      message: 'Neither of you will be able to message the other, about any horse. You can unblock them later.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (agreed) mutate(true);
  }

  return { block, unblock: () => mutate(false), busy: isPending };
}
