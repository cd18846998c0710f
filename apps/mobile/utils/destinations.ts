import { CommonActions } from '@react-navigation/native';
import type { Destination, TabParams } from '@/types/navigation';

const TABS: readonly string[] = ['Browse', 'Stable', 'Inbox', 'MyListings'] satisfies (keyof TabParams)[];

/** A screen that is already open is gone back to. A tab given no parameters keeps its own, such as a search. */
export const actionFor = ({ screen, params }: Destination) =>
  TABS.includes(screen)
    ? CommonActions.navigate('Tabs', { screen, params, merge: params === undefined }, { pop: true })
    : CommonActions.navigate(screen, params, { pop: true });
