import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function ResetPasswordScreen() {
  return (
    <Page>
      <StackHeader title="Reset password" />
    </Page>
  );
}
