import type { Account } from '@horse-marketplace/domain/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/services/api/ApiError';
import { showToast } from '@/services/toasts';
import { useServices } from './useServices';

/** Runs a request that answers with the account, and keeps that answer. A failure shows as a toast. */
export function useAccountWrite<Input = void>(write: (input: Input) => Promise<Account>) {
  const { session } = useServices();
  return useMutation({
    mutationFn: write,
    onSuccess: (account) => session.setAccount(account),
    onError: (error) => showToast(messageOf(error), { tone: 'error' }),
  });
}
