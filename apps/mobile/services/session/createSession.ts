import type { Account, Credentials, Registration, SignedIn } from '@horse-marketplace/domain/schemas/accounts';
import { createStore } from 'zustand/vanilla';
import { ApiError, hasStatus } from '../api/ApiError';
import type { Network } from '../network/createNetwork';
import {
  accountPrefix,
  keysUnder,
  readJson,
  removeKeys,
  warnOfStorage,
  writeJson,
  type KeyValueStorage,
} from '../storage/storage';
import type { Tokens, TokenVault } from './tokens';

export interface SessionState {
  status: 'restoring' | 'guest' | 'signedIn';
  account: Account | null;
  /** The address of the account whose sign-in the server has just ended. */
  expiredEmail: string | null;
}

export type Session = ReturnType<typeof createSession>;

const profileKey = (accountId: string) => `${accountPrefix(accountId)}profile`;
const tokensOf = ({ user, accessToken, refreshToken }: SignedIn) => ({ accountId: user.id, accessToken, refreshToken });

export function createSession(network: Network, storage: KeyValueStorage, vault: TokenVault) {
  const { transport } = network;
  const store = createStore<SessionState>(() => ({ status: 'restoring', account: null, expiredEmail: null }));
  const signOutTasks = new Set<(accountId: string) => unknown>();
  let tokens: Tokens | null = null;
  let renewal: { of: Tokens; accessToken: Promise<string> } | undefined;

  const accountId = () => store.getState().account?.id ?? null;
  const keep = (next: Tokens | null) => vault.write(next).catch(warnOfStorage);

  function become(next: Tokens | null, account: Account | null, expiredEmail: string | null = null) {
    tokens = next;
    store.setState({ status: account ? 'signedIn' : 'guest', account, expiredEmail });
  }

  async function restore() {
    const kept = await vault.read().catch(() => null);
    const account = kept && (await readJson<Account>(storage, profileKey(kept.accountId)));
    // iOS keeps the keychain when an app is deleted, so tokens without a profile are a past install's.
    if (kept && !account) await keep(null);
    become(account && kept, account);
  }

  async function enter(path: string, body: Credentials | Registration) {
    const reply = await transport<SignedIn>('POST', path, { body });
    // The profile goes first, since another tab looks for it as soon as the tokens appear.
    await writeJson(storage, profileKey(reply.user.id), reply.user);
    await keep(tokensOf(reply));
    become(tokensOf(reply), reply.user);
  }

  async function exchange(stale: Tokens): Promise<string> {
    const kept = await vault.read().catch(() => null);
    if (tokens === stale && kept?.accountId === stale.accountId && kept.refreshToken !== stale.refreshToken) {
      // Another tab got there first.
      tokens = kept;
    }
    if (tokens === stale) {
      try {
        const reply = await transport<SignedIn>('POST', '/auth/refresh', {
          body: { refreshToken: stale.refreshToken },
        });
        if (tokens === stale) await keep((tokens = tokensOf(reply)));
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        if (tokens === stale) {
          become(null, null, store.getState().account?.email);
          await keep(null);
        }
      }
    }
    if (tokens?.accountId !== stale.accountId) throw ApiError.unanswered('dropped');
    return tokens.accessToken;
  }

  /**
   * Gives an access token newer than the one that the server rejected. Callers share one refresh.
   * Only a refusal of that refresh ends the sign-in; any other failure is thrown, and the tokens stay.
   */
  async function renew(rejected: string): Promise<string> {
    const stale = tokens;
    if (!stale) throw ApiError.unanswered('dropped');
    if (stale.accessToken !== rejected) return stale.accessToken;
    if (renewal?.of !== stale) {
      const accessToken = vault
        .exclusively(() => exchange(stale))
        .finally(() => {
          if (renewal?.of === stale) renewal = undefined;
        });
      renewal = { of: stale, accessToken };
    }
    return renewal.accessToken;
  }

  /** Until the server hears of a sign-out it keeps pushing to this phone, so one made offline is told later. */
  function revoke(refreshToken: string) {
    transport('POST', '/auth/logout', { body: { refreshToken } }).catch(() => {
      const stopWaiting = network.store.subscribe(({ offline }) => {
        if (offline) return;
        stopWaiting();
        revoke(refreshToken);
      });
    });
  }

  async function erase(id: string) {
    await Promise.allSettled([...signOutTasks].map(async (task) => task(id)));
    await keysUnder(storage, accountPrefix(id))
      .then((keys) => removeKeys(storage, keys))
      .catch(warnOfStorage);
  }

  /** Takes effect at once, online or not, and erases all that this device holds for the account. */
  async function signOut() {
    const leaving = tokens;
    if (!leaving) return;
    become(null, null);
    revoke(leaving.refreshToken);
    await keep(null);
    await erase(leaving.accountId);
  }

  return {
    store,
    restored: restore(),
    /** Reads the device again, after another tab has signed in or out. */
    restore,
    accountId,
    accessToken: () => tokens?.accessToken,
    renew,
    register: (details: Registration) => enter('/auth/register', details),
    signIn: (details: Credentials) => enter('/auth/login', details),
    signOut,

    /** Erases a deleted account from this device, even if its sign-in has already been seen to end. */
    async forgetDeleted(id: string) {
      if (accountId() === id) return signOut();
      store.setState({ expiredEmail: null });
      await erase(id);
    },

    /** Takes a newer copy of the signed-in person's record, such as the reply to `PATCH /me`. */
    setAccount(account: Account) {
      if (account.id !== accountId()) return;
      store.setState({ account });
      void writeJson(storage, profileKey(account.id), account);
    },

    /** Calls back with who is signed in (null for a guest), as soon as that is known and at each change. */
    watchAccount(listener: (accountId: string | null, previousId: string | null) => void) {
      if (store.getState().status !== 'restoring') listener(accountId(), null);
      return store.subscribe(({ account }, before) => {
        if (before.status === 'restoring' || account?.id !== before.account?.id) {
          listener(account?.id ?? null, before.account?.id ?? null);
        }
      });
    },

    /** Adds a task to a deliberate sign-out. Stored keys under the account's prefix are erased after it. */
    onSignOut(task: (accountId: string) => unknown) {
      signOutTasks.add(task);
      return () => void signOutTasks.delete(task);
    },
  };
}
