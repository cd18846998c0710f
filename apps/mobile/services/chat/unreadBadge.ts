import { createStore } from 'zustand/vanilla';

/** Apart from the chat service, which fills it, so that the dock can show it without loading chat. */
export const createUnreadBadge = () => createStore(() => ({ count: 0 }));
