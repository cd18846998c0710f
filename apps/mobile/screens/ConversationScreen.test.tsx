import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { KeyboardSpace } from '@/components/ui/keyboard';
import { startConversation } from '@/testing/chat';
import { market } from '@/testing/market';
import { system } from '@/testing/notifications';
import { createPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';
import { ACK_DELAY_MS, withStandInSocket } from '@/testing/standInSocket';
import { settle } from '@/testing/until';

/** Starts the app from a tap on a notification, with the stand-in for its socket. */
async function openFromPush() {
  const scene = await startConversation();
  const phone = createPhone({ frozenClock: true });
  const socket = withStandInSocket(phone);
  const tap = { conversationId: scene.id, messageId: randomUUID() };
  system.tap(tap);
  const { services } = await renderApp({ as: scene.buyer, phone });
  await screen.findByText('See the horse and its passport before paying anything.');
  const pass = (ms) => act(async () => (phone.clock.advance(ms), settle()));
  return { ...scene, phone, services, socket, pass };
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a push tapped before the app is ready opens its conversation, and not again at the next launch', async () => {
  const { phone } = await openFromPush();
  expect(screen.getAllByRole('heading', { name: 'Silver Fern' })).toHaveLength(1);

  await renderApp({ phone });
  await screen.findByRole('link', { name: 'Inbox' });
  await act(settle);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a message is pending until its ack, is sent once under a double tap, and is typed above the keyboard', async () => {
  const { socket, pass } = await openFromPush();
  expect(screen.UNSAFE_getByType(KeyboardSpace).findAllByProps({ placeholder: 'Message' })).not.toEqual([]);

  type('   ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  type('🐴'.repeat(2001));
  expect(screen.getByText('A message can have at most 2,000 characters. Take out 1.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  type(' Is she good to box? ');
  press('Send');
  press('Send');
  await waitFor(() => expect(socket.sent).toMatchObject([{ body: 'Is she good to box?' }]));
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await pass(ACK_DELAY_MS);
  await screen.findByText(/^Sent \d\d:\d\d$/);
  expect(screen.queryByText('Pending')).toBeNull();
  expect(screen.getAllByText('Is she good to box?')).toHaveLength(1);
});

test('three unanswered tries show the retry icon, and retrying sends the same clientId', async () => {
  const { socket, services, pass } = await openFromPush();
  socket.answer = () => null;
  type('Anyone there?');
  press('Send');

  for (const tries of [1, 2, 3]) {
    await waitFor(() => expect(socket.sent).toHaveLength(tries));
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    await pass(10_000);
    await act(() => services.network.check());
    await pass(0);
    await pass(2000);
  }
  await screen.findByText(/^Not sent/);

  socket.answer = socket.ack;
  press('Retry sending');
  await waitFor(() => expect(socket.sent).toHaveLength(4));
  await pass(ACK_DELAY_MS);
  await screen.findByText(/^Sent /);
  expect(new Set(socket.sent.map(({ clientId }) => clientId)).size).toBe(1);
});

test('a refused message keeps its words and gives the reason, and the conversation turns read-only', async () => {
  const { socket, buyer, seller, pass } = await openFromPush();
  await market.call(seller, 'PUT', `/blocks/${buyer.user.id}`);
  socket.answer = ({ clientId }) => ({ type: 'error', clientId, status: 409, code: 'closed', message: 'No entry' });
  type('Hello again');
  press('Send');
  await waitFor(() => expect(socket.sent).toHaveLength(1));
  await pass(ACK_DELAY_MS);

  await screen.findByText('Not sent. No entry');
  await screen.findByText('This person cannot be messaged');
  expect(screen.getByText('Hello again')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();

  press('Delete unsent message');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await waitFor(() => expect(screen.queryByText('Hello again')).toBeNull());
});

test('a draft is still there after the app is closed', async () => {
  const { id, phone } = await openFromPush();
  type('Half a thought');
  await cleanupAsync();

  system.tap({ conversationId: id, messageId: randomUUID() });
  await renderApp({ phone });
  await screen.findByDisplayValue('Half a thought');
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
