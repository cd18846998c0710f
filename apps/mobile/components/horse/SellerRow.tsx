import type { SellerSummary } from '@horse-marketplace/domain/schemas/accounts';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Link } from '@/components/ui/Link';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';

export const SellerRow = ({ seller: { id, displayName, avatarUrl, county } }: { seller: SellerSummary }) => (
  <Panel>
    <Link to={{ screen: 'Seller', params: { id } }} style={styles.row}>
      <Avatar name={displayName} uri={avatarUrl} />
      <View style={styles.words}>
        <Text weight="medium">{displayName}</Text>
        <Text variant="small" colour="muted">
          {county ? `Seller · ${county}` : 'Seller'}
        </Text>
      </View>
      <Icon name="chevron-forward" size="sm" colour="muted" />
    </Link>
  </Panel>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
