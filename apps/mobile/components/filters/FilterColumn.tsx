import type { Search } from '@horse-marketplace/domain/search/query';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/metrics';
import { useFilterEdits } from '@/hooks/useFilterEdits';
import { themedStyles } from '@/hooks/useTheme';
import { clearFilters, isNarrowed } from '@/utils/searchEdits';
import { FilterFields } from './FilterFields';

/** The filters beside the results on a wide screen, where each change applies at once. */
export function FilterColumn({ search, onChange }: { search: Search; onChange: (search: Search) => void }) {
  const styles = useStyles();
  const edits = useFilterEdits(search, onChange);
  return (
    <View role="form" aria-label="Filters" style={styles.column}>
      <View style={styles.heading}>
        <Text variant="subheading" heading={2}>
          Filters
        </Text>
        {isNarrowed(search) && (
          <Button label="Clear filters" variant="text" onPress={() => edits.replace(clearFilters(search))} />
        )}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <View style={styles.body}>
          <FilterFields edits={edits} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  column: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: size.search,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  body: { padding: space.lg },
}));
