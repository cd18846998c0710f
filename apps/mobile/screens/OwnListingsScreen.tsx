import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function OwnListingsScreen() {
  return (
    <Page>
      <PageHeading title="My Listings" />
    </Page>
  );
}
