import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Dock } from '@/components/layout/Dock';
import { TopNavigation } from '@/components/layout/TopNavigation';
import { useWidthClass } from '@/hooks/useWidthClass';
import type { ScreenName, StackParams, TabParams } from '@/types/navigation';
import { STACK_ROUTES, TAB_ROUTES, type RouteEntry } from './routes';
import { screenFor } from './screenFor';
import { ScreenFrame, TabsFrame } from './ScreenFrame';
import { useTabsReadyAhead } from './useTabsReadyAhead';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const screensOf = <Name extends ScreenName>(routes: Record<Name, RouteEntry>) =>
  (Object.keys(routes) as Name[]).map((name) => ({
    name,
    component: screenFor(name, routes[name]),
    options: { title: routes[name].title },
    layout: ({ children }: { children: ReactNode }) => <ScreenFrame>{children}</ScreenFrame>,
  }));

const TAB_SCREENS = screensOf(TAB_ROUTES);
const STACK_SCREENS = screensOf(STACK_ROUTES);
const NO_HEADER = { headerShown: false };
/** On the web the dock comes first, since Tab would never get past an endless list. It still draws itself last. */
const TAB_OPTIONS = { ...NO_HEADER, tabBarPosition: Platform.OS === 'web' ? 'top' : 'bottom' } as const;

/** Another horse or conversation gets a screen of its own, and does not take over the one that is open. */
const subjectOf = ({ params }: { params?: object }) => {
  const { id, listingId, slug } = (params ?? {}) as Record<string, string | undefined>;
  return id ?? listingId ?? slug ?? 'only';
};

function drawDock({ state, navigation }: BottomTabBarProps) {
  const tab = state.routes[state.index];
  // `useScrollToTop` listens for this event.
  const reselect = () => navigation.emit({ type: 'tabPress', target: tab?.key, canPreventDefault: true });
  return <Dock current={tab?.name} onReselect={reselect} />;
}

function Tabs() {
  const ready = useTabsReadyAhead();
  return (
    <Tab.Navigator
      tabBar={drawDock}
      screenOptions={({ route }) => ({ ...TAB_OPTIONS, lazy: !ready.includes(route.name) })}
    >
      {TAB_SCREENS.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}

function WideFrame({ state, children }: { state: NavigationState; children: ReactNode }) {
  const { wide } = useWidthClass();
  const route = state.routes[state.index];
  const current = route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Browse') : undefined;
  return (
    <>
      {wide && <TopNavigation current={current} />}
      {children}
    </>
  );
}

export function RootStack() {
  return (
    <Stack.Navigator layout={(props) => <WideFrame {...props} />} screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => <TabsFrame>{children}</TabsFrame>} />
      {STACK_SCREENS.map((screen) => (
        <Stack.Screen key={screen.name} getId={subjectOf} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
