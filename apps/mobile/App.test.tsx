import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Platform, Share } from 'react-native';
import { KeyboardScroll } from '@/components/ui/keyboard';
import { aPhoto, aVideo, camera } from '@/testing/camera';
import { market } from '@/testing/market';
import { renderApp } from '@/testing/renderApp';

const press = async (role, name) => void fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const ownListings = async (seller) => (await market.call(seller, 'GET', '/me/listings')).items;

async function choose(field, option) {
  await press('button', new RegExp(`^${field}:`));
  await press('radio', option);
}

async function openEditor() {
  camera.reset();
  const seller = await market.signUp('Sam Seller');
  const { phone } = await renderApp({ as: seller });
  await press('link', /^Sell/);
  await screen.findByText('Photos and videos');
  return { seller, phone };
}

test('a seller lists a horse, and a buyer filters, saves, shares and asks about it', async () => {
  const name = `Zephyr${randomUUID().replace(/[^a-f]/g, '')}`;
  const { seller, phone } = await openEditor();
  camera.picks = [aPhoto()];
  await press('button', 'Add photos');
  await type('Price', '6.5k');
  await choose('County', 'Rutland');
  await type('Name', name);
  await choose('Breed or type', 'Eriskay');
  await type('Height', '18.3hh');
  await type('Year of birth', String(new Date().getUTCFullYear() - 9));
  await choose('Sex', 'Gelding');
  await type('Colour', 'Dun');
  await press('checkbox', 'Eventing');
  await press('button', 'Publish');
  await screen.findByRole('heading', { name });
  expect(camera.log).toEqual(['library', { height: 2400 }, 'file:///small.jpg']);
  const [{ shareUrl }] = await ownListings(seller);
  phone.close();

  const buyer = await market.signUp('Bea Buyer');
  await renderApp({ as: buyer });
  await press('button', 'Filters');
  await type('Min height', '18.2');
  fireEvent(
    screen.getByRole(Platform.OS === 'ios' ? 'adjustable' : 'slider', { name: 'Minimum height' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );
  await press('button', /^Apply/);
  await screen.findByRole('button', { name: 'Remove From 18.3hh' });
  await press('link', new RegExp(`^${name}, £6,500, 18.3hh, 9 yrs`));

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('button', 'Share');
  const words = `${name}: £6,500, 9 yrs, 18.3hh`;
  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? { message: words, url: shareUrl } : { message: `${words}\n${shareUrl}` },
  );

  await press('button', `Save ${name}`);
  await waitFor(async () => expect((await market.call(buyer, 'GET', '/favourites')).items).toHaveLength(1));
  await press('button', 'Message Owner');
  await type('Message', 'Could I see him on Saturday?');
  await press('button', 'Send');
  await waitFor(async () => expect((await market.call(seller, 'GET', '/conversations')).items).toHaveLength(1));

  await renderApp({ phone });
  await press('link', /^Inbox/);
  await press('link', /Could I see him on Saturday\?/);
  await type('Message', 'Yes, come at ten.');
  await press('button', 'Send');
  await waitFor(async () => {
    expect(JSON.stringify(await market.call(buyer, 'GET', '/conversations'))).toContain('Yes, come at ten.');
  });
});

test('refused access to photos or the camera is explained, with a way to Settings', async () => {
  await openEditor();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.granted = false;
  await press('button', 'Add photos');
  await screen.findByText('Allow access to your photos');
  await press('button', 'Not now');
  await press('button', 'Take a photo');
  await screen.findByText('Allow the camera');
  await press('button', 'Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(camera.log).toEqual([]);
});

test('a 91 s video is refused and a 90 s one is compressed, and a lost reply is retried without a duplicate', async () => {
  const { seller } = await openEditor();
  camera.picks = [aVideo(91_000), aVideo(90_400)];
  camera.loseNextReply = true;
  await press('button', 'Add videos');
  await screen.findByText('A video can be at most 90 seconds long');
  await screen.findByRole('button', { name: 'Retry video 1' });
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await press('button', 'Retry video 1');
  await screen.findByText('Video');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
  expect(camera.log).toEqual(['library', 'file:///small.mp4', 'file:///small.mp4']);
  expect(await ownListings(seller)).toMatchObject([{ status: 'draft', videoCount: 1 }]);
});

test("the editor's inputs scroll clear of the keyboard", async () => {
  await openEditor();
  expect(within(screen.UNSAFE_getByType(KeyboardScroll)).getByLabelText('Description (optional)')).toBeOnTheScreen();
});
