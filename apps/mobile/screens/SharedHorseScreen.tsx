import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function SharedHorseScreen() {
  return (
    <Page>
      <StackHeader title="Horse" />
    </Page>
  );
}
