import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HorseTile } from '@/components/horse-card/HorseTile';
import { TileOutline } from '@/components/horse-card/TileOutline';
import { Loading } from '@/components/ui/Loading';
import { space } from '@/constants/metrics';

const Columns = ({ count, draw }: { count: number; draw: (column: number) => ReactNode }) => (
  <View style={[styles.row, count > 1 && styles.airy]}>
    {Array.from({ length: count }, (_, column) => (
      <View key={column} style={styles.column}>
        {draw(column)}
      </View>
    ))}
  </View>
);

export const CardRow = memo(function CardRow({ horses, columns }: { horses: HorseCard[]; columns: number }) {
  return <Columns count={columns} draw={(column) => horses[column] && <HorseTile horse={horses[column]} />} />;
});

export const ComingRows = ({ rows, columns }: { rows: number; columns: number }) => (
  <Loading label="Loading horses">
    {Array.from({ length: rows }, (_, row) => (
      <Columns key={row} count={columns} draw={() => <TileOutline />} />
    ))}
  </Loading>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg + space.xs },
  airy: { paddingBottom: space.xl },
  column: { flex: 1 },
});
