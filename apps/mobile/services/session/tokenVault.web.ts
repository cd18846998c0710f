import { TOKENS_KEY, type Tokens, type TokenVault } from './tokens';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null,
  write: async (tokens) =>
    tokens ? localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)) : localStorage.removeItem(TOKENS_KEY),
  // Browsers withhold locks from plain http on a LAN. There the server's grace period covers a race.
  exclusively: async (task) => (window.isSecureContext ? await navigator.locks.request(TOKENS_KEY, task) : task()),
  watch(onChange) {
    const listener = ({ key }: StorageEvent) => {
      if (key === TOKENS_KEY || key === null) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
