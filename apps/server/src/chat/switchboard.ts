import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES } from '@horse-marketplace/domain/chatRules';
import type { ServerFrame } from '@horse-marketplace/domain/schemas/chat';
import { eq } from 'drizzle-orm';
import { once } from 'node:events';
import { signInEnded } from '../accounts/sessions';
import type { Context } from '../platform/context';
import { localPushes } from '../push/recordingSender';
import { readPushes } from '../push/views';
import { openConnection, type Connection } from './connection';
import { IN_THIS_PROCESS, inboxChanges, newMessages } from './events';
import { messages } from './tables';
import { toMessage } from './views';

export const HEARTBEAT_MS = 30_000;

/** This process's sockets, and the delivery to them of what happens in any process. */
export function openSwitchboard(context: Context) {
  const all = new Map<WebSocket, Connection>();
  const byUser = new Map<string, Set<Connection>>();
  /** Pinged at the last heartbeat, and not heard from since. A socket that has not signed in is never heard. */
  const silent = new WeakSet<WebSocket>();

  const connectionsOf = (userId: string) => [...(byUser.get(userId) ?? [])];

  function tell(connections: Connection[], makeFrame: () => ServerFrame | Promise<ServerFrame>) {
    if (connections.length === 0) return;
    const frame = makeFrame();
    for (const connection of connections) connection.deliver(frame);
  }

  async function readMessage(id: string) {
    const [row] = await context.db.select().from(messages).where(eq(messages.id, id));
    return toMessage(row!);
  }

  async function readPush(sessionId: string, messageId: string) {
    const [push] = await readPushes(context, sessionId, messageId);
    if (!push) throw signInEnded();
    return push;
  }

  const subscriptions = [
    newMessages(context).subscribe(({ messageId, senderId, recipientId, [IN_THIS_PROCESS]: local }) => {
      const parties = [recipientId, senderId].flatMap(connectionsOf).filter((other) => other !== local?.origin);
      tell(parties, async () => ({ type: 'message', message: local?.message ?? (await readMessage(messageId)) }));
    }),
    localPushes(context).subscribe(({ userId, sessionId, messageId, [IN_THIS_PROCESS]: local }) => {
      const phone = connectionsOf(userId).filter(({ caller }) => caller?.sessionId === sessionId);
      tell(phone, async () => ({ type: 'push', push: local ?? (await readPush(sessionId, messageId)) }));
    }),
    inboxChanges(context).subscribe(({ userId, sessionId }) => {
      const others = connectionsOf(userId).filter(({ caller }) => caller?.sessionId !== sessionId);
      tell(others, () => ({ type: 'changed' }));
    }),
    // Anyone may have missed a message, and every client already catches up when it connects again.
    context.bus.onReconnect(() => all.forEach((_, socket) => socket.close(CLOSE_CODES.catchUp))),
  ];

  const heartbeat = setInterval(() => {
    for (const socket of all.keys()) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS).unref();

  function connect(socket: WebSocket) {
    const connection = openConnection(context, socket, ({ userId }) => {
      const devices = byUser.get(userId) ?? new Set();
      byUser.set(userId, devices.add(connection));
      const heard = () => silent.delete(socket);
      heard();
      socket.on('pong', heard).on('message', heard);
      socket.once('close', () => devices.delete(connection) && devices.size === 0 && byUser.delete(userId));
    });
    all.set(socket, connection);
    socket.once('close', () => all.delete(socket));
  }

  /** Answers the frames in hand first. A client that does not return the goodbye is not waited for long. */
  async function hangUp(socket: WebSocket, connection: Connection) {
    await connection.answered();
    if (socket.readyState === socket.CLOSED) return;
    socket.close(CLOSE_CODES.catchUp);
    await once(socket, 'close', { signal: AbortSignal.timeout(1000) }).catch(() => socket.terminate());
    await connection.answered();
  }

  async function close() {
    clearInterval(heartbeat);
    await Promise.all([...all].map(([socket, connection]) => hangUp(socket, connection)));
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  return { connect, close };
}
