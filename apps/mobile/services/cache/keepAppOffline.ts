/** Has a browser keep the app's own files. Only https and localhost have service workers. */
export function keepAppOffline() {
  if (__DEV__) return;
  // A browser that refuses, as in a private window, still runs the app while online.
  navigator.serviceWorker?.register('/serviceWorker.js').catch(() => {});
}
