import { CLOSE_CODES } from '@horse-marketplace/domain/chatRules';
import type { AckFrame, ClientFrame, SendFrame, ServerFrame } from '@horse-marketplace/domain/schemas/chat';
import { focusManager } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import type { Services } from '../createServices';

const ANSWER_MS = 10_000;
const QUIET_MS = 25_000;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

interface Unanswered {
  frame: SendFrame;
  resolve(ack: AckFrame): void;
  reject(error: unknown): void;
}

/** Keeps a socket open for whoever is signed in. It resends nothing itself: that is the outbox's work. */
export function createChatSocket(services: Services, onFrame: (frame: ServerFrame) => void) {
  const { session, network, clock, baseUrl, onStop } = services;
  const unanswered = new Map<string, Unanswered>();
  let socket: WebSocket | undefined;
  let ready = false;
  let stopped = false;
  let failures = 0;
  let cancelTimer: (() => void) | undefined;

  const write = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));

  /** One thing is ever waited for: the next attempt, the next ping, or an answer. */
  function setTimer(delayMs: number, task: () => void) {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, task);
  }

  function ping() {
    write({ type: 'ping' });
    setTimer(ANSWER_MS, lose);
  }

  /** Gives the sends that now will have no answer. */
  function hangUp() {
    const closing = socket;
    const abandoned = [...unanswered.values()];
    socket = undefined;
    ready = false;
    unanswered.clear();
    cancelTimer?.();
    closing?.close();
    return abandoned;
  }

  function lose() {
    const abandoned = hangUp();
    // Spread at random, so that a server that restarts does not meet all of its clients at once.
    setTimer(Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2), connect);
    // The outbox counts a try only while online, so it must first be known whether we are.
    void network.check().then(() => abandoned.forEach(({ reject }) => reject(ApiError.unanswered('unreachable'))));
  }

  function receive(frame: ServerFrame) {
    network.answered();
    if (frame.type === 'ready') {
      ready = true;
      failures = 0;
      for (const waiting of unanswered.values()) write(waiting.frame);
    }
    if (ready) setTimer(QUIET_MS, ping);
    if (frame.type === 'ack') unanswered.get(frame.clientId)?.resolve(frame);
    if (frame.type === 'error') unanswered.get(frame.clientId ?? '')?.reject(ApiError.refused(frame.status, frame));
    onFrame(frame);
  }

  function connect() {
    const token = session.accessToken();
    if (socket || stopped || !token || network.isOffline()) return;
    const opened = services.openSocket(`${baseUrl.replace(/^http/, 'ws')}/chat`);
    socket = opened;
    setTimer(ANSWER_MS, lose);
    opened.onopen = () => socket === opened && write({ type: 'auth', token });
    opened.onmessage = ({ data }) => socket === opened && receive(JSON.parse(data));
    opened.onclose = ({ code }) => {
      if (socket !== opened) return;
      lose();
      // A refused renewal signs out. After any other failure, the next attempt asks again.
      if (code === CLOSE_CODES.badToken) session.renew(token).catch(() => {});
    };
  }

  function startAgain() {
    for (const { reject } of hangUp()) reject(ApiError.unanswered('dropped'));
    failures = 0;
    connect();
  }

  onStop(session.watchAccount(startAgain));
  onStop(network.store.subscribe(({ offline }) => (offline ? startAgain() : connect())));
  // A phone may have cut the socket of a sleeping app without a word.
  onStop(focusManager.subscribe((focused) => focused && (ready ? ping() : connect())));
  onStop(() => {
    stopped = true;
    hangUp();
  });

  /** One try, which always settles. */
  return function send(frame: SendFrame): Promise<AckFrame> {
    if (network.isOffline()) return Promise.reject(ApiError.unanswered('unreachable'));
    const cancelTimeout = clock.after(ANSWER_MS, () => unanswered.has(frame.clientId) && lose());
    return new Promise<AckFrame>((resolve, reject) => {
      unanswered.set(frame.clientId, { frame, resolve, reject });
      if (ready) write(frame);
      else connect();
    }).finally(() => {
      cancelTimeout();
      if (unanswered.get(frame.clientId)?.frame === frame) unanswered.delete(frame.clientId);
    });
  };
}
