import type { CSSProperties } from 'react';
import { usePointerDrag } from '@/hooks/usePointerDrag';
import type { ReorderProps } from './reorderProps';

const GRID: CSSProperties = {
  display: 'grid',
  cursor: 'grab',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};

/** The phone's grid would bring a megabyte of animation code with it. */
export function ReorderGrid<Item extends { id: string }>({
  items,
  columns,
  gap,
  renderItem,
  onMove,
}: ReorderProps<Item>) {
  const { drag, gridProps } = usePointerDrag((from, to) => items[from] && onMove(items[from].id, to));

  function lookOf(index: number): CSSProperties {
    if (index !== drag?.from) return { opacity: index === drag?.to ? 0.4 : 1 };
    return {
      position: 'relative',
      zIndex: 1,
      cursor: 'grabbing',
      transform: `translate(${drag.x}px, ${drag.y}px) scale(1.08)`,
    };
  }

  return (
    <div {...gridProps} style={{ ...GRID, gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))`, columnGap: gap }}>
      {items.map((item, index) => (
        // The outer box stays where it is, as the place to drop on.
        <div key={item.id}>
          <div style={lookOf(index)}>{renderItem(item)}</div>
        </div>
      ))}
    </div>
  );
}
