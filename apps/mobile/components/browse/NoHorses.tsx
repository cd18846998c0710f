import { groupDigits } from '@horse-marketplace/domain/text';
import { View } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { ListRow } from '@/components/ui/ListRow';
import { Rule } from '@/components/ui/Panel';
import type { Results } from '@/hooks/useSearchResults';
import { messageOf } from '@/services/api/ApiError';
import { clearFilters, isNarrowed } from '@/utils/searchEdits';
import { waysOut } from '@/utils/waysOut';
import type { SearchProps } from './searchProps';

/** Why there are no cards. Only an answer from the server may say that nothing matches. */
export function NoHorses({ search, edit, results }: SearchProps & { results: Results }) {
  const clear = isNarrowed(search) ? { label: 'Clear filters', onPress: () => edit(clearFilters) } : undefined;

  if (results.status === 'failed') {
    return <ErrorCard title="The search didn't work" message={messageOf(results.error)} onRetry={results.refresh} />;
  }
  if (results.status === 'offline') {
    return (
      <EmptyCard
        icon="cloud-offline-outline"
        title="This search needs a connection"
        message="It hasn't been loaded on this device before. It will appear as soon as you are back online."
        action={clear}
      />
    );
  }

  const facets = results.summary?.facets;
  const ways = facets ? waysOut(search, facets) : [];
  return (
    <EmptyCard
      icon="search-outline"
      title="No horses match these filters"
      message={clear ? undefined : 'Nothing is listed here yet.'}
      action={clear ?? { label: 'List a horse', to: { screen: 'Sell' } }}
    >
      {ways.length > 0 && (
        <View>
          {ways.map(({ label, count, search: next }) => (
            <View key={label}>
              <Rule />
              <ListRow label={label} value={groupDigits(count)} onPress={() => edit(() => next)} />
            </View>
          ))}
        </View>
      )}
    </EmptyCard>
  );
}
