import type { Connection } from './database/database';
import type { Log } from './log';

type Job = () => PromiseLike<unknown>;

/** Background work. A job acts on rows that say what is due, so it is safe to repeat or interrupt. */
export interface Sweeps {
  register(name: string, everyMs: number, job: Job): void;
  /** Runs one sweep now, after any run of it that is under way here or in another process. */
  run(name: string): Promise<void>;
  /** Runs each sweep now and then at its interval. */
  start(): void;
  /** Waits for the runs under way. */
  stop(): Promise<void>;
}

export function createSweeps(withLock: Connection['withLock'], log: Log): Sweeps {
  const sweeps = new Map<string, { everyMs: number; job: Job }>();
  const timers = new Map<string, NodeJS.Timeout>();
  const latestRuns = new Map<string, Promise<unknown>>();
  let stopped = false;

  async function run(name: string) {
    const sweep = sweeps.get(name);
    if (!sweep) throw new Error(`There is no sweep named ${name}`);
    const running = Promise.resolve(latestRuns.get(name)).then(() => withLock(`sweep ${name}`, sweep.job));
    latestRuns.set(name, Promise.allSettled([running]));
    await running;
  }

  async function repeat(name: string, everyMs: number) {
    await run(name).catch((err: unknown) => log.error({ err, sweep: name }, 'A sweep failed and will be tried again'));
    if (!stopped) timers.set(name, setTimeout(() => void repeat(name, everyMs), everyMs).unref());
  }

  return {
    register(name, everyMs, job) {
      sweeps.set(name, { everyMs, job });
    },
    run,
    start() {
      for (const [name, { everyMs }] of sweeps) void repeat(name, everyMs);
    },
    async stop() {
      stopped = true;
      timers.forEach(clearTimeout);
      await Promise.all(latestRuns.values());
    },
  };
}
