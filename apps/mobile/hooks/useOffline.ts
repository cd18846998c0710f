import { useStore } from 'zustand';
import { useServices } from './useServices';

/** True while our server does not answer. */
export const useOffline = () => useStore(useServices().network.store, (state) => state.offline);
