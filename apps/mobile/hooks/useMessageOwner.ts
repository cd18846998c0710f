import type { Cover } from '@horse-marketplace/domain/schemas/media';
import { createChat } from '@/services/chat/createChat';
import { useGo } from './useGo';
import { useRequireAccount } from './useRequireAccount';
import { useService } from './useServices';

interface Horse {
  id: string;
  name: string;
  cover: Cover | null;
  seller?: { displayName: string };
}

/** Gives a function that opens the conversation about a horse, after sign-in for a guest. It waits for no request. */
export function useMessageOwner() {
  const { enquiredAbout } = useService(createChat);
  const requireAccount = useRequireAccount();
  const go = useGo();

  return ({ id, name, cover, seller }: Horse) => {
    enquiredAbout.set(id, { horse: { name, cover }, personName: seller?.displayName });
    requireAccount(() => go({ screen: 'Enquire', params: { listingId: id } }), 'Sign in to message the owner.');
  };
}
