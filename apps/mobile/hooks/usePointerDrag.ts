import { useEffect, useRef, useState, type PointerEvent, type SyntheticEvent } from 'react';

/** A finger that rests this long picks a tile up. One that moves sooner scrolls the page. */
const HOLD_MS = 250;
/** How far a resting finger, or a clicking mouse, may stray. */
const SLACK = 8;

interface Drag {
  from: number;
  to: number;
  x: number;
  y: number;
}

/**
 * Drags one child of a browser's grid to the place of another, by mouse or by finger. Not the browser's own
 * drag and drop, which only some browsers start from a touch.
 */
export function usePointerDrag(onDrop: (from: number, to: number) => void) {
  const grid = useRef<HTMLDivElement>(null);
  const press = useRef<{ from: number; x: number; y: number; held: boolean; timer?: number }>(undefined);
  const [drag, setDrag] = useState<Drag>();

  useEffect(() => {
    // React's own touch listeners are passive, and so cannot stop the page from scrolling.
    const element = grid.current!;
    const holdStill = (event: TouchEvent) => press.current?.held && event.cancelable && event.preventDefault();
    element.addEventListener('touchmove', holdStill, { passive: false });
    return () => element.removeEventListener('touchmove', holdStill);
  }, []);

  function locate({ clientX, clientY }: PointerEvent) {
    const { left, top } = grid.current!.getBoundingClientRect();
    const over = [...grid.current!.children].findIndex((cell) => {
      const box = cell.getBoundingClientRect();
      return clientX >= box.left && clientX <= box.right && clientY >= box.top && clientY <= box.bottom;
    });
    return { x: clientX - left, y: clientY - top, over };
  }

  function release() {
    window.clearTimeout(press.current?.timer);
    press.current = undefined;
    setDrag(undefined);
  }

  function onPointerDown(event: PointerEvent) {
    release();
    const { x, y, over: from } = locate(event);
    if (from < 0 || event.button !== 0 || !event.isPrimary || (event.target as Element).closest('button')) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    press.current = { from, x, y, held: false };
    if (event.pointerType === 'mouse') return;
    press.current.timer = window.setTimeout(() => {
      press.current!.held = true;
      setDrag({ from, to: from, x: 0, y: 0 });
    }, HOLD_MS);
  }

  function onPointerMove(event: PointerEvent) {
    const start = press.current;
    if (!start) return;
    const { x, y, over } = locate(event);
    if (!start.held && Math.hypot(x - start.x, y - start.y) < SLACK) return;
    if (!start.held && event.pointerType !== 'mouse') return release();
    start.held = true;
    setDrag({ from: start.from, to: over < 0 ? start.from : over, x: x - start.x, y: y - start.y });
  }

  function onPointerUp(event: PointerEvent) {
    const start = press.current;
    const { over } = locate(event);
    release();
    if (start?.held && over >= 0 && over !== start.from) onDrop(start.from, over);
  }

  /** Holding a picture would otherwise open its menu, or drag it out of the page. */
  const refuse = (event: SyntheticEvent) => press.current && event.preventDefault();

  return {
    drag,
    gridProps: {
      ref: grid,
      onPointerDown,
      onPointerMove,
      onPointerUp,
      onPointerCancel: release,
      onContextMenu: refuse,
      onDragStart: refuse,
    },
  };
}
