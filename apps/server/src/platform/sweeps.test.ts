import { afterEach, expect, test, vi } from 'vitest';
import { createLog } from './log';
import { createSweeps } from './sweeps';

afterEach(() => vi.useRealTimers());

test('a sweep runs at the start and at each interval, even after failing, until it is stopped', async () => {
  vi.useFakeTimers();
  const sweeps = createSweeps((_name, work) => work(), createLog('silent'));
  const job = vi.fn().mockRejectedValueOnce(new Error('No database'));
  sweeps.register('tidy', 1000, job);
  sweeps.start();
  await vi.advanceTimersByTimeAsync(2500);
  expect(job).toHaveBeenCalledTimes(3);
  await sweeps.stop();
  await vi.advanceTimersByTimeAsync(5000);
  expect(job).toHaveBeenCalledTimes(3);
});
