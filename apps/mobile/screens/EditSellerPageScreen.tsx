import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function EditSellerPageScreen() {
  return (
    <Page>
      <StackHeader title="Seller page" />
    </Page>
  );
}
