import { RESET_LINK_MINUTES, type RecoveryMethod } from '@horse-marketplace/domain/schemas/recovery';
import { useQuery } from '@tanstack/react-query';
import { Linking, ScrollView } from 'react-native';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { AskForLinkForm } from '@/components/safety/AskForLinkForm';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { useServices } from '@/hooks/useServices';

/** A phone with no mail app refuses, and the address is on the screen for that case. */
const askByEmail = (address: string) =>
  void Linking.openURL(`mailto:${address}?subject=Password%20reset`).catch(() => {});

export function ForgotPasswordScreen() {
  const { api } = useServices();
  const { data, isPaused, isError, refetch } = useQuery({
    queryKey: ['recovery'],
    queryFn: ({ signal }) => api.get<RecoveryMethod>('/auth/recovery', { signal }),
  });
  const contact = data?.contactEmail;

  return (
    <Page narrow>
      <StackHeader title="Forgotten password" />
      {data?.byEmail ? (
        <AskForLinkForm />
      ) : (
        <ScrollView>
          {data ? (
            <EmptyCard
              icon="key-outline"
              title="Ask for a reset link"
              message={`This marketplace does not send email. Write to ${contact ?? 'the people who run it'} from your account's email address, and they will send you a link. It works once, for ${RESET_LINK_MINUTES} minutes.`}
              action={contact ? { label: 'Write an email', onPress: () => askByEmail(contact) } : undefined}
            />
          ) : (
            <NotLoaded offline={isPaused} failed={isError} retry={refetch} />
          )}
        </ScrollView>
      )}
    </Page>
  );
}
