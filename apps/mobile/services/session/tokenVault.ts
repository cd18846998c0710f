import * as SecureStore from 'expo-secure-store';
import { TOKENS_KEY, type Tokens, type TokenVault } from './tokens';

/** Readable when a notification wakes a locked phone, and never copied to another phone by a backup. */
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, ACCESS)) ?? 'null') as Tokens | null,
  write: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), ACCESS)
      : SecureStore.deleteItemAsync(TOKENS_KEY, ACCESS),
  // A phone runs one copy of the app.
  exclusively: (task) => task(),
  watch: () => () => {},
};
