import type { Message } from '@horse-marketplace/domain/schemas/chat';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ReportMessageButton } from '@/components/safety/ReportMessageButton';
import { DiscButton } from '@/components/ui/DiscButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useServices } from '@/hooks/useServices';
import { confirm } from '@/services/confirm';
import type { Intent } from '@/services/outbox/intents';
import type { Outgoing } from '@/types/chat';
import { timeOfDay } from '@/utils/chatTimes';
import { Bubble } from './Bubble';

interface SentProps {
  message: Message;
  /** Absent on the signed-in person's own. */
  author?: string;
  /** Set on the first message of each day. */
  day?: string;
}

export const SentMessage = memo(function SentMessage({ message, author, day }: SentProps) {
  const time = timeOfDay(new Date(message.sentAt));
  const footer = (
    <Text variant="micro" weight="regular" colour="muted">
      {author === undefined ? `Sent ${time}` : time}
    </Text>
  );
  return (
    <>
      {!!day && (
        <Text variant="small" weight="medium" colour="muted" centred style={styles.day}>
          {day}
        </Text>
      )}
      <Bubble body={message.body} author={author} footer={footer}>
        {author !== undefined && <ReportMessageButton messageId={message.id} />}
      </Bubble>
    </>
  );
});

export function UnsentMessage({ intent: { id, payload, failure } }: { intent: Intent<Outgoing> }) {
  const { outbox } = useServices();

  async function discard() {
    const question = { title: 'Delete this unsent message?', confirmLabel: 'Delete', destructive: true };
    if (await confirm(question)) outbox.discard(id);
  }

  const footer = failure ? (
    <>
      <Icon name="alert-circle" size="sm" colour="error" />
      <Text role="alert" variant="small" colour="error" style={styles.reason}>
        Not sent. {failure.message}
      </Text>
    </>
  ) : (
    <>
      <Icon name="time-outline" size="sm" colour="muted" />
      <Text variant="micro" weight="regular" colour="muted">
        Pending
      </Text>
    </>
  );
  return (
    <Bubble body={payload.body} footer={footer}>
      {failure && (
        <>
          <DiscButton icon="refresh" label="Retry sending" colour="error" onPress={() => outbox.retry(id)} />
          <DiscButton icon="trash-outline" label="Delete unsent message" colour="muted" onPress={discard} />
        </>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({ day: { marginVertical: space.sm }, reason: { flexShrink: 1 } });
