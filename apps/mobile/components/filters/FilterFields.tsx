import { DISCIPLINE_NAMES, SEX_NAMES, TRAIT_NAMES } from '@horse-marketplace/domain/choices';
import { handsToCentimetres } from '@horse-marketplace/domain/height';
import type { Measure, Search } from '@horse-marketplace/domain/search/query';
import { StyleSheet, View } from 'react-native';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import type { FilterEdits } from '@/hooks/useFilterEdits';
import { BREED_CHOICES } from '@/utils/choiceGroups';
import { describeFilter } from '@/utils/searchWording';
import { ChipChoices } from '@/components/ui/ChipChoices';
import { CountyFilter } from './CountyFilter';
import { RangeBoxes } from './RangeBoxes';
import { RangeSlider } from './RangeSlider';
import { FoldedSection, OpenSection } from './sections';

function inCentimetres({ heightMin, heightMax }: Search) {
  const [min, max] = [heightMin, heightMax].map((hands) => hands && handsToCentimetres(hands));
  if (min && max) return min === max ? `${min} cm` : `${min}–${max} cm`;
  return min ? `From ${min} cm` : max ? `Up to ${max} cm` : undefined;
}

const RangeControl = (props: { measure: Measure; edits: FilterEdits }) => (
  <View>
    <RangeSlider {...props} />
    <RangeBoxes {...props} />
  </View>
);

export function FilterFields({ edits }: { edits: FilterEdits }) {
  const { search, facets, change } = edits;
  return (
    <Panel rows style={styles.fields}>
      <OpenSection title="Height" summary={inCentimetres(search)}>
        <RangeControl measure="height" edits={edits} />
      </OpenSection>
      {search.type !== 'loan' && (
        <OpenSection title="Price">
          <RangeControl measure="price" edits={edits} />
        </OpenSection>
      )}
      <OpenSection title="Discipline">
        <ChipChoices
          label="Discipline"
          names={DISCIPLINE_NAMES}
          selected={search.disciplines}
          counts={facets?.disciplines}
          onChange={(disciplines) => change({ disciplines })}
        />
      </OpenSection>
      <FoldedSection title="Age" summary={describeFilter(search, 'age')} heldOpen={!!edits.errorOf('age')}>
        <RangeControl measure="age" edits={edits} />
      </FoldedSection>
      <FoldedSection title="Breed or type" summary={describeFilter(search, 'breeds')}>
        <ChoiceList
          label="Breed or type"
          choices={BREED_CHOICES}
          selected={search.breeds ?? []}
          counts={facets?.breeds}
          onChange={(breeds) => change({ breeds })}
        />
      </FoldedSection>
      <FoldedSection title="County" summary={describeFilter(search, 'county')}>
        <CountyFilter edits={edits} />
      </FoldedSection>
      <FoldedSection title="Sex" summary={describeFilter(search, 'sexes')}>
        <ChipChoices
          label="Sex"
          names={SEX_NAMES}
          selected={search.sexes}
          counts={facets?.sexes}
          onChange={(sexes) => change({ sexes })}
        />
      </FoldedSection>
      <FoldedSection title="Suitability" summary={describeFilter(search, 'traits')}>
        <Text variant="small" colour="muted">
          What the seller says. A horse must have all that you choose.
        </Text>
        <ChipChoices
          label="Suitability"
          names={TRAIT_NAMES}
          selected={search.traits}
          counts={facets?.traits}
          onChange={(traits) => change({ traits })}
        />
      </FoldedSection>
    </Panel>
  );
}

// Its sections bring their own padding, in place of the padding of whatever holds it.
const styles = StyleSheet.create({ fields: { marginVertical: -space.lg, paddingHorizontal: 0, borderRadius: 0 } });
