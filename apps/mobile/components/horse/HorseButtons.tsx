import { priceOrLoan } from '@horse-marketplace/domain/price';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HeartButton } from '@/components/stable/HeartButton';
import { Button } from '@/components/ui/Button';
import { DiscButton } from '@/components/ui/DiscButton';
import { FormFooter } from '@/components/ui/FormFooter';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useGoBack } from '@/hooks/useGo';
import type { ShownHorse } from '@/hooks/useHorse';
import { useMessageOwner } from '@/hooks/useMessageOwner';
import { shareText } from '@/services/share/shareText';
import { shareLine } from '@/utils/horseWording';

interface Props {
  horse: ShownHorse;
  mine: boolean;
}

/** Back, Share and Save, over the photos. A paused horse can be neither shared nor saved. */
export function PhotoDiscs({ horse, paused, now, style }: Omit<Props, 'mine'> & Placement) {
  const goBack = useGoBack();
  const { shareUrl } = horse;
  return (
    <View style={[styles.discs, style]}>
      <DiscButton icon="chevron-back" label="Back" variant="onPhoto" style={styles.first} onPress={goBack} />
      {!paused && (
        <>
          <DiscButton
            icon="share-outline"
            label="Share"
            variant="onPhoto"
            disabled={!shareUrl}
            onPress={() => shareText({ text: shareLine(horse, now), url: shareUrl })}
          />
          <HeartButton horse={horse} />
        </>
      )}
    </View>
  );
}

interface Placement {
  paused: boolean;
  now: Date;
  style: StyleProp<ViewStyle>;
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

const styles = StyleSheet.create({
  discs: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    zIndex: 1,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  first: { marginRight: 'auto' },
  bar: { justifyContent: 'space-between' },
});
