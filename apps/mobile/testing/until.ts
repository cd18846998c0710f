/** Resolves when a zustand store's state passes a test. */
export const until = (store, passes) =>
  new Promise((resolve) => {
    const check = (state) => {
      if (!passes(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });

/** Lets everything that waits on neither the network nor the clock finish. */
export const settle = () => new Promise((resolve) => require('node:timers').setImmediate(resolve));
