import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { createChat } from '@/services/chat/createChat';
import { createPush } from '@/services/push/createPush';
import { actionFor } from '@/utils/destinations';
import { useServices } from './useServices';

/** Starts chat, and opens the conversation of a notification that is tapped. */
export function useChatLifecycle(): void {
  const services = useServices();
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    services.get(createChat);
    if (!navigation) return;
    const open = (id: string) => navigation.dispatch(actionFor({ screen: 'Conversation', params: { id } }));
    let stopListening: (() => void) | undefined;
    // The gateway holds a tap until there is somewhere to go.
    const listen = () => void (stopListening ??= services.get(createPush).onTap(open));
    const stopWaiting = navigation.addListener('ready', listen);
    if (navigation.isReady()) listen();
    return () => {
      stopWaiting();
      stopListening?.();
    };
  }, [services, navigation]);
}
