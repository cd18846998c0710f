import { isFinalRefusal, messageOf } from '../api/ApiError';
import type { Clock } from '../clock';
import type { Network } from '../network/createNetwork';
import type { Session } from '../session/createSession';
import type { KeyValueStorage } from '../storage/storage';
import { createIntentQueue } from './intentQueue';
import type { Intent, IntentHandler, IntentKind } from './intents';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

interface Lane {
  sending: boolean;
  /** Unanswered tries in a row, while online. */
  tries: number;
  cancelWait?: () => void;
}

export function createOutbox(session: Session, network: Network, storage: KeyValueStorage, clock: Clock) {
  const queue = createIntentQueue(storage, clock);
  const handlers = new Map<string, IntentHandler<unknown>>();
  const lanes = new Map<string, Lane>();

  const find = (id: string) => queue.all().find((intent) => intent.id === id);
  const inLane = (name: string) => queue.all().filter((intent) => intent.lane === name);
  const nextIn = (name: string) => inLane(name).find(({ failure }) => !failure);
  const mark = (intents: Intent[], failure: Intent['failure']) =>
    queue.change(intents.map((intent) => ({ ...intent, failure })));
  const stalledIn = (name: string) => inLane(name).filter(({ failure }) => failure && !failure.refused);

  function fail(intent: Intent, lane: Lane, handler: IntentHandler<unknown>, error: unknown) {
    const message = messageOf(error);
    if (isFinalRefusal(error)) {
      lane.tries = 0;
      if (handler.maxTries) mark([intent], { message, refused: true });
      else queue.change([], [intent]);
      handler.onRefused?.(intent.payload, error);
    } else if (network.isOffline()) {
      lane.tries = 0;
    } else if (++lane.tries >= (handler.maxTries ?? Infinity)) {
      lane.tries = 0;
      // Those behind it fail with it, or they would overtake it.
      const pending = inLane(intent.lane).filter(({ failure }) => !failure);
      mark(pending, { message, refused: false });
    } else {
      lane.cancelWait = clock.after(Math.min(FIRST_WAIT_MS * 2 ** (lane.tries - 1), LONGEST_WAIT_MS), () => {
        lane.cancelWait = undefined;
        drain();
      });
    }
  }

  async function sendNext(name: string, lane: Lane) {
    // The disk comes first, or a crash could bring back an intent that a later one had replaced.
    await queue.saved();
    const intent = nextIn(name);
    const handler = intent && handlers.get(intent.kind);
    if (!intent || !handler || lanes.get(name) !== lane) return;
    try {
      await handler.send(intent.payload);
      lane.tries = 0;
      if (find(intent.id)) queue.change([], [intent]);
    } catch (error) {
      // An intent that was replaced or discarded meanwhile, or whose account has gone, has no outcome.
      if (find(intent.id) && lanes.get(name) === lane) fail(intent, lane, handler, error);
    }
  }

  function drain() {
    if (network.isOffline() || !queue.store.getState().restored) return;
    for (const name of new Set(queue.all().map((intent) => intent.lane))) {
      const lane = lanes.get(name) ?? { sending: false, tries: 0 };
      const next = nextIn(name);
      if (lane.sending || lane.cancelWait || !next || !handlers.has(next.kind)) continue;
      lanes.set(name, lane);
      lane.sending = true;
      void sendNext(name, lane).finally(() => {
        lane.sending = false;
        drain();
      });
    }
  }

  /** Ends every wait between tries. For when there is reason to expect an answer, such as a socket that reopened. */
  function resume() {
    for (const lane of lanes.values()) {
      lane.cancelWait?.();
      lane.cancelWait = undefined;
    }
    drain();
  }

  queue.store.subscribe(drain);
  network.store.subscribe(() => {
    for (const lane of lanes.values()) lane.tries = 0;
    resume();
  });
  session.watchAccount((accountId) => {
    lanes.clear();
    queue.open(accountId);
  });
  session.onSignOut(queue.saved);

  return {
    store: queue.store,
    saved: queue.saved,
    resume,

    /** Intents of a kind wait, in order, until it has a handler. */
    handle<Payload>(kind: IntentKind<Payload>, handler: IntentHandler<Payload>) {
      handlers.set(kind.name, handler);
      drain();
    },

    /** Shows in the store at once. Whatever went unanswered in its lane gets another go, ahead of it. */
    add<Payload>(kind: IntentKind<Payload>, payload: Payload) {
      const stalled = stalledIn(kind.lane(payload));
      if (stalled.length > 0) mark(stalled, null);
      queue.add(kind, payload);
    },

    /** Tries a failed intent again, along with those that stalled in its lane. */
    retry(id: string) {
      const intent = find(id);
      if (intent?.failure) mark([...new Set([intent, ...stalledIn(intent.lane)])], null);
    },

    discard(id: string) {
      const intent = find(id);
      if (intent) queue.change([], [intent]);
    },
  };
}
