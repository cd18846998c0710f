import { ScrollView } from 'react-native';
import { BlockedPerson } from '@/components/chat/BlockedPerson';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Panel } from '@/components/ui/Panel';
import { size } from '@/constants/metrics';
import { useBlockedPeople } from '@/hooks/useBlocking';
import { useWidthClass } from '@/hooks/useWidthClass';

export function BlockedScreen() {
  const { data: people, isPaused, isError, refetch } = useBlockedPeople();
  const { gutter } = useWidthClass();
  return (
    <Page narrow>
      <StackHeader title="Blocked people" />
      <ScrollView>
        {!people ? (
          <NotLoaded offline={isPaused} failed={isError} retry={refetch} thumbnail={size.target} />
        ) : people.length === 0 ? (
          <EmptyCard
            icon="ban-outline"
            title="No one is blocked"
            message="To stop someone's messages, block them from the top of your conversation."
          />
        ) : (
          <Panel rows style={{ marginHorizontal: gutter, marginBottom: gutter }}>
            {people.map((person) => (
              <BlockedPerson key={person.id} person={person} />
            ))}
          </Panel>
        )}
      </ScrollView>
    </Page>
  );
}
