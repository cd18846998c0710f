import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function SellerScreen() {
  return (
    <Page>
      <StackHeader title="Seller" />
    </Page>
  );
}
