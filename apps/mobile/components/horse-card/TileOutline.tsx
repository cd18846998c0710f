import { StyleSheet, View } from 'react-native';
import { LoadingBlock } from '@/components/ui/Loading';
import { radius, space } from '@/constants/metrics';
import { PHOTO_SHAPE } from './TilePhoto';

/** Stands where a card is coming. */
export const TileOutline = () => (
  <View style={styles.outline}>
    <LoadingBlock aspectRatio={PHOTO_SHAPE} borderRadius={radius.photo} />
    <View style={styles.headline}>
      <LoadingBlock width="40%" />
      <LoadingBlock width="20%" />
    </View>
    <LoadingBlock width="50%" height={space.xl} />
    <LoadingBlock width="65%" height={space.md} />
  </View>
);

const styles = StyleSheet.create({
  outline: { gap: space.sm },
  headline: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.xs },
});
