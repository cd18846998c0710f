import type { SearchResults } from '@horse-marketplace/domain/schemas/search';

declare global {
  /** Left by public/headStart.js, so only ever on the web. `reply` gives nothing if the request failed. */
  var headStart: { query: string; reply: Promise<SearchResults | undefined>; results?: SearchResults } | undefined;
}

/** The first page that was asked for while the app was still loading, once, and only if it is for this query. */
export function takeHeadStart(query: string) {
  const started = globalThis.headStart;
  globalThis.headStart = undefined;
  return started?.query === query ? started : undefined;
}
