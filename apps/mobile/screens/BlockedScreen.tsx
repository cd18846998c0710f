import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function BlockedScreen() {
  return (
    <Page>
      <StackHeader title="Blocked people" />
    </Page>
  );
}
