import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function ConversationScreen() {
  return (
    <Page>
      <StackHeader title="Conversation" />
    </Page>
  );
}
