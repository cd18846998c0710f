import { zodResolver } from '@hookform/resolvers/zod';
import { passwordReset, RESET_LINK_MINUTES } from '@horse-marketplace/domain/schemas/recovery';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { NewPasswordField } from '@/components/forms/NewPasswordField';
import { ShortForm } from '@/components/forms/ShortForm';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useGo } from '@/hooks/useGo';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import type { RouteProps } from '@/types/navigation';

const resolver = zodResolver(passwordReset);

function SpentLink() {
  return (
    <ScrollView>
      <EmptyCard
        icon="time-outline"
        title="This link no longer works"
        message={`A reset link works once, for ${RESET_LINK_MINUTES} minutes.`}
        action={{ label: 'Get a new link', to: { screen: 'ForgotPassword' } }}
      />
    </ScrollView>
  );
}

function NewPasswordForm({ token }: { token: string }) {
  const { api } = useServices();
  const go = useGo();
  const form = useForm({ resolver, defaultValues: { token, newPassword: '' } });
  const submission = useSubmit(form, async (reset) => {
    await api.post('/auth/reset-password', reset);
    showToast('Password changed');
    // The first step closes this screen, so that signing in does not come back to it.
    go({ screen: 'Browse' });
    go({ screen: 'Welcome' });
  });
  if (form.formState.errors.token) return <SpentLink />;

  return (
    <ShortForm label="Set new password" submission={submission}>
      <NewPasswordField control={form.control} name="newPassword" onSubmit={submission.submit} />
    </ShortForm>
  );
}

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const token = route.params?.token;
  return (
    <Page narrow>
      <StackHeader title="Reset password" subtitle="Every device will be signed out" />
      {token ? <NewPasswordForm key={token} token={token} /> : <SpentLink />}
    </Page>
  );
}
