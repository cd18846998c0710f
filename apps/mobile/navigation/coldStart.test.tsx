import { screen } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { market } from '@/testing/market';
import { renderApp } from '@/testing/renderApp';

test('a share link that starts the app opens its horse, with Browse laid out beneath for a swipe back', async () => {
  const { name, shareUrl } = await market.publish(await market.signUp());
  const link = `https://horses.example.com${new URL(shareUrl).pathname}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);

  await renderApp();
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

  const beneath = await screen.findByLabelText('Filters', { includeHiddenElements: true });
  for (let part = beneath.parent; part; part = part.parent) {
    expect(StyleSheet.flatten(part.props.style)?.display).not.toBe('none');
  }
});
