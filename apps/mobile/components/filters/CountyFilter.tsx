import { RADII } from '@horse-marketplace/domain/search/query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/metrics';
import type { FilterEdits } from '@/hooks/useFilterEdits';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import { COUNTY_CHOICES } from '@/utils/choiceGroups';
import { chipStyles } from '@/components/ui/ChipChoices';

const NEARBY_MILES = 50;

export function CountyFilter({ edits: { search, facets, change } }: { edits: FilterEdits }) {
  const { homeCounty } = useHomeCounty();
  const { county = [], withinMiles = 0 } = search;
  const choose = (chosen: typeof county) =>
    change({ county: chosen, withinMiles: chosen.length ? search.withinMiles : undefined });
  const chips = county.map((name) => (
    <Chip key={name} removable label={name} onPress={() => choose(county.filter((other) => other !== name))} />
  ));
  if (county.length === 0 && homeCounty) {
    // It shares its key with the chip that takes its place, which so keeps the focus.
    chips.push(
      <Chip
        key={homeCounty}
        icon="location-outline"
        label={`Within ${NEARBY_MILES} miles of ${homeCounty}`}
        onPress={() => change({ county: [homeCounty], withinMiles: NEARBY_MILES })}
      />,
    );
  }
  return (
    <>
      {/* One line whatever it holds, so that the list beneath does not move as counties are ticked. */}
      <View style={styles.line}>
        {chips.length > 0 ? (
          <ScrollView
            horizontal
            style={styles.scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chosen}
          >
            {chips}
          </ScrollView>
        ) : (
          <Text variant="small" colour="muted" style={styles.hint}>
            Tick a county below, then choose how far from it you would travel.
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label="Distance from the chosen counties" style={chipStyles.row}>
        {[0, ...RADII].map((miles) => (
          <Chip
            key={miles}
            role="radio"
            label={miles ? `+ ${miles} miles` : 'County only'}
            selected={miles === withinMiles}
            disabled={county.length === 0}
            count={facets?.radii[miles]}
            onPress={() => change({ withinMiles: miles || undefined })}
          />
        ))}
      </View>
      <ChoiceList
        label="County"
        choices={COUNTY_CHOICES}
        selected={county}
        counts={facets?.counties}
        onChange={choose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: size.target + space.sm },
  chosen: { gap: space.sm, padding: space.xs },
  // Leaves room for a chip's focus ring.
  scroller: { marginHorizontal: -space.xs },
  hint: { flex: 1 },
});
