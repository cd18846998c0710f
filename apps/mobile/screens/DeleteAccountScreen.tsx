import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function DeleteAccountScreen() {
  return (
    <Page>
      <StackHeader title="Delete account" />
    </Page>
  );
}
