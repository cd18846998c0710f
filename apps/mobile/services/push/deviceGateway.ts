import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import type { Api } from '../api/createApi';
import { serverRegistration, type PushGateway, type Tap } from './pushGateway';

const CHANNEL = 'messages';

function tapIn(notification: Notifications.Notification): Tap | undefined {
  const { conversationId, messageId } = notification.request.content.data ?? {};
  return typeof conversationId === 'string' && typeof messageId === 'string'
    ? { conversationId, messageId }
    : undefined;
}

/** Android shows no question about permission until the app has a channel. Elsewhere this does nothing. */
const makeChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Messages',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** `isOnScreen` keeps a relayed push quiet when its conversation is being read. */
export function createDeviceGateway(api: Api, isOnScreen: (conversationId: string) => boolean): PushGateway {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const wanted = !isOnScreen(tapIn(notification)?.conversationId ?? '');
      return { shouldShowBanner: wanted, shouldShowList: wanted, shouldPlaySound: wanted, shouldSetBadge: false };
    },
  });

  return {
    ...serverRegistration(api),
    onTap(handler) {
      function take(response: Notifications.NotificationResponse | null) {
        const tap = response && tapIn(response.notification);
        if (!tap) return;
        Notifications.clearLastNotificationResponse();
        handler(tap);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(take);
      take(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
    async askPermission() {
      await makeChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async deviceToken() {
      await makeChannel();
      // On an iPhone, Expo Go would give its own token, which no gateway of ours can push to.
      if (isRunningInExpoGo()) return null;
      // This throws in a build with no push credentials.
      return Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      );
    },
    async show({ title, body, ...data }) {
      await Notifications.scheduleNotificationAsync({
        identifier: data.messageId,
        content: { title, body, data },
        trigger: { channelId: CHANNEL },
      });
    },
    clear: () => Notifications.dismissAllNotificationsAsync(),
  };
}
