import { createTestClock } from '@/testing/testClock';
import { createTransport } from './transport';

const answering = (status, text) => jest.fn(async (_url, _init) => ({ status, text: async () => text }));
const over = (send) => createTransport('https://horses.example', send, createTestClock({ frozen: true }));

test('typed text stays text in a query, and empty parameters are left out', async () => {
  const send = answering(200, '{}');
  const query = { q: 'cob & £5k #1 \ud83d', breeds: ['cob', 'arab'], ageMin: 0, cursor: null, sexes: [] };
  await over(send)('GET', '/listings', { query });
  expect([...new URL(send.mock.calls[0][0]).searchParams]).toEqual([
    ['q', 'cob & £5k #1 '],
    ['breeds', 'cob,arab'],
    ['ageMin', '0'],
  ]);
});

test.each([
  ["a Wi-Fi portal's page is no reply", 200, { kind: 'unreachable' }],
  ["a Wi-Fi portal's 401 is no refusal", 401, { kind: 'unreachable', status: 0 }],
  ["a proxy's error page is never shown", 502, { status: 502, message: 'Something went wrong. Try again.' }],
])('%s', async (_name, status, failure) => {
  await expect(over(answering(status, '<html>Hello</html>'))('GET', '/me')).rejects.toMatchObject(failure);
});

test('a request that its caller abandons is neither a timeout nor a lost connection', async () => {
  const caller = new AbortController();
  const send = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const reply = over(send)('GET', '/listings', { signal: caller.signal });
  caller.abort();
  await expect(reply).rejects.toMatchObject({ kind: 'dropped' });
});
