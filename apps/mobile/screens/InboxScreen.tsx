import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { INBOX_THUMB_SIZE, InboxRow } from '@/components/chat/InboxRow';
import { inboxRows, type InboxEntry } from '@/components/chat/inboxRows';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { space } from '@/constants/metrics';
import { useInbox } from '@/hooks/useInbox';
import { useIntents } from '@/hooks/useIntents';
import { useServices } from '@/hooks/useServices';
import { useWidthClass } from '@/hooks/useWidthClass';
import { MESSAGE } from '@/services/chat/topics';

export function InboxScreen() {
  const { conversations, query } = useInbox();
  const unsent = useIntents(MESSAGE, (intents) => intents);
  const rows = inboxRows(conversations ?? [], unsent, new Date(useServices().clock.now()));
  const { gutter } = useWidthClass();
  const list = useRef<FlatList<InboxEntry>>(null);
  useScrollToTop(list);

  const { hasNextPage, isFetchingNextPage, isPaused, isError, refetch, fetchNextPage } = query;
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  const more = <Button label="Older conversations" variant="text" busy={isFetchingNextPage} onPress={loadMore} />;

  return (
    <Page narrow>
      <PageHeading title="Inbox" />
      {rows.length > 0 ? (
        <FlatList
          ref={list}
          data={rows}
          renderItem={({ item: { key: _key, ...entry } }) => <InboxRow {...entry} />}
          onEndReached={loadMore}
          onEndReachedThreshold={0.5}
          ListFooterComponent={hasNextPage ? more : null}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: space.xl }}
        />
      ) : (
        <ScrollView>
          {conversations ? (
            <EmptyCard
              icon="chatbubbles-outline"
              title="No messages yet"
              message="Message the owner of any horse, and your conversation will be here."
              action={{ label: 'Browse horses', to: { screen: 'Browse' } }}
            />
          ) : (
            <NotLoaded offline={isPaused} failed={isError} retry={refetch} thumbnail={INBOX_THUMB_SIZE} />
          )}
        </ScrollView>
      )}
    </Page>
  );
}
