import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function EnquireScreen() {
  return (
    <Page>
      <StackHeader title="Conversation" />
    </Page>
  );
}
