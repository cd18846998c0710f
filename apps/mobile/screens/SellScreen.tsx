import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function SellScreen() {
  return (
    <Page>
      <StackHeader title="New listing" />
    </Page>
  );
}
