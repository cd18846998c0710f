import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function HorseScreen() {
  return (
    <Page>
      <StackHeader title="Horse" />
    </Page>
  );
}
