import { CLOSED_REASONS, type ClosedReason } from '@horse-marketplace/domain/chatRules';
import type { Person } from '@horse-marketplace/domain/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { KeyboardSpace } from '@/components/ui/keyboard';
import { Notice } from '@/components/ui/Notice';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { space } from '@/constants/metrics';
import { useBlocking } from '@/hooks/useBlocking';
import type { ConversationState } from '@/hooks/useConversation';
import { useReading } from '@/hooks/useReading';
import { useThread } from '@/hooks/useThread';
import type { Topic } from '@/types/chat';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import type { ThreadHandle } from './ThreadScroll';

function ClosedNotice({ reason, person }: { reason: ClosedReason; person: Person }) {
  const { unblock } = useBlocking(person);
  const action = reason === 'blockedByYou' ? { label: 'Unblock', onPress: unblock } : undefined;
  return <Notice icon="lock-closed-outline" message={CLOSED_REASONS[reason]} action={action} />;
}

function OpenConversation({ topic, conversation, refusal }: ConversationState & { topic: Topic }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<ThreadHandle>(null);
  const thread = useThread(topic);
  useReading(conversation, thread.seenSeq);
  const title = `Messages about ${topic.horse.name}`;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    // The home bar's room is outside the keyboard's, so an open keyboard leaves no gap under the input.
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <ConversationHeader topic={topic} conversation={conversation} />
      <KeyboardSpace>
        <MessageList ref={list} topic={topic} thread={thread} />
        <View style={styles.foot}>
          {conversation?.closed ? (
            <ClosedNotice reason={conversation.closed} person={conversation.person} />
          ) : refusal ? (
            <Notice icon="lock-closed-outline" message={refusal} />
          ) : (
            <Composer topic={topic} onSent={() => list.current?.showLatest()} />
          )}
        </View>
      </KeyboardSpace>
    </View>
  );
}

export function ConversationPage(state: ConversationState) {
  const { topic, refusal } = state;
  const toInbox = { label: 'Go to Inbox', to: { screen: 'Inbox' } } as const;
  return (
    <Page narrow>
      {topic ? (
        <OpenConversation {...state} topic={topic} />
      ) : (
        <>
          <StackHeader title="Conversation" />
          <ScrollView>
            {refusal ? (
              <EmptyCard icon="chatbubble-outline" title={refusal} action={toInbox} />
            ) : (
              <NotLoaded {...state} />
            )}
          </ScrollView>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
