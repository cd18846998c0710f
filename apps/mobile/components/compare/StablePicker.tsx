import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import { matchesAnyName } from '@horse-marketplace/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHORT_LIST } from '@/components/ui/ChoiceList';
import { Photo } from '@/components/ui/Photo';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/metrics';
import type { AvailableEntry } from '@/types/stable';

interface Props {
  title: string;
  candidates: AvailableEntry[];
  onPick: (listingId: string) => void;
  onClose: () => void;
}

/** Offers the Stable's other horses for a column. */
export function StablePicker({ title, candidates, onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const long = candidates.length > SHORT_LIST;
  const shown = candidates.filter(({ listing }) => matchesAnyName(typed, [listing.name]));
  return (
    <Sheet open title={title} tall={long} onClose={onClose}>
      {long && <SearchField label="Find by name" value={typed} onChangeText={setTyped} />}
      {shown.length === 0 && <Text colour="muted">No horse in your Stable has that name.</Text>}
      {shown.map(({ listing: { id, name, cover, pricePence, heightHands, county } }) => (
        <Touchable key={id} style={styles.row} onPress={() => onPick(id)}>
          <Photo uri={cover.thumbUrl} thumbhash={cover.thumbhash} style={styles.thumbnail} />
          <View style={styles.words}>
            <Text weight="medium">{name}</Text>
            <Text variant="small" colour="muted">
              {[priceOrLoan(pricePence), formatHands(heightHands), county].join(' · ')}
            </Text>
          </View>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: space.vast, height: space.vast, borderRadius: radius.panel },
  words: { flex: 1 },
});
