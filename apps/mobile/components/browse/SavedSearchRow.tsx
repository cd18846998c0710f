import type { SavedSearch } from '@horse-marketplace/domain/schemas/savedSearches';
import { searchToParams } from '@horse-marketplace/domain/search/params';
import { groupDigits } from '@horse-marketplace/domain/text';
import { View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Link } from '@/components/ui/Link';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { useSaveSearch } from '@/hooks/useSaveSearch';
import { useServices } from '@/hooks/useServices';
import { themedStyles } from '@/hooks/useTheme';
import { messageOf } from '@/services/api/ApiError';
import { createSavedSearches } from '@/services/search/savedSearches';
import { refreshSearches } from '@/services/search/searchQueries';
import { showToast } from '@/services/toasts';
import { marketOf, summarise } from '@/utils/searchEdits';
import { countHorses, MARKET_NAMES } from '@/utils/searchWording';

export function SavedSearchRow({ saved: { id, search, newCount, total } }: { saved: SavedSearch }) {
  const styles = useStyles();
  const services = useServices();
  const searches = services.get(createSavedSearches);
  const { save } = useSaveSearch();
  const title = summarise(search);

  function open() {
    if (newCount > 0) void refreshSearches(services.queryClient);
    // If this fails, the same horses are counted as new next time, which needs no message.
    searches.markOpened(id).catch(() => {});
  }

  const remove = () =>
    searches.remove(id).then(
      () => showToast('Search removed', { action: { label: 'Undo', onPress: () => save(search) } }),
      (error) => showToast(messageOf(error), { tone: 'error' }),
    );

  return (
    <View style={styles.row}>
      <Link to={{ screen: 'Browse', params: searchToParams(search) }} style={styles.link} onPress={open}>
        <Text variant="subheading">{title}</Text>
        <View style={styles.counts}>
          {newCount > 0 && <Tag small tone="accent" label={`${groupDigits(newCount)} new`} />}
          <Text variant="small" colour="muted" style={styles.total}>
            {MARKET_NAMES[marketOf(search)]} · {countHorses(total, search)}
          </Text>
        </View>
      </Link>
      <DiscButton icon="trash-outline" colour="muted" label={`Remove ${title}`} onPress={() => void remove()} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  link: { flex: 1, gap: space.sm, padding: space.lg, borderRadius: radius.row },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  total: { flexShrink: 1 },
}));
