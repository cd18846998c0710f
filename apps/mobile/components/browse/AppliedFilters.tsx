import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/metrics';
import { useGo } from '@/hooks/useGo';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useSaveSearch } from '@/hooks/useSaveSearch';
import { useWidthClass } from '@/hooks/useWidthClass';
import { isSaved } from '@/services/search/savedSearches';
import { activeFilters, withoutFilter } from '@/utils/searchEdits';
import type { SearchProps } from './searchProps';

/** A chip for each filter, which takes it away, and one that saves the search. */
export function AppliedFilters({ search, edit }: SearchProps) {
  const { compact } = useWidthClass();
  const go = useGo();
  const { save, saving } = useSaveSearch();
  const saved = isSaved(useSavedSearches().data ?? [], search);

  const chips = (
    <>
      {activeFilters(search).map(({ group, label }) => (
        <Chip key={group} removable label={label} onPress={() => edit((now) => withoutFilter(now, group))} />
      ))}
      <Chip
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        label={saved ? 'Search saved' : 'Save search'}
        aria-busy={saving}
        onPress={() => (saved ? go({ screen: 'SavedSearches' }) : save(search))}
      />
    </>
  );

  if (!compact) return <View style={[styles.row, styles.wrapping]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  wrapping: { flexWrap: 'wrap' },
});
