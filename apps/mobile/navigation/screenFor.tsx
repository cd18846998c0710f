import { useEffect, type ComponentType } from 'react';
import { ScrollView } from 'react-native';
import { PageHeading, StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { SignedInOnly } from '@/components/session/SignedInOnly';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { LoadingRows } from '@/components/ui/Loading';
import { useSessionStatus } from '@/hooks/useAccount';
import { BrowseScreen } from '@/screens/BrowseScreen';
import { HorseScreen } from '@/screens/HorseScreen';
import type { RouteProps, ScreenName } from '@/types/navigation';
import { TAB_ROUTES, type RouteEntry } from './routes';
import { useLaterCode } from './useLaterCode';

type AnyScreen = ComponentType<object>;

/** On the web a module runs when it is first used, and this keeps that from being at the start. */
const FirstHorseScreen = (props: RouteProps<'Horse'>) => <HorseScreen {...props} />;

/** The component for a route: its screen, once its code has arrived and any account that it needs is signed in. */
export function screenFor(name: ScreenName, { title, gate }: RouteEntry): AnyScreen {
  if (name === 'Browse') return BrowseScreen as AnyScreen;
  if (name === 'Horse') return FirstHorseScreen as AnyScreen;
  const Heading = name in TAB_ROUTES ? PageHeading : StackHeader;

  return function LaterScreen(props) {
    const { code, failed, load } = useLaterCode();
    const signedIn = useSessionStatus() === 'signedIn';
    useEffect(load, [load]);

    const barred = gate && !signedIn;
    if (code && !barred) {
      const Screen = code.screens[name] as AnyScreen;
      const screen = <Screen {...props} />;
      return gate ? <SignedInOnly {...gate}>{screen}</SignedInOnly> : screen;
    }

    const waiting = failed ? <ErrorCard onRetry={load} /> : <LoadingRows />;
    return (
      <Page narrow>
        <Heading title={title} />
        <ScrollView>{barred ? <SignedInOnly {...gate}>{null}</SignedInOnly> : waiting}</ScrollView>
      </Page>
    );
  };
}
