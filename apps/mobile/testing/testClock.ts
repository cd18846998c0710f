/** A clock that a test can move on. Unless frozen, it also runs by itself. */
export function createTestClock({ frozen = false } = {}) {
  const startedAt = Date.now();
  const timers = new Set();
  let skipped = 0;
  const now = () => (frozen ? startedAt : Date.now()) + skipped;

  return {
    now,
    after(delayMs, task) {
      const cancel = () => {
        clearTimeout(timeout);
        timers.delete(timer);
      };
      const fire = () => {
        cancel();
        task();
      };
      const timeout = frozen ? undefined : setTimeout(fire, delayMs);
      const timer = { due: now() + delayMs, fire, cancel };
      timers.add(timer);
      return cancel;
    },
    /** Moves on, and runs the tasks that were waiting and are now due. */
    advance(ms) {
      skipped += ms;
      for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
        if (timer.due <= now() && timers.has(timer)) timer.fire();
      }
    },
    cancelAll: () => timers.forEach(({ cancel }) => cancel()),
  };
}
