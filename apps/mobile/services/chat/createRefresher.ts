import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

/**
 * Gives a function that marks queries as stale and reads again those in use. A read under way may be
 * too old for the news, so one more follows it, however many calls came meanwhile.
 */
export function createRefresher(queryClient: QueryClient) {
  const running = new Map<string, Promise<void>>();
  const due = new Set<string>();

  async function readWhileDue(name: string, queryKey: QueryKey) {
    while (due.delete(name)) {
      if (queryClient.isFetching({ queryKey }) > 0) due.add(name);
      await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
    running.delete(name);
  }

  return (queryKey: QueryKey) => {
    const name = hashKey(queryKey);
    due.add(name);
    if (!running.has(name)) running.set(name, readWhileDue(name, queryKey));
    return running.get(name);
  };
}
