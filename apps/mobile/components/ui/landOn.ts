const SCROLL_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp', 'Home', 'End', ' '];

const scrolls = (element: HTMLElement) =>
  element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';

/** Keys scroll only what holds the focus, and a screen's scroller lies inside the region that has it. */
function passToScroller({ key, target, currentTarget }: KeyboardEvent) {
  const region = currentTarget as HTMLElement;
  if (target !== region || !SCROLL_KEYS.includes(key) || scrolls(region)) return;
  const [widest] = [...region.querySelectorAll('div')].filter(scrolls).sort((a, b) => b.clientWidth - a.clientWidth);
  if (widest) landOn(widest);
}

/** On the web, hands the focus to a region, so that Tab and the scrolling keys carry on from there. */
export function landOn(region: HTMLElement) {
  if (region.tabIndex === 0) return region.focus({ preventScroll: true });
  const landed = new AbortController();
  const { signal } = landed;

  // Left focusable, the region would take the focus from every click on its words.
  function leave() {
    landed.abort();
    region.removeAttribute('tabindex');
  }

  region.tabIndex = -1;
  region.addEventListener('blur', leave, { signal });
  region.addEventListener('pointerdown', leave, { signal });
  region.addEventListener('keydown', passToScroller, { signal });
  region.focus({ preventScroll: true });
}
