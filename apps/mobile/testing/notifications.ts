const listeners = new Set();

/** The phone's side of notifications. `answer` is what its owner says when asked for permission. */
export const system = {
  granted: false,
  answer: false,
  asked: 0,
  shown: [],
  lastResponse: null,
  tap(data) {
    system.lastResponse = { notification: { request: { content: { data } } } };
    listeners.forEach((listener) => listener(system.lastResponse));
  },
};

/** Stands in for the parts of expo-notifications that the app calls. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: system.granted }),
  async requestPermissionsAsync() {
    system.asked += 1;
    system.granted = system.answer;
    return { granted: system.granted };
  },
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'this-device' }),
  scheduleNotificationAsync: async ({ content }) => void system.shown.push(content),
  dismissAllNotificationsAsync: async () => void system.shown.splice(0),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
