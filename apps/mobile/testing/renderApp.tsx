import { cleanupAsync, render } from '@testing-library/react-native';
import { ServicesContext } from '@/hooks/useServices';
import { App } from '../App';
import { createPhone } from './phone';

/**
 * Opens the whole app, signed in `as` a member of the market if one is given. Passing the phone of an
 * earlier call restarts the app on it. Welcome opens by itself only with `firstLaunch`.
 */
export async function renderApp({ as = null, phone = createPhone(), firstLaunch = false } = {}) {
  await cleanupAsync();
  if (!firstLaunch) phone.disk.set('device:launch', JSON.stringify({ welcomed: true }));
  const services = as ? await phone.launchAs(as) : phone.launch();
  render(
    <ServicesContext value={services}>
      <App />
    </ServicesContext>,
  );
  return { phone, services };
}
