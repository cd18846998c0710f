import { priceOrLoan } from '@horse-marketplace/domain/price';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormFooter } from '@/components/ui/FormFooter';
import { Text } from '@/components/ui/Text';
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

export const ActionBar = (props: Props) => (
  <FormFooter style={styles.bar}>
    <Text variant="title">{priceOrLoan(props.horse.pricePence)}</Text>
    <MainAction {...props} />
  </FormFooter>
);

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between' } });
