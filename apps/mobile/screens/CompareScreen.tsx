import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ComparisonView } from '@/components/compare/ComparisonView';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { StableBlank } from '@/components/stable/StableBlank';
import { Chip } from '@/components/ui/Chip';
import { DiscButton } from '@/components/ui/DiscButton';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { space } from '@/constants/metrics';
import { useComparison } from '@/hooks/useComparison';
import { useCramped } from '@/hooks/useCramped';
import { useServices } from '@/hooks/useServices';
import { shareText } from '@/services/share/shareText';
import type { RouteProps } from '@/types/navigation';
import { comparisonText } from '@/utils/comparison';

export function CompareScreen({ route }: RouteProps<'Compare'>) {
  const comparison = useComparison(route.params?.ids);
  const { clock } = useServices();
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const horses = comparison.entries.map(({ listing }) => listing);
  const cramped = useCramped();
  const toggle = (
    <Chip
      label="Differences only"
      selected={differencesOnly}
      style={styles.toggle}
      onPress={() => setDifferencesOnly(!differencesOnly)}
    />
  );

  return (
    <Page plain>
      <StackHeader title="Compare">
        {horses.length > 1 && (
          <>
            {!cramped && toggle}
            <DiscButton
              icon="share-outline"
              label="Share this comparison"
              style={styles.share}
              onPress={() => shareText({ text: comparisonText(horses, new Date(clock.now())) })}
            />
          </>
        )}
      </StackHeader>
      {horses.length > 0 ? (
        <ComparisonView
          {...comparison}
          differencesOnly={differencesOnly}
          lead={cramped && horses.length > 1 && toggle}
        />
      ) : comparison.status !== 'ready' ? (
        <StableBlank />
      ) : (
        <EmptyCard
          icon="git-compare-outline"
          title="Nothing to compare"
          message="Tick two or three horses in your Stable."
          action={{ label: 'Open the Stable', to: { screen: 'Stable' } }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: space.md },
  share: { marginLeft: -space.sm, marginRight: -space.md },
});
