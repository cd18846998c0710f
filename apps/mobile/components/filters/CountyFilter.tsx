import { RADII } from '@horse-marketplace/domain/search/query';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { FilterEdits } from '@/hooks/useFilterEdits';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import { COUNTY_CHOICES } from '@/utils/choiceGroups';
import { chipStyles } from '@/components/ui/ChipChoices';

const NEARBY_MILES = 50;

export function CountyFilter({ edits: { search, facets, change } }: { edits: FilterEdits }) {
  const { homeCounty } = useHomeCounty();
  const { county = [], withinMiles = 0 } = search;
  return (
    <>
      {homeCounty && county.length === 0 && (
        <View style={chipStyles.row}>
          <Chip
            icon="location-outline"
            label={`Within ${NEARBY_MILES} miles of ${homeCounty}`}
            onPress={() => change({ county: [homeCounty], withinMiles: NEARBY_MILES })}
          />
        </View>
      )}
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
        onChange={(chosen) => change({ county: chosen, withinMiles: chosen.length ? search.withinMiles : undefined })}
      />
    </>
  );
}
