/** A phone's Back leaves the screen, and does not step through earlier searches. */
export function keepHistoryEntry(_query: string) {}
