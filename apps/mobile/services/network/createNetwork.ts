import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import type { Transport } from '../api/transport';
import type { Clock } from '../clock';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

export type Network = ReturnType<typeof createNetwork>;

/**
 * Offline means that our server does not answer. What the device says of its connection is only a
 * reason to ask, since it is wrong in both directions: on a LAN with no internet, and behind a portal.
 */
export function createNetwork(bare: Transport, clock: Clock) {
  const store = createStore(() => ({ offline: false }));
  const isOffline = () => store.getState().offline;
  let answers = 0;
  let probing: Promise<void> | undefined;
  let cancelProbe: (() => void) | undefined;

  function answered() {
    answers += 1;
    cancelProbe?.();
    if (isOffline()) store.setState({ offline: false });
  }

  async function probe() {
    cancelProbe?.();
    const answersBefore = answers;
    const reached = await bare('GET', '/health', { timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: ApiError) => error.kind === 'refused',
    );
    probing = undefined;
    if (reached) return answered();
    cancelProbe = clock.after(PROBE_INTERVAL_MS, check);
    // An answer that came meanwhile may have been the last before the connection went, so the next probe decides.
    if (answers === answersBefore && !isOffline()) store.setState({ offline: true });
  }

  function check() {
    return (probing ??= probe());
  }

  const transport: Transport = async <Reply>(...request: Parameters<Transport>) => {
    try {
      const reply = await bare<Reply>(...request);
      answered();
      return reply;
    } catch (error) {
      const kind = error instanceof ApiError && error.kind;
      if (kind === 'refused') answered();
      // Waiting here lets the caller tell being offline from one broken request.
      if (kind === 'unreachable' && !isOffline()) await check();
      if (kind === 'timeout') void check();
      throw error;
    }
  };

  return {
    store,
    isOffline,
    /** Asks the server now. For anything that suspects a change, such as a socket that closed. */
    check,
    /** Reports an answer that came by another way than a request. */
    answered,
    transport,
  };
}
