import { useMutation } from '@tanstack/react-query';
import { refreshSearches } from '@/services/search/searchQueries';
import { showToast } from '@/services/toasts';
import { useGo } from './useGo';
import { useServices } from './useServices';

export function useDeleteAccount() {
  const { api, network, session, queryClient } = useServices();
  const go = useGo();

  async function deleteAccount() {
    const accountId = session.accountId()!;
    let deleted = false;
    // Deletion ends the sign-in. If the socket hears of that first, `api` drops the reply as another account's.
    await api
      .withToken(async (token) => {
        await network.transport('DELETE', '/me', {}, token);
        deleted = true;
      })
      .catch((error: unknown) => {
        if (!deleted) throw error;
      });
    go({ screen: 'Browse' });
    await session.forgetDeleted(accountId);
    void refreshSearches(queryClient);
    showToast('Your account has been deleted');
  }

  return useMutation({ mutationFn: deleteAccount });
}
