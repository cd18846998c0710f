import { useStore } from 'zustand';
import { createUnreadBadge } from '@/services/chat/unreadBadge';
import { useService } from './useServices';

/** How many conversations have unread messages. */
export const useUnreadCount = () => useStore(useService(createUnreadBadge), ({ count }) => count);
