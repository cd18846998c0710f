import { useState } from 'react';
import type { ReorderProps } from './reorderProps';

/** The browser's own drag and drop, since the phone's grid would bring a megabyte of animation code with it. */
export function ReorderGrid<Item extends { id: string }>({
  items,
  columns,
  gap,
  renderItem,
  onMove,
}: ReorderProps<Item>) {
  const [held, setHeld] = useState<string>();
  const [over, setOver] = useState<string>();

  function release() {
    setHeld(undefined);
    setOver(undefined);
  }

  return (
    <div style={{ display: 'grid', gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))`, columnGap: gap }}>
      {items.map((item, index) => (
        <div
          key={item.id}
          draggable
          style={{ cursor: 'grab', opacity: item.id === held || item.id === over ? 0.5 : 1 }}
          onDragStart={(event) => {
            // Safari starts no drag that carries nothing.
            event.dataTransfer.setData('application/x-tile', item.id);
            setHeld(item.id);
          }}
          onDragOver={(event) => {
            if (!held) return;
            event.preventDefault();
            setOver(item.id);
          }}
          onDrop={(event) => {
            event.preventDefault();
            if (held && held !== item.id) onMove(held, index);
            release();
          }}
          onDragEnd={release}
        >
          {renderItem(item)}
        </div>
      ))}
    </div>
  );
}
