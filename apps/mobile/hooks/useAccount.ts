import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Null for a guest, and for the moment that it takes to restore a sign-in. */
export const useAccount = () => useStore(useServices().session.store, (state) => state.account);

export const useAccountId = () => useStore(useServices().session.store, (state) => state.account?.id ?? null);

export const useSessionStatus = () => useStore(useServices().session.store, (state) => state.status);
