import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES } from '@horse-marketplace/domain/chatRules';
import { clientFrame, type SendFrame, type ServerFrame } from '@horse-marketplace/domain/schemas/chat';
import { verifyAccessToken, watchSignIn } from '../accounts/access';
import type { Caller } from '../accounts/tokens';
import type { Context } from '../platform/context';
import { toApiError } from '../platform/http/errors';
import { sendMessage } from './sendMessage';

/** Past this many unanswered frames the socket is not read, so a fast sender waits and costs no memory. */
const MAX_BACKLOG = 16;
/** A client this far behind is dropped. It catches up when it connects again. */
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

export interface Connection {
  readonly caller: Caller | undefined;
  /** Frames leave in the order of these calls, however long each takes to be ready. */
  deliver(frame: ServerFrame | Promise<ServerFrame>): void;
  /** Resolves once every frame received so far has been answered. */
  answered(): Promise<unknown>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function clientIdOf(frame: unknown) {
  const { clientId } = (frame ?? {}) as { clientId?: unknown };
  return typeof clientId === 'string' ? clientId : undefined;
}

/** Speaks the chat protocol on one socket. Frames are handled one at a time, so messages keep their order. */
export function openConnection(context: Context, socket: WebSocket, onSignIn: (caller: Caller) => void): Connection {
  let caller: Caller | undefined;
  let backlog = 0;
  let incoming: Promise<unknown> = Promise.resolve();
  let outgoing: Promise<unknown> = Promise.resolve();
  const isOpen = () => socket.readyState === socket.OPEN;
  const refuseToken = () => socket.close(CLOSE_CODES.badToken, 'Sign in first');

  function write(frame: ServerFrame) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else if (isOpen()) socket.send(JSON.stringify(frame));
  }

  function deliver(frame: ServerFrame | Promise<ServerFrame>) {
    outgoing = Promise.all([frame, outgoing]).then(
      ([ready]) => write(ready),
      () => socket.close(CLOSE_CODES.catchUp),
    );
  }

  /** The socket lasts as long as the sign-in, and not only as long as the token that opened it. */
  async function signIn(token: string) {
    const verified = await verifyAccessToken(context, token);
    if (caller && caller.sessionId !== verified.sessionId) return refuseToken();
    if (!caller && isOpen()) {
      caller = verified;
      socket.once('close', watchSignIn(context, caller, refuseToken));
      onSignIn(caller);
    }
    deliver({ type: 'ready' });
  }

  async function send(senderId: string, { conversationId, clientId, body }: SendFrame, clientIdAsSent = clientId) {
    const { id, seq, sentAt } = await sendMessage(context, { conversationId, senderId, clientId, body }, connection);
    deliver({ type: 'ack', clientId: clientIdAsSent, messageId: id, seq, sentAt });
  }

  async function answer(text: string) {
    if (!isOpen()) return;
    const received = parseJson(text);
    try {
      const frame = clientFrame.parse(received);
      if (frame.type === 'auth') await signIn(frame.token);
      else if (!caller) refuseToken();
      else if (frame.type === 'ping') deliver({ type: 'pong' });
      else await send(caller.userId, frame, clientIdOf(received));
    } catch (err) {
      const { status, code, message } = toApiError(err);
      if (status >= 500) context.log.error({ err }, 'A chat frame failed');
      if (caller && status !== 401) deliver({ type: 'error', clientId: clientIdOf(received), status, code, message });
      else if (status >= 500) socket.close(CLOSE_CODES.tryLater);
      else refuseToken();
    }
  }

  socket.on('message', (data) => {
    if (++backlog >= MAX_BACKLOG) socket.pause();
    incoming = incoming.then(async () => {
      await answer(String(data));
      if (--backlog === 0 && socket.isPaused) socket.resume();
    });
  });

  const connection: Connection = {
    get caller() {
      return caller;
    },
    deliver,
    answered: () => incoming.then(() => outgoing),
  };
  return connection;
}
