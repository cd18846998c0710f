import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { LINK_SCHEME } from '@/constants/product';
import type { StackParams } from '@/types/navigation';
import { STACK_ROUTES, TAB_ROUTES, type RouteEntry } from './routes';

const pathsOf = (routes: Record<string, RouteEntry>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** Whatever a link opens has the tabs beneath it, so that Back stays in the app. */
export const linking: LinkingOptions<StackParams> = {
  // The system hands over only the https links of the host that the app was built for.
  prefixes: [`${LINK_SCHEME}://`, 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const opened = state?.routes.at(-1);
    const lacksHorses = opened?.name === 'Compare' && !(opened.params && 'ids' in opened.params);
    return lacksHorses ? getStateFromPath(TAB_ROUTES.Stable.path, config) : state;
  },
};
