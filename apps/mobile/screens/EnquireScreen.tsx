import { ConversationPage } from '@/components/chat/ConversationPage';
import { useEnquiry } from '@/hooks/useConversation';
import type { RouteProps } from '@/types/navigation';

export function EnquireScreen({ route }: RouteProps<'Enquire'>) {
  return <ConversationPage {...useEnquiry(route.params.listingId)} />;
}
