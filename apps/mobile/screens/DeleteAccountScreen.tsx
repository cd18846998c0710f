import { DELETED_PERSON } from '@horse-marketplace/domain/chatRules';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { DownloadMyData } from '@/components/safety/DownloadMyData';
import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useOffline } from '@/hooks/useOffline';
import { messageOf } from '@/services/api/ApiError';
import { confirm } from '@/services/confirm';

const MESSAGES_STAY = `Messages you have sent stay with the people who received them, from "${DELETED_PERSON}".`;

export function DeleteAccountScreen() {
  const offline = useOffline();
  const deletion = useDeleteAccount();

  async function ask() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `This cannot be undone. ${MESSAGES_STAY}`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Page narrow>
      <StackHeader title="Delete account" />
      <FormScroll>
        <Panel title="What goes">
          <Text>
            Your listings with their photos and videos, your seller page, your Stable and notes, your saved searches,
            and your email address and password. Every device is signed out at once.
          </Text>
        </Panel>
        <Panel title="What stays">
          <Text>{MESSAGES_STAY} A report by you or about you that is still open is kept for up to 30 days.</Text>
        </Panel>
        <Panel rows>
          <DownloadMyData />
        </Panel>
        {deletion.error && <Notice tone="error" message={messageOf(deletion.error)} />}
        <Button variant="danger" label="Delete my account" busy={deletion.isPending} disabled={offline} onPress={ask} />
      </FormScroll>
    </Page>
  );
}
