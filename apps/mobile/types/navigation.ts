import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type TabParams = {
  /** The search, as the address's query string holds it. */
  Browse: Record<string, string | undefined> | undefined;
  Stable: undefined;
  Inbox: undefined;
  MyListings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Horse: { id: string };
  SharedHorse: { slug: string };
  /** Listing ids, joined by commas. */
  Compare: { ids: string };
  Conversation: { id: string };
  /** The conversation about a horse, which may not exist yet. */
  Enquire: { listingId: string };
  Seller: { id: string };
  Sell: { id?: string } | undefined;
  SavedSearches: undefined;
  Account: undefined;
  EditSellerPage: undefined;
  ChangePassword: undefined;
  Blocked: undefined;
  DeleteAccount: undefined;
  Welcome: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  NotFound: undefined;
};

type ScreenParams = TabParams & Omit<StackParams, 'Tabs'>;

export type ScreenName = keyof ScreenParams;

/** Any screen with its parameters, whether it is a tab or sits above the tabs. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { screen: Name; params?: ScreenParams[Name] }
    : { screen: Name; params: ScreenParams[Name] };
}[ScreenName];

export interface RouteProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can merge.
    interface RootParamList extends StackParams {}
  }
}
