import type { Push } from '@horse-marketplace/domain/schemas/chat';
import type { Api } from '../api/createApi';
import { serverRegistration, type PushGateway, type Tap } from './pushGateway';

/** A gateway that needs nothing of the system. It records what it is given, and `fireTap` stands for a tap. */
export function createLocalGateway(api: Api) {
  const server = serverRegistration(api);
  const registrations: (string | null)[] = [];
  const shown: Push[] = [];
  let handler: ((tap: Tap) => void) | undefined;
  let unheard: Tap | undefined;

  function fireTap(tap: Tap) {
    unheard = handler ? undefined : tap;
    handler?.(tap);
  }

  const gateway: PushGateway = {
    register: (token) => server.register(token).then(() => void registrations.push(token)),
    unregister: () => server.unregister().then(() => void registrations.push(null)),
    onTap(listener) {
      handler = listener;
      if (unheard) fireTap(unheard);
      return () => (handler = undefined);
    },
    isAllowed: async () => true,
    askPermission: async () => true,
    deviceToken: async () => null,
    show: async (push) => void shown.push(push),
    clear: async () => void shown.splice(0),
  };
  return { ...gateway, registrations, shown, fireTap };
}
