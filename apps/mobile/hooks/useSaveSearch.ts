import type { Search } from '@horse-marketplace/domain/search/query';
import { useMutation } from '@tanstack/react-query';
import { hasStatus, messageOf } from '@/services/api/ApiError';
import { createSavedSearches } from '@/services/search/savedSearches';
import { showToast } from '@/services/toasts';
import { useGo } from './useGo';
import { useRequireAccount } from './useRequireAccount';
import { useService } from './useServices';

/** Saves a search, after sign-in for a guest, and says how that went. */
export function useSaveSearch() {
  const requireAccount = useRequireAccount();
  const go = useGo();
  const manage = { label: 'Manage', onPress: () => go({ screen: 'SavedSearches' }) };
  const { mutate, isPending } = useMutation({
    mutationFn: useService(createSavedSearches).save,
    onSuccess: () => showToast('Search saved'),
    onError: (error) =>
      showToast(messageOf(error), { tone: 'error', action: hasStatus(error, 409) ? manage : undefined }),
  });
  return {
    saving: isPending,
    save: (search: Search) => requireAccount(() => mutate(search), 'Sign in to save this search.'),
  };
}
