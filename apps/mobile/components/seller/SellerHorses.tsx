import type { Seller } from '@horse-marketplace/domain/schemas/accounts';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HorseTile } from '@/components/horse-card/HorseTile';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { RowList } from '@/components/ui/RowList';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useLargeText } from '@/hooks/useLargeText';
import type { Results } from '@/hooks/useSearchResults';
import { useWidthClass } from '@/hooks/useWidthClass';
import { countHorses } from '@/utils/searchWording';
import { SellerIntro } from './SellerIntro';

const HALF_GAP = space.md / 2;

export function SellerHorses({ seller, results }: { seller: Seller; results: Results }) {
  const { columns, compact, gutter } = useWidthClass();
  const largeText = useLargeText();
  const across = largeText ? columns : columns + 1;
  const { bottom } = useSafeAreaInsets();
  const { horses, summary, status, more, loadMore, retryMore, refresh } = results;
  // A phone's list sizes its own cells.
  const cellWidth = Platform.OS === 'web' && { width: `${100 / across}%` as const };
  const waiting = status === 'ready' ? more : status;
  return (
    <RowList
      data={horses}
      key={across}
      numColumns={across}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.cell, cellWidth]}>
          <HorseTile horse={item} compact={compact && !largeText} />
        </View>
      )}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: gutter - HALF_GAP, paddingBottom: bottom }}
      ListHeaderComponent={
        <View style={[styles.cell, styles.header]}>
          <SellerIntro seller={seller} />
          {summary && (
            <Text variant="subheading" heading={2}>
              {summary.total ? `${countHorses(summary.total, {})} available` : 'No horses available at the moment'}
            </Text>
          )}
        </View>
      }
      ListFooterComponent={
        waiting ? (
          <NotLoaded offline={waiting === 'offline'} failed={waiting === 'failed'} retry={more ? retryMore : refresh} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: HALF_GAP, paddingBottom: space.lg },
  header: { gap: space.lg },
});
