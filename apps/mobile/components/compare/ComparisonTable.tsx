import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { NoteSheet } from '@/components/stable/NoteSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useCramped } from '@/hooks/useCramped';
import { themedStyles } from '@/hooks/useTheme';
import type { SavedHorse } from '@/types/stable';
import type { Cell, ComparisonRow } from '@/utils/comparison';
import { columns } from './columns';
import { ComparisonCell } from './ComparisonCell';

const ROWS_ON_A_SCREEN = 6;

export function ComparisonTable({ rows }: { rows: ComparisonRow[] }) {
  const styles = useStyles();
  const stacked = useCramped();
  // The rows below the fold follow the first paint.
  const drawn = useDeferredValue(Infinity, ROWS_ON_A_SCREEN);
  const [noteOn, setNoteOn] = useState<string>();
  const [termsOf, setTermsOf] = useState<SavedHorse>();

  function openerFor({ kind }: ComparisonRow, { entry }: Cell) {
    if (kind === 'note') return () => setNoteOn(entry.listingId);
    return kind === 'price' && entry.listing.loanTerms ? () => setTermsOf(entry.listing) : undefined;
  }

  return (
    <>
      <View role="table" aria-label="The horses side by side">
        {rows.slice(0, drawn).map((row) => (
          <View key={row.label} role="row" style={styles.row}>
            <Text role="rowheader" variant="micro" colour={stacked ? 'text' : 'muted'} style={styles.label}>
              {row.label}
            </Text>
            <View style={stacked ? styles.stack : columns.row}>
              {row.cells.map((cell, index) => (
                <ComparisonCell
                  key={cell.entry.listingId}
                  row={row}
                  cell={cell}
                  last={index === row.cells.length - 1}
                  stacked={stacked}
                  onOpen={openerFor(row, cell)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      <NoteSheet listingId={noteOn} onClose={() => setNoteOn(undefined)} />
      <Sheet open={!!termsOf} title={`Loan terms for ${termsOf?.name}`} onClose={() => setTermsOf(undefined)}>
        <Text selectable>{termsOf?.loanTerms}</Text>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { gap: 2, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colours.rule },
  stack: { gap: space.sm },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
}));
