import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function StableScreen() {
  return (
    <Page>
      <PageHeading title="Stable" />
    </Page>
  );
}
