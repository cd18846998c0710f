import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { inboxQuery } from '@/services/chat/chatQueries';
import { useAccountId } from './useAccount';
import { useServices } from './useServices';

export function useInbox() {
  const query = useInfiniteQuery(inboxQuery(useServices(), useAccountId()));
  const { data } = query;
  const conversations = useMemo(() => data?.pages.flatMap(({ items }) => items), [data]);
  return { conversations, query };
}
