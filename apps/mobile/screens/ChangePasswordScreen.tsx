import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChange } from '@horse-marketplace/domain/schemas/recovery';
import { useForm } from 'react-hook-form';
import { CURRENT_PASSWORD_FIELD } from '@/components/forms/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { NewPasswordField } from '@/components/forms/NewPasswordField';
import { ShortForm } from '@/components/forms/ShortForm';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { useGoBack } from '@/hooks/useGo';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';

const resolver = zodResolver(passwordChange);

export function ChangePasswordScreen() {
  const { api } = useServices();
  const goBack = useGoBack();
  const form = useForm({ resolver, defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useSubmit(form, async (change) => {
    await api.put('/me/password', change);
    showToast('Password changed');
    goBack();
  });

  return (
    <Page narrow>
      <StackHeader title="Change password" subtitle="Your other devices will be signed out" />
      <ShortForm label="Change password" submission={submission}>
        <FormTextField
          {...CURRENT_PASSWORD_FIELD}
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField control={form.control} name="newPassword" onSubmit={submission.submit} />
      </ShortForm>
    </Page>
  );
}
