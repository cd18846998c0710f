import { View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { space } from '@/constants/metrics';

export function BrowseScreen() {
  return (
    <Page>
      <View style={{ padding: space.lg }}>
        <TopBar />
      </View>
    </Page>
  );
}
