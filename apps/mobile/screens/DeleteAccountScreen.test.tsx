import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { market } from '@/testing/market';
import { replyWith } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => mockFiles.set(uri, ''), write: (text) => mockFiles.set(uri, text) };
  },
}));

const press = async (role, name) => void fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

test('the data goes to the share sheet, and a deletion wipes the phone even if its reply comes after the sign-out', async () => {
  const member = await market.signUp();
  const { phone, services } = await renderApp({ as: member });
  const stored = () => [...phone.disk.keys()].filter((key) => key.includes(member.user.id));
  async function deleteAccount() {
    await press('button', 'Delete my account');
    await press('button', 'Delete for good');
  }
  await press('link', 'Account');
  await press('link', /Delete account/);

  await press('button', /Download my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(JSON.parse(mockFiles.get(shareAsync.mock.calls[0][0])).account.email).toBe(member.email);

  const recover = phone.intercept('DELETE /me', replyWith(503, { message: 'Try again shortly' }));
  await deleteAccount();
  await screen.findByText('Try again shortly');
  expect(stored()).not.toEqual([]);
  recover();

  phone.intercept('DELETE /me', async (passOn) => {
    const reply = await passOn();
    await services.api.get('/me').catch(() => {});
    expect(services.session.accountId()).toBeNull();
    return reply;
  });
  await deleteAccount();
  await screen.findByText('Your account has been deleted');
  expect(stored()).toEqual([]);
  expect(screen.queryByText(/Your sign-in has ended/)).toBeNull();
});
