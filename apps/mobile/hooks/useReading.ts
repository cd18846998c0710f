import type { Conversation } from '@horse-marketplace/domain/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { createChat } from '@/services/chat/createChat';
import { createPush } from '@/services/push/createPush';
import { useOffline } from './useOffline';
import { useService } from './useServices';

const isInForeground = () => focusManager.isFocused();

/** While a conversation is in front of the person, marks it read up to `seenSeq` and keeps its pushes quiet. */
export function useReading(conversation: Conversation | undefined, seenSeq: number) {
  const { markRead } = useService(createChat);
  const { onScreen } = useService(createPush);
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground);
  const focused = useIsFocused();
  const offline = useOffline();
  const id = focused && inForeground ? conversation?.id : undefined;
  const behind = !offline && seenSeq > (conversation?.readSeq ?? 0);
  const { mutate } = useMutation({ mutationFn: (read: [string, number]) => markRead(...read), retry: 2 });

  useEffect(() => {
    if (id && behind) mutate([id, seenSeq]);
  }, [id, behind, seenSeq, mutate]);

  useEffect(() => {
    if (!id) return;
    onScreen.add(id);
    return () => void onScreen.delete(id);
  }, [id, onScreen]);
}
