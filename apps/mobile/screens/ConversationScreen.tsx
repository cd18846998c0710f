import { ConversationPage } from '@/components/chat/ConversationPage';
import { useConversation } from '@/hooks/useConversation';
import type { RouteProps } from '@/types/navigation';

export function ConversationScreen({ route }: RouteProps<'Conversation'>) {
  return <ConversationPage {...useConversation(route.params.id)} />;
}
