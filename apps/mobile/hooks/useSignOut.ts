import { confirm } from '@/services/confirm';
import { useServices } from './useServices';

/** Gives a function that signs out, asking first if anything is unsent, and resolves to whether it did. */
export function useSignOut() {
  const { session, outbox } = useServices();
  return async () => {
    const unsent = outbox.store.getState().intents.length;
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: 'Sign out and lose what is unsent?',
        message:
          unsent === 1
            ? 'One message or change to your Stable has not been sent yet.'
            : `${unsent} messages or changes to your Stable have not been sent yet.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await session.signOut();
    return agreed;
  };
}
