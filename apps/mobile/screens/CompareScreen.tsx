import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function CompareScreen() {
  return (
    <Page>
      <StackHeader title="Compare" />
    </Page>
  );
}
