import { describeDistance } from '@horse-marketplace/domain/counties';
import { formatPrice, priceOrLoan } from '@horse-marketplace/domain/price';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useHomeCounty } from '@/hooks/useHomeCounty';
import type { ShownHorse } from '@/hooks/useHorse';
import { timeListed } from '@/utils/horseWording';

export function HorseSummary({ horse, now }: { horse: ShownHorse; now: Date }) {
  const { homeCounty } = useHomeCounty();
  const { name, pricePence, reducedByPence, county, publishedAt } = horse;
  const place = homeCounty ? `${county}, ${describeDistance(homeCounty, county)}` : county;
  return (
    <View style={styles.summary}>
      <Text variant="display" heading={1}>
        {name}
      </Text>
      <View style={styles.price}>
        <Text variant="title">{priceOrLoan(pricePence)}</Text>
        {!!reducedByPence && <Tag tone="good" label={`Reduced by ${formatPrice(reducedByPence)}`} />}
      </View>
      <Text colour="muted">{place}</Text>
      <Text variant="small" colour="muted">{`Listed ${timeListed(publishedAt, now).toLowerCase()}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
