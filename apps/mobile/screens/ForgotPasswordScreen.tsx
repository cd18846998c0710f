import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export function ForgotPasswordScreen() {
  return (
    <Page>
      <StackHeader title="Forgotten password" />
    </Page>
  );
}
