import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { sendMessage } from '../chat/sendMessage';
import { publishHorse } from './horses';

/** A real socket to a test server, which keeps each frame that it receives. */
export async function openSocket(server, options = {}) {
  const socket = new WebSocket(`${(await server.listen()).replace('http', 'ws')}/chat`, options);
  socket.setMaxListeners(0);
  const frames = [];
  const taken = new Set();
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const write = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** The first frame of one of these types that no earlier call has given. */
  async function next(...types) {
    for (;;) {
      const frame = frames.find((candidate) => types.includes(candidate.type) && !taken.has(candidate));
      if (frame) return taken.add(frame) && frame;
      await once(socket, 'message');
    }
  }

  return {
    socket,
    write,
    next,
    /** Resolves to the close code. */
    closed,
    /** Resolves to the ack or the error. */
    send(conversationId, body, clientId = randomUUID()) {
      write({ type: 'send', conversationId, clientId, body });
      return next('ack', 'error');
    },
    /** Every frame of a type that the server has queued for this socket so far. */
    async all(type) {
      if (socket.readyState === socket.OPEN) {
        write({ type: 'ping' });
        await next('pong');
      }
      return frames.filter((frame) => frame.type === type);
    },
  };
}

export async function connect(server, { accessToken }, options) {
  const client = await openSocket(server, options);
  client.write({ type: 'auth', token: accessToken });
  await client.next('ready');
  return client;
}

/** The same person on another device. */
export const signInAgain = async (server, { email, password }) =>
  (await server.request('POST', '/auth/login', { body: { email, password } })).json();

export const enquire = (server, buyer, horse) =>
  server.request('POST', '/conversations', { as: buyer, body: { listingId: horse.id } });

/** A new buyer's conversation, still empty, with a new seller about a new horse. */
export async function startConversation(server) {
  const seller = await server.signUp({ displayName: 'Sam Seller' });
  const buyer = await server.signUp({ displayName: 'Bea Buyer' });
  const horse = await publishHorse(server, seller);
  const { id } = (await enquire(server, buyer, horse)).json();
  return { id, buyer, seller, horse };
}

/** Sends a message with no socket. */
export const say = (server, sender, conversationId, body) =>
  sendMessage(server.context, { conversationId, senderId: sender.id, clientId: randomUUID(), body });

export const givePushToken = (server, as, pushToken = randomUUID()) =>
  server.request('PATCH', '/me', { as, body: { pushToken } });
