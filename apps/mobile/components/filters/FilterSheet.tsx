import { RANGES, type Measure, type Search } from '@horse-marketplace/domain/search/query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useFilterEdits } from '@/hooks/useFilterEdits';
import { clearFilters } from '@/utils/searchEdits';
import { countHorses } from '@/utils/searchWording';
import { FilterFields } from './FilterFields';

interface Props {
  search: Search;
  onApply: (search: Search) => void;
  onClose: () => void;
}

/** The edits live only while it is open, so closing discards them. */
export const FilterSheet = ({ visible, ...props }: Props & { visible: boolean }) =>
  visible ? <OpenFilterSheet {...props} /> : null;

function OpenFilterSheet({ search, onApply, onClose }: Props) {
  const [draft, setDraft] = useState(search);
  const edits = useFilterEdits(draft, setDraft);
  // The box at fault may have been scrolled out of sight, and Apply would then seem to do nothing.
  const faulty = (Object.keys(RANGES) as Measure[]).find(edits.errorOf);
  return (
    <Sheet
      open
      tall
      title="Filters"
      onClose={onClose}
      footer={
        <>
          {faulty && (
            <View style={styles.wholeLine}>
              <FieldError message={`Correct the ${faulty} to apply these filters`} />
            </View>
          )}
          <Button label="Clear filters" variant="text" onPress={() => edits.replace(clearFilters(draft))} />
          <Button
            label={edits.total === undefined ? 'Apply' : `Apply · ${countHorses(edits.total, draft)}`}
            onPress={() => edits.settle() && onApply(edits.search)}
          />
        </>
      }
    >
      <FilterFields edits={edits} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
