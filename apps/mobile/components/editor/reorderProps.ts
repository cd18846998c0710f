import type { ReactElement } from 'react';

export interface ReorderProps<Item extends { id: string }> {
  items: Item[];
  columns: number;
  gap: number;
  renderItem: (item: Item) => ReactElement;
  onMove: (id: string, toIndex: number) => void;
}
