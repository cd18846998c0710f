import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import type { ReorderProps } from './reorderProps';

/** A grid whose tiles are held and dragged into order. */
export function ReorderGrid<Item extends { id: string }>({
  items,
  columns,
  gap,
  renderItem,
  onMove,
}: ReorderProps<Item>) {
  return (
    <GestureHandlerRootView style={styles.grid}>
      <Sortable.Grid
        data={items}
        columns={columns}
        columnGap={gap}
        renderItem={({ item }) => renderItem(item)}
        onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onMove(key, toIndex)}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ grid: { width: '100%' } });
