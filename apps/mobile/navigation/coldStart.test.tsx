import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { market } from '@/testing/market';
import { renderApp } from '@/testing/renderApp';

test('a share link that starts the app opens its horse', async () => {
  const { name, shareUrl } = await market.publish(await market.signUp());
  const link = `https://horses.example.com${new URL(shareUrl).pathname}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);

  await renderApp();
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
