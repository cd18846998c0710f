import type { Search } from '@horse-marketplace/domain/search/query';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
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
  return (
    <Sheet
      open
      tall
      title="Filters"
      onClose={onClose}
      footer={
        <>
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
