import { LOCAL_TOKEN_PREFIX } from '@horse-marketplace/domain/chatRules';
import type { Push } from '@horse-marketplace/domain/schemas/chat';
import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../createServices';
import { readJson, writeJson } from '../storage/storage';
import { createDeviceGateway } from './deviceGateway';

const OFFERED_KEY = 'device:pushOffered';
const LAST_TAP_KEY = 'device:lastPushTap';

/** Notifications are an extra: whatever goes wrong with them, messages and the badge carry on. */
const carryOn = () => false;

export function createPush({ api, session, storage, onStop }: Services) {
  const onScreen = new Set<string>();
  const gateway = createDeviceGateway(api, (conversationId) => onScreen.has(conversationId));
  const localToken = LOCAL_TOKEN_PREFIX + randomUUID();
  /** What the server was last told for this sign-in. */
  let registered: string | null | undefined;
  let registering: Promise<unknown> = Promise.resolve();
  let offered = false;

  async function tellServer() {
    const token = (await gateway.isAllowed()) ? ((await gateway.deviceToken()) ?? localToken) : null;
    const { account } = session.store.getState();
    if (!account || token === registered) return;
    if (token) await gateway.register(token);
    else if (registered ?? account.pushToken) await gateway.unregister();
    registered = token;
  }

  /** Brings the server into line with the permission, which may have been changed in Settings. */
  const register = () => (registering = registering.then(tellServer).catch(carryOn));

  /** Asks for permission, and resolves to whether notifications are allowed. */
  async function ask(): Promise<boolean> {
    const allowed = await gateway.askPermission().catch(carryOn);
    void register();
    return allowed;
  }

  onStop(focusManager.subscribe((focused) => focused && register()));
  onStop(
    session.watchAccount((_accountId, previousId) => {
      registered = undefined;
      // They quote messages, which the next person to hold this phone should not read.
      if (previousId) gateway.clear().catch(carryOn);
    }),
  );

  return {
    /** The conversations that are being read, for which nothing is raised. */
    onScreen,
    register,
    ask,

    /** Asks once on this device, for a moment when the reason is plain, such as a first message. */
    async offer(): Promise<void> {
      if (offered || !session.store.getState().account?.notificationsOn) return;
      offered = true;
      if (await readJson(storage, OFFERED_KEY)) return;
      await writeJson(storage, OFFERED_KEY, true);
      await ask();
    },

    raise(push: Push) {
      if (!onScreen.has(push.conversationId)) gateway.show(push).catch(carryOn);
    },

    /** Android hands an app the tap that started it again when it is reopened from the recent apps. */
    onTap(open: (conversationId: string) => void) {
      let lastTap = readJson<string>(storage, LAST_TAP_KEY);
      return gateway.onTap(async ({ conversationId, messageId }) => {
        const previous = lastTap;
        lastTap = Promise.resolve(messageId);
        if ((await previous) === messageId) return;
        void writeJson(storage, LAST_TAP_KEY, messageId);
        open(conversationId);
      });
    },
  };
}
