import { View } from 'react-native';
import { space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

const TALLEST_BAR = 40;
const SHORTEST_BAR = 3;

/** Bars over a track, both lit between two edges. It only illustrates: the thumbs and boxes carry the values. */
export function Histogram({ counts, edges: [low, high] }: { counts: number[]; edges: [number, number] }) {
  const styles = useStyles();
  const most = Math.max(1, ...counts);
  const share = (bars: number) => `${(100 * bars) / counts.length}%` as const;
  return (
    <View aria-hidden>
      <View style={styles.bars}>
        {counts.map((count, bar) => {
          const height = count && SHORTEST_BAR + (count / most) * (TALLEST_BAR - SHORTEST_BAR);
          return <View key={bar} style={[styles.bar, bar >= low && bar < high && styles.litBar, { height }]} />;
        })}
      </View>
      <View style={styles.track}>
        <View style={[styles.litTrack, { marginLeft: share(low), width: share(high - low) }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: TALLEST_BAR + space.xs - SHORTEST_BAR },
  bar: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colours.softOutline,
  },
  litBar: { backgroundColor: colours.accent },
  track: { backgroundColor: colours.softOutline },
  litTrack: { height: SHORTEST_BAR, backgroundColor: colours.selected },
}));
