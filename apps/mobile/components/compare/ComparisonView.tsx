import { COMPARE_SIZE } from '@horse-marketplace/domain/stableRules';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import type { useComparison } from '@/hooks/useComparison';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import { useServices } from '@/hooks/useServices';
import { useStable } from '@/hooks/useStable';
import { useWidthClass } from '@/hooks/useWidthClass';
import type { SavedHorse } from '@/types/stable';
import { compareHorses } from '@/utils/comparison';
import { ColumnActions } from './ColumnActions';
import { ColumnHeads } from './ColumnHeads';
import { ColumnMedia } from './ColumnMedia';
import { columns } from './columns';
import { ComparisonTable } from './ComparisonTable';
import { StablePicker } from './StablePicker';

const NAMES_BAND = [1];

type Props = ReturnType<typeof useComparison> & {
  differencesOnly: boolean;
  /** Stands above the photos. */
  lead?: ReactNode;
};

export function ComparisonView({ entries, gone, drop, bringIn, differencesOnly, lead }: Props) {
  const { gutter } = useWidthClass();
  const { homeCounty } = useHomeCounty();
  const now = useServices().clock.now();
  const [picking, setPicking] = useState<{ replacing?: SavedHorse }>();
  const horses = entries.map(({ listing }) => listing);
  const candidates = useStable((stable) => stable.entries).filter(
    (entry) => entry.available && !entries.includes(entry),
  ) as typeof entries;
  const rows = compareHorses(entries, homeCounty, new Date(now)).filter(({ same }) => !(same && differencesOnly));

  return (
    <>
      <ScrollView stickyHeaderIndices={NAMES_BAND} contentContainerStyle={{ paddingHorizontal: gutter }}>
        <View style={styles.top}>
          {lead}
          {gone.map((name) => (
            <Notice key={name} message={`${name} is no longer available.`} />
          ))}
          <View style={columns.row}>
            {horses.map((horse) => (
              <ColumnMedia key={horse.id} horse={horse} onDrop={() => drop(horse.id)} />
            ))}
            {horses.length === 1 && <View style={columns.column} />}
          </View>
        </View>
        <View>
          <ColumnHeads horses={horses} />
        </View>
        {candidates.length > 0 && horses.length < COMPARE_SIZE.max && (
          <Button
            small
            variant="outline"
            icon="add"
            label="Add a horse"
            style={styles.add}
            onPress={() => setPicking({})}
          />
        )}
        {rows.length > 0 ? (
          <ComparisonTable rows={rows} />
        ) : (
          <Text colour="muted" centred style={styles.foot}>
            These horses are alike in every row.
          </Text>
        )}
        <BelowFold>
          <View style={[columns.row, styles.foot]}>
            {candidates.length > 0 &&
              horses.map((horse) => (
                <Button
                  key={horse.id}
                  small
                  variant="outline"
                  label="Swap"
                  aria-label={`Swap ${horse.name}`}
                  style={[columns.column, styles.swap]}
                  onPress={() => setPicking({ replacing: horse })}
                />
              ))}
          </View>
        </BelowFold>
      </ScrollView>
      <ColumnActions horses={horses} />
      {picking && (
        <StablePicker
          title={picking.replacing ? `Swap ${picking.replacing.name} for` : 'Add a horse'}
          candidates={candidates}
          onClose={() => setPicking(undefined)}
          onPick={(id) => {
            bringIn(id, picking.replacing?.id);
            setPicking(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm },
  add: { marginTop: space.sm },
  foot: { paddingVertical: space.lg },
  swap: { paddingHorizontal: space.xs },
});
