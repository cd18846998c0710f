import { zodResolver } from '@hookform/resolvers/zod';
import { RESET_LINK_MINUTES, resetRequest } from '@horse-marketplace/domain/schemas/recovery';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_FIELD } from '@/components/forms/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { ShortForm } from '@/components/forms/ShortForm';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';

const resolver = zodResolver(resetRequest);

export function AskForLinkForm() {
  const { api } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ resolver, defaultValues: { email: '' } });
  const submission = useSubmit(form, async ({ email }) => {
    setSentTo(undefined);
    await api.post('/auth/forgot-password', { email });
    setSentTo(email);
  });

  return (
    <ShortForm label={sentTo ? 'Send again' : 'Send link'} submission={submission}>
      <Text colour="muted">We will email you a link to choose a new password.</Text>
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        label="Email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      {!!sentTo && (
        <Notice
          tone="good"
          message={`If ${sentTo} has an account, a link is on its way. It works once, for ${RESET_LINK_MINUTES} minutes.`}
        />
      )}
    </ShortForm>
  );
}
