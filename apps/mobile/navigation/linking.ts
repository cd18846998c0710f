import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '@/types/navigation';
import { STACK_ROUTES, TAB_ROUTES, type RouteEntry } from './routes';
import { systemLinks } from './systemLinks';

const pathsOf = (routes: Record<string, RouteEntry>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** Whatever a link opens has the tabs beneath it, so that Back stays in the app. */
export const linking: LinkingOptions<StackParams> = {
  ...systemLinks,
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
