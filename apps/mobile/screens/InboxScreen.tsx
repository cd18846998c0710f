import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function InboxScreen() {
  return (
    <Page>
      <PageHeading title="Inbox" />
    </Page>
  );
}
