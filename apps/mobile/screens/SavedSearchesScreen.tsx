import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function SavedSearchesScreen() {
  return (
    <Page>
      <StackHeader title="Saved searches" />
    </Page>
  );
}
