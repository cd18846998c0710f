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
      },
      (error: Error) => {
        console.warn(error);
        set({ failed: true });
      },
    );
  },
}));
