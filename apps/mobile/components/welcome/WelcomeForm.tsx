import { zodResolver } from '@hookform/resolvers/zod';
import { credentials, registration } from '@horse-marketplace/domain/schemas/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD } from '@/components/forms/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { showServerError } from '@/services/api/showServerError';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/services/api/ApiError';

/** One form serves both, so that what was typed survives a change of mind. */
const MODES = {
  signIn: { title: 'Sign in', resolver: zodResolver(credentials.extend({ displayName: z.string() })) },
  register: { title: 'Create account', resolver: zodResolver(registration) },
};

interface Props {
  reason: string;
  email: string;
  onGuest: () => void;
}

export function WelcomeForm({ reason, email, onGuest }: Props) {
  const { session } = useServices();
  const [joining, setJoining] = useState(false);
  const [unanswered, setUnanswered] = useState(false);
  const { title, resolver } = MODES[joining ? 'register' : 'signIn'];
  const form = useForm({ resolver, defaultValues: { displayName: '', email, password: '' } });
  const { control, formState } = form;
  const problem = formState.errors.root?.message;

  const send = form.handleSubmit(async ({ displayName, ...details }) => {
    try {
      await (joining ? session.register({ ...details, displayName }) : session.signIn(details));
    } catch (error) {
      setUnanswered(error instanceof ApiError && error.kind !== 'refused');
      showServerError(form, error);
    }
  });

  function submit() {
    if (!formState.isSubmitting) void send();
  }

  function switchMode() {
    form.reset(form.getValues());
    setJoining(!joining);
  }

  return (
    <View style={styles.form}>
      <View style={styles.words}>
        <Text variant="title" heading={1}>
          {title}
        </Text>
        <Text colour="muted">{joining ? reason.replace(/^Sign in to/, 'Join to') : reason}</Text>
      </View>
      {joining && (
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="Yours or your yard's, as others will see it"
          icon="person-outline"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormTextField
          control={control}
          name="password"
          label="Password"
          {...(joining ? NEW_PASSWORD_FIELD : CURRENT_PASSWORD_FIELD)}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {!joining && (
          <Button variant="text" label="Forgot password?" to={{ screen: 'ForgotPassword' }} style={styles.forgot} />
        )}
      </View>
      {!!problem && <Notice tone="error" message={problem} />}
      <View style={styles.actions}>
        <Button label={problem && unanswered ? 'Try again' : title} busy={formState.isSubmitting} onPress={submit} />
        <Button
          variant="outline"
          label={joining ? 'I already have an account' : 'Create an account'}
          disabled={formState.isSubmitting}
          onPress={switchMode}
        />
        <Button variant="text" label="Continue as guest" onPress={onGuest} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  words: { gap: space.xs },
  forgot: { alignSelf: 'flex-end', marginBottom: -space.sm },
  actions: { gap: space.sm, marginTop: space.xs },
});
