// Asks for Browse's first page, and then its first photos, while the app's own code is still on its way.
// services/search/headStart.ts takes the reply, provided that the app turns out to want the same search.
if (location.pathname === '/') {
  const FIRST_PHOTOS = 2;

  const lastSearch = () => {
    try {
      return JSON.parse(localStorage.getItem('device:lastSearch')).query;
    } catch {
      return '';
    }
  };

  const query = location.search.slice(1).replace(/%2C/g, ',') || lastSearch() || 'type=sale&species=horse';
  const reply = fetch(`/listings?${query}&facets=true`, { signal: AbortSignal.timeout(8000) })
    .then((response) => (response.ok ? response.json() : undefined))
    .catch(() => undefined);
  const started = { query, reply };
  globalThis.headStart = started;

  reply.then((results) => {
    started.results = results;
    for (const { cover } of results?.items.slice(0, FIRST_PHOTOS) ?? []) new Image().src = cover.cardUrl;
  });
}
