/** netinfo's web version ignores these events wherever the browser has `navigator.connection`. */
export function watchConnection(_baseUrl: string, onChange: () => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) window.addEventListener(event, onChange, { signal: watching.signal });
  return () => watching.abort();
}
