import { randomUUID } from 'node:crypto';

export const ACK_DELAY_MS = 300;

/**
 * An in-process chat transport for `phone`, which acks each message after a delay on the phone's clock.
 * Set `answer` to give another frame, or none. `emit` plays a frame from the server.
 */
export function withStandInSocket(phone) {
  let current = null;
  let seq = 0;
  const standIn = {
    sent: [],
    ack: ({ clientId }) => ({
      type: 'ack',
      clientId,
      messageId: randomUUID(),
      seq: ++seq,
      sentAt: new Date().toISOString(),
    }),
    answer: (frame) => standIn.ack(frame),
    emit: (frame) => frame && current?.onmessage({ data: JSON.stringify(frame) }),
  };

  function receive(frame) {
    if (frame.type !== 'send')
      return queueMicrotask(() => standIn.emit({ type: frame.type === 'auth' ? 'ready' : 'pong' }));
    standIn.sent.push(frame);
    phone.clock.after(ACK_DELAY_MS, () => standIn.emit(standIn.answer(frame)));
  }

  function openSocket() {
    const socket = { send: (text) => receive(JSON.parse(text)), close: () => (current = null) };
    current = socket;
    queueMicrotask(() => socket.onopen());
    return socket;
  }

  const { launch } = phone;
  phone.launch = () => Object.assign(launch(), { openSocket });
  return standIn;
}
