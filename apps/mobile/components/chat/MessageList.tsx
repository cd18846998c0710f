import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading, LoadingBlock } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { radius, size, space } from '@/constants/metrics';
import { useAccountId } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Thread } from '@/hooks/useThread';
import type { Topic } from '@/types/chat';
import { dayName, daysBetween } from '@/utils/chatTimes';
import { SentMessage, UnsentMessage } from './messageRows';
import { ThreadScroll, type ThreadHandle } from './ThreadScroll';

const ADVICE = 'See the horse and its passport before paying anything.';

function ThreadStart({ thread, isBuyer }: { thread: Thread; isBuyer: boolean }) {
  const { status, hasEarlier, earlierStatus, loadEarlier, retry } = thread;
  if (status === 'offline')
    return <Notice icon="cloud-offline-outline" message="Messages will load once you reconnect." />;
  if (status === 'failed') {
    return <Notice tone="error" message="The messages didn't load." action={{ label: 'Try again', onPress: retry }} />;
  }
  if (status === 'loading') {
    return (
      <Loading label="Loading messages" style={styles.loading}>
        <LoadingBlock width="70%" height={size.target} borderRadius={radius.row} />
        <LoadingBlock width="45%" height={size.target} borderRadius={radius.row} />
      </Loading>
    );
  }
  if (earlierStatus === 'error') {
    const action = { label: 'Try again', onPress: loadEarlier };
    return <Notice tone="error" message="Earlier messages didn't load." action={action} />;
  }
  if (hasEarlier) {
    return <Button label="Earlier messages" variant="text" busy={earlierStatus === 'pending'} onPress={loadEarlier} />;
  }
  return isBuyer ? <Notice icon="shield-checkmark-outline" message={ADVICE} /> : null;
}

export function MessageList({ topic, thread, ref }: { topic: Topic; thread: Thread; ref: Ref<ThreadHandle> }) {
  const accountId = useAccountId();
  const now = new Date(useServices().clock.now());

  const sent = thread.messages.map((message, index, messages) => {
    const sentAt = new Date(message.sentAt);
    const previous = messages[index - 1];
    const opensDay = !previous || daysBetween(new Date(previous.sentAt), sentAt) !== 0;
    const author = message.senderId === accountId ? undefined : (topic.personName ?? '');
    return <SentMessage key={message.id} {...{ message, author }} day={opensDay ? dayName(sentAt, now) : undefined} />;
  });
  const unsent = thread.unsent.map((intent) => <UnsentMessage key={intent.id} intent={intent} />);
  const top = (
    <View style={styles.top}>
      <ThreadStart thread={thread} isBuyer={topic.buyerId === accountId} />
    </View>
  );

  // After a failure, scrolling would ask again and again.
  const onNearTop = () => thread.earlierStatus !== 'error' && thread.loadEarlier();
  return <ThreadScroll ref={ref} rows={[...sent, ...unsent]} top={top} onNearTop={onNearTop} />;
}

const styles = StyleSheet.create({ top: { paddingVertical: space.sm }, loading: { gap: space.sm } });
