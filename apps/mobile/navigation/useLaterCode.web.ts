import { Modal } from 'react-native';
import { create } from 'zustand';
import { keepAppOffline } from '@/services/cache/keepAppOffline';
import type { LaterCodeState } from './laterCode';

export const useLaterCode = create<LaterCodeState>((set, get) => ({
  failed: false,
  load() {
    if (get().code) return;
    set({ failed: false });
    import('./laterCode').then(
      ({ laterCode }) => {
        set({ code: laterCode });
        keepAppOffline();
        // Running its module adds keyframes, which restyles the whole page. Better now than as a sheet opens.
        void Modal;
      },
      (error: Error) => {
        console.warn(error);
        set({ failed: true });
      },
    );
  },
}));
