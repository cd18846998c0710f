import { MAX_SAVED_SEARCHES } from '@horse-marketplace/domain/limits';
import { searchFromQuery } from '@horse-marketplace/domain/search/params';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { LoadingRows } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useSaveSearch } from '@/hooks/useSaveSearch';
import { useService } from '@/hooks/useServices';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';
import { createLastSearch } from '@/services/search/browsingMemory';
import { isSaved } from '@/services/search/savedSearches';
import { isNarrowed, summarise } from '@/utils/searchEdits';
import { SavedSearchRow } from './SavedSearchRow';

export function SavedSearchList() {
  const styles = useStyles();
  const { gutter } = useWidthClass();
  const { data: searches, fetchStatus, isError, isFetching, refetch } = useSavedSearches();
  const { save, saving } = useSaveSearch();
  const current = searchFromQuery(useStore(useService(createLastSearch), ({ query }) => query));

  if (!searches) {
    if (fetchStatus === 'paused') {
      return (
        <EmptyCard
          icon="cloud-offline-outline"
          title="Saved searches need a connection"
          message="They will appear when you are back online."
        />
      );
    }
    return isError ? <ErrorCard onRetry={refetch} retrying={isFetching} /> : <LoadingRows />;
  }

  const offered = isNarrowed(current) && !isSaved(searches, current);
  if (searches.length === 0 && !offered) {
    return (
      <EmptyCard
        icon="bookmark-outline"
        title="No saved searches yet"
        message="Narrow your search, then tap Save search. You will see here how many horses are new."
        action={{ label: 'Browse horses', to: { screen: 'Browse' } }}
      />
    );
  }

  return (
    <View style={[styles.list, { paddingHorizontal: gutter }]}>
      {offered && (
        <View style={styles.offer}>
          <View style={styles.words}>
            <Text variant="small" colour="muted">
              Your current search
            </Text>
            <Text variant="subheading">{summarise(current)}</Text>
          </View>
          <Button small label="Save" icon="bookmark-outline" busy={saving} onPress={() => save(current)} />
        </View>
      )}
      {searches.map((saved) => (
        <SavedSearchRow key={saved.id} saved={saved} />
      ))}
      <Text variant="small" colour="muted" centred>
        {searches.length} of {MAX_SAVED_SEARCHES} saved. A horse is new until you next open its search.
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { gap: space.md, paddingTop: space.xs, paddingBottom: space.huge },
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.row,
    borderColor: colours.outline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', gap: space.xs },
}));
