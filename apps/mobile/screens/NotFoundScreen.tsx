import { ScrollView } from 'react-native';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';

export function NotFoundScreen() {
  return (
    <Page narrow>
      <StackHeader title="Page not found" />
      <ScrollView>
        <EmptyCard
          icon="compass-outline"
          title="There is nothing here"
          message="The link may be mistyped or out of date."
          action={{ label: 'Browse horses', to: { screen: 'Browse' } }}
        />
      </ScrollView>
    </Page>
  );
}
