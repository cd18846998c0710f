import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';

type Shape = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>;

/** Stands in for one thing that is coming. By default it is a line of text. */
export function LoadingBlock(shape: Shape) {
  const height = shape.aspectRatio ? undefined : space.lg;
  return <View style={{ height, borderRadius: radius.tick, backgroundColor: useColours().block, ...shape }} />;
}

/** Groups loading blocks, so that a screen reader hears one thing. */
export const Loading = ({ label = 'Loading', ...rest }: ViewProps & { label?: string }) => (
  <View accessible role="progressbar" aria-label={label} aria-busy {...rest} />
);

export const LoadingRows = ({ count = 4, thumbnail = space.vast }: { count?: number; thumbnail?: number }) => (
  <Loading style={styles.rows}>
    {Array.from({ length: count }, (_, row) => (
      <View key={row} style={styles.row}>
        <LoadingBlock width={thumbnail} height={thumbnail} borderRadius={radius.row} />
        <View style={styles.lines}>
          <LoadingBlock width="55%" />
          <LoadingBlock width="85%" height={space.md} />
        </View>
      </View>
    ))}
  </Loading>
);

const styles = StyleSheet.create({
  rows: { gap: space.lg, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
