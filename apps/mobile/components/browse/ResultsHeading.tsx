import { SORTS } from '@horse-marketplace/domain/search/query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import type { Results } from '@/hooks/useSearchResults';
import { useColours } from '@/hooks/useTheme';
import { COUNTY_CHOICES } from '@/utils/choiceGroups';
import { isNarrowed } from '@/utils/searchEdits';
import { countHorses, SORT_NAMES } from '@/utils/searchWording';
import { AppliedFilters } from './AppliedFilters';
import type { SearchProps } from './searchProps';
import { SheetChoice } from './SheetChoice';

const SORT_CHOICES = SORTS.map((value) => ({ value, label: SORT_NAMES[value] }));

/** What stands between the switch and the first card. */
export function ResultsHeading({ search, edit, results }: SearchProps & { results: Results }) {
  const { muted } = useColours();
  const { homeCounty, setHomeCounty } = useHomeCounty();
  const { summary, outdated, status } = results;
  const sortable = search.type !== 'loan';

  return (
    <View>
      {isNarrowed(search) && <AppliedFilters search={search} edit={edit} />}
      {summary?.degraded && (
        <Notice
          tone="caution"
          message="Search is simplified for now, and shows the newest first."
          style={styles.notice}
        />
      )}
      {!!summary?.correctedQ && (
        <Notice icon="sparkles-outline" message={`Showing results for “${summary.correctedQ}”`} style={styles.notice} />
      )}
      {results.refreshFailed && (
        <Notice
          tone="caution"
          message="These results could not be brought up to date."
          action={{ label: 'Try again', onPress: () => void results.refresh() }}
          style={styles.notice}
        />
      )}
      {(status === 'loading' || results.horses.length > 0) && (
        <View style={styles.row}>
          <View style={styles.count}>
            <Text role="status" aria-live="polite" weight="bold">
              {summary && countHorses(summary.total, search)}
            </Text>
            {outdated && <ActivityIndicator aria-label="Updating" size="small" color={muted} />}
          </View>
          <SheetChoice
            icon="navigate-outline"
            title="Your county"
            subject="County"
            lead="From "
            note="Each horse then shows roughly how far away it is. This stays on your device, and hides no horses."
            choices={COUNTY_CHOICES}
            value={homeCounty}
            onChange={setHomeCounty}
            unset={{ prompt: 'Set your county', clearLabel: 'Hide distances', onClear: () => setHomeCounty(null) }}
          />
          <SheetChoice
            icon="swap-vertical"
            title="Sort"
            note={sortable ? undefined : 'Horses for loan have no price to sort by.'}
            choices={SORT_CHOICES.filter(({ value }) => sortable || value === 'newest')}
            value={(sortable && search.sort) || 'newest'}
            onChange={(sort) => sortable && edit((now) => ({ ...now, sort }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.sm, marginHorizontal: space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.lg + space.xs,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexGrow: 1 },
});
