import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function AccountScreen() {
  return (
    <Page>
      <StackHeader title="Account" />
    </Page>
  );
}
