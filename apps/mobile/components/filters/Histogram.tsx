import { View } from 'react-native';
import { space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

const TALLEST_BAR = 40;
const SHORTEST_BAR = 3;

/** Bars over a track, both lit between two edges. It only illustrates: the thumbs and boxes carry the values. */
export function Histogram({ counts, edges: [low, high] }: { counts: number[]; edges: [number, number] }) {
  const styles = useStyles();
  const most = Math.max(1, ...counts);
  return (
    <View aria-hidden style={styles.chart}>
      {counts.map((count, bar) => {
        const lit = bar >= low && bar < high;
        const height = count && SHORTEST_BAR + (count / most) * (TALLEST_BAR - SHORTEST_BAR);
        return (
          <View key={bar} style={styles.column}>
            <View style={[styles.bar, lit && styles.litBar, { height }]} />
            <View style={[styles.track, lit && styles.litTrack]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', height: TALLEST_BAR + space.xs },
  column: { flex: 1 },
  bar: { marginHorizontal: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colours.softOutline },
  litBar: { backgroundColor: colours.accent },
  track: { height: 3, backgroundColor: colours.softOutline },
  litTrack: { backgroundColor: colours.selected },
}));
