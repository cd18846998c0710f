import { handsToInches } from '@horse-marketplace/domain/height';
import { Image, View } from 'react-native';
import standingHorse from '@/assets/standing-horse.png';
import { themedStyles, useColours } from '@/hooks/useTheme';

/** The picture's size, and the height of its withers, which is where a horse is measured. */
const PICTURE = { width: 120, height: 112, withers: 75 };
const TALLEST_DRAWN = 84;

/** A horse to scale beside the tallest of those compared, whose withers the pink line marks. */
export function HeightDrawing({ hands, tallest }: { hands: number; tallest: number }) {
  const styles = useStyles();
  const { text } = useColours();
  const height = (TALLEST_DRAWN * handsToInches(hands)) / handsToInches(tallest);
  return (
    <View aria-hidden style={styles.ground}>
      <View style={styles.withers} />
      <Image
        source={standingHorse}
        alt=""
        tintColor={text}
        style={{ height, width: (height * PICTURE.width) / PICTURE.height }}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: {
    justifyContent: 'flex-end',
    height: TALLEST_DRAWN + 2,
    marginBottom: 4,
    borderBottomWidth: 2,
    borderColor: colours.softOutline,
  },
  withers: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: (TALLEST_DRAWN * PICTURE.withers) / PICTURE.height,
    height: 1,
    backgroundColor: colours.accent,
  },
}));
