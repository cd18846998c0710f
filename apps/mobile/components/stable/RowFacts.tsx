import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { SEX_NAMES } from '@horse-marketplace/domain/choices';
import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import { StyleSheet, View } from 'react-native';
import { Link } from '@/components/ui/Link';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/metrics';
import { useServices } from '@/hooks/useServices';
import type { AvailableEntry, UnavailableEntry } from '@/types/stable';
import { changeSinceSaved } from '@/utils/stableList';

/** A line that wraps between its facts, after a dot, and inside only the first of them. */
const dotted = (first: string, ...rest: string[]) =>
  [first, ...rest.map((fact) => fact.replace(' ', '\u00a0'))].join('\u00a0· ');

export function AvailableFacts({ entry }: { entry: AvailableEntry }) {
  const { id, name, pricePence, heightHands, birthYear, sex, breed, county } = entry.listing;
  const age = ageOf(birthYear, new Date(useServices().clock.now()));
  const change = changeSinceSaved(entry);
  return (
    <Link to={{ screen: 'Horse', params: { id } }} style={styles.facts}>
      <Text weight="medium" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <View style={styles.price}>
        <Text variant="subheading" weight="bold">
          {priceOrLoan(pricePence)}
        </Text>
        {change && (
          <Text variant="micro" colour={change.good ? 'good' : 'muted'} style={styles.change}>
            {change.words}
          </Text>
        )}
      </View>
      <Text variant="small" weight="medium">
        {dotted(formatHands(heightHands), formatAge(age), SEX_NAMES[sex])}
      </Text>
      <Text variant="small" colour="muted">
        {dotted(BREED_NAMES[breed], county)}
      </Text>
    </Link>
  );
}

export const UnavailableFacts = ({ entry: { listing } }: { entry: UnavailableEntry }) => (
  <View style={[styles.facts, styles.spaced]}>
    <Text weight="medium" colour="muted" numberOfLines={2} style={styles.name}>
      {listing.name}
    </Text>
    <Tag label="No longer available" />
    {listing.status === 'paused' && (
      <Text variant="small" colour="muted">
        Paused by the seller
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  facts: { flexGrow: 1, gap: 1 },
  spaced: { gap: space.xs },
  name: { marginRight: size.target - space.md },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  change: { flexShrink: 1 },
});
