import { ScrollView } from 'react-native';
import { SavedSearchList } from '@/components/browse/SavedSearchList';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';

export const SavedSearchesScreen = () => (
  <Page narrow>
    <StackHeader title="Saved searches" />
    <ScrollView>
      <SavedSearchList />
    </ScrollView>
  </Page>
);
