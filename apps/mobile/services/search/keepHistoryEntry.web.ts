/**
 * Leaves a search in the browser's history, for Back to return to. React Navigation only ever
 * replaces the address when a screen's parameters change, so it is given a copy to replace.
 */
export function keepHistoryEntry(query: string) {
  history.replaceState(history.state, '', `?${query}`);
  history.pushState(history.state, '');
}
