import { SellerPageForm } from '@/components/account/SellerPageForm';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { useAccount } from '@/hooks/useAccount';

export function EditSellerPageScreen() {
  const account = useAccount();
  return (
    <Page narrow>
      <StackHeader title="Edit seller page" subtitle="Buyers see it once you have published a horse" />
      {account && <SellerPageForm account={account} />}
    </Page>
  );
}
