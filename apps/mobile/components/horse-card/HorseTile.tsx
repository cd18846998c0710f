import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { SEX_NAMES } from '@horse-marketplace/domain/choices';
import { describeDistance } from '@horse-marketplace/domain/counties';
import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { memo } from 'react';
import { View } from 'react-native';
import { HeartButton } from '@/components/stable/HeartButton';
import { Icon } from '@/components/ui/Icon';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import { useLargeText } from '@/hooks/useLargeText';
import { useSeen } from '@/hooks/useSeen';
import { useServices } from '@/hooks/useServices';
import { themedStyles } from '@/hooks/useTheme';
import { describeMedia, flagsOf } from './cardWording';
import { TilePhoto } from './TilePhoto';

interface Props {
  horse: HorseCard;
  /** For two across on a phone. */
  compact?: boolean;
}

/** A horse's card, as wide as its parent. */
export const HorseTile = memo(function HorseTile({ horse, compact }: Props) {
  const styles = useStyles();
  const now = new Date(useServices().clock.now());
  const { homeCounty } = useHomeCounty();
  const largeText = useLargeText();
  const flags = flagsOf(horse, useSeen(horse.id), now);

  const price = priceOrLoan(horse.pricePence);
  const facts = [formatHands(horse.heightHands), formatAge(ageOf(horse.birthYear, now)), SEX_NAMES[horse.sex]];
  const breed = BREED_NAMES[horse.breed];
  const place = homeCounty ? `${horse.county}, ${describeDistance(homeCounty, horse.county)}` : horse.county;
  const spoken = [horse.name, price, ...facts, breed, place, ...flags.map(({ label }) => label), describeMedia(horse)];

  return (
    <View>
      <Link to={{ screen: 'Horse', params: { id: horse.id } }} aria-label={spoken.join(', ')} style={styles.link}>
        <TilePhoto horse={horse} flags={flags} compact={compact} />
        <View style={styles.words}>
          <View style={compact || largeText ? undefined : styles.headline}>
            <Text variant={compact ? 'body' : 'subheading'} weight="medium" numberOfLines={2} style={styles.shrinks}>
              {horse.name}
            </Text>
            <Text variant={compact ? 'subheading' : 'heading'} weight="bold">
              {price}
            </Text>
          </View>
          <View style={styles.facts}>
            {facts.map((fact, index) => (
              <View key={index} style={[styles.fact, compact && styles.tightFact]}>
                <Text variant="small" weight={index < 2 ? 'bold' : 'regular'}>
                  {fact}
                </Text>
              </View>
            ))}
          </View>
          <View style={styles.origin}>
            <Text variant="small" colour="muted" style={styles.shrinks}>
              {breed}
            </Text>
            <View style={styles.place}>
              <Icon name="location-outline" size="sm" colour="muted" />
              <Text variant="small" colour="muted" style={styles.shrinks}>
                {place}
              </Text>
            </View>
          </View>
        </View>
      </Link>
      <View style={[styles.heart, compact && styles.tightHeart]}>
        <HeartButton key={horse.id} horse={horse} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  link: {
    gap: space.sm,
    borderRadius: radius.tick,
    borderTopLeftRadius: radius.photo,
    borderTopRightRadius: radius.photo,
  },
  words: { gap: space.xs, paddingHorizontal: space.xs },
  headline: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md },
  shrinks: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  fact: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs - 1,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  tightFact: { paddingHorizontal: space.xs },
  origin: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs / 2, flexShrink: 1 },
  heart: { position: 'absolute', top: space.md, right: space.md },
  tightHeart: { top: space.xs, right: space.xs },
}));
