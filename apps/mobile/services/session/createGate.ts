import { createStore } from 'zustand/vanilla';

interface Waiting {
  action: (() => void) | null;
  /** Why Welcome opened, such as "Sign in to save this horse". */
  reason: string | null;
}

const NOTHING: Waiting = { action: null, reason: null };

/** Holds what a guest was doing while they sign in. */
export function createGate() {
  const store = createStore(() => NOTHING);
  return {
    store,
    hold: (action: () => void, reason?: string) => store.setState({ action, reason: reason ?? null }),
    /** Hands the action over, once. */
    release() {
      const { action } = store.getState();
      store.setState(NOTHING);
      return action;
    },
  };
}
