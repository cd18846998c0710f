import type { Api } from '../api/createApi';
import { createLocalGateway } from './localGateway';
import type { PushGateway } from './pushGateway';

/** The local gateway, with the browser's notifications. Safari on a phone has none. */
export function createDeviceGateway(api: Api): PushGateway {
  const local = createLocalGateway(api);
  const supported = 'Notification' in window;
  const showing = new Map<string, Notification>();

  return {
    ...local,
    isAllowed: async () => supported && Notification.permission === 'granted',
    askPermission: async () => supported && (await Notification.requestPermission()) === 'granted',
    async show(push) {
      // With the tag, two tabs raise one notification between them.
      const notification = new Notification(push.title, { body: push.body, tag: push.messageId });
      notification.onclick = () => {
        window.focus();
        notification.close();
        local.fireTap(push);
      };
      showing.get(push.conversationId)?.close();
      showing.set(push.conversationId, notification);
    },
    clear: async () => showing.forEach((notification) => notification.close()),
  };
}
