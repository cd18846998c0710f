import { priceOrLoan } from '@horse-marketplace/domain/price';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormFooter } from '@/components/ui/FormFooter';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import type { ShownHorse } from '@/hooks/useHorse';
import { useMessageOwner } from '@/hooks/useMessageOwner';

interface Props {
  horse: ShownHorse;
  mine: boolean;
}

export function MainAction({ horse, mine }: Props) {
  const messageOwner = useMessageOwner();
  return mine ? (
    <Button label="Edit" icon="create-outline" variant="dark" to={{ screen: 'Sell', params: { id: horse.id } }} />
  ) : (
    <Button label="Message Owner" icon="chatbubble-outline" onPress={() => messageOwner(horse)} />
  );
}

export function ActionBar(props: Props) {
  // The price would take a line of its own from the profile, which shows it anyway.
  const cramped = useCramped();
  return (
    <FormFooter style={styles.bar}>
      {!cramped && <Text variant="title">{priceOrLoan(props.horse.pricePence)}</Text>}
      <View style={cramped && styles.fill}>
        <MainAction {...props} />
      </View>
    </FormFooter>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between' }, fill: { flex: 1 } });
