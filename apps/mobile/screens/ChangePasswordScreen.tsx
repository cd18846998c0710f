import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function ChangePasswordScreen() {
  return (
    <Page>
      <StackHeader title="Change password" />
    </Page>
  );
}
