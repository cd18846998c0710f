/** Inlined when the app is bundled. The default suits a simulator beside `npm start`. */
export const serverAddress = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000').replace(/\/+$/, '');
