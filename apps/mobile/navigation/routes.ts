import type { IconName } from '@/types/icons';
import type { ScreenName, TabParams } from '@/types/navigation';

export interface RouteEntry {
  path: string;
  title: string;
  /** Set on a screen that needs an account: what a guest sees in its place. */
  gate?: { icon: IconName; title: string; message: string };
}

const ACCOUNT = {
  icon: 'person-outline',
  title: 'Sign in to your account',
  message: 'One account is all you need to buy, loan and sell.',
} as const;

const MESSAGES = {
  icon: 'chatbubble-outline',
  title: 'Sign in to message owners',
  message: 'Each horse you ask about gets its own conversation.',
} as const;

const SELLING = {
  icon: 'albums-outline',
  title: 'Sign in to list a horse',
  message: 'Offer a horse or pony for sale or loan, with photos and videos.',
} as const;

export const TAB_ROUTES: Record<keyof TabParams, RouteEntry> = {
  Browse: { path: '', title: 'Browse' },
  Stable: {
    path: 'stable',
    title: 'Stable',
    gate: {
      icon: 'heart-outline',
      title: 'Sign in to keep a Stable',
      message: 'Save the horses you like, then compare them side by side.',
    },
  },
  Inbox: { path: 'inbox', title: 'Inbox', gate: MESSAGES },
  MyListings: { path: 'my-listings', title: 'My Listings', gate: SELLING },
};

/** The web app and the API share an origin, so these paths are singular where the API's are plural. */
export const STACK_ROUTES: Record<Exclude<ScreenName, keyof TabParams>, RouteEntry> = {
  Horse: { path: 'horse/:id', title: 'Horse' },
  // Only the installed app gets here: in a browser, the server answers with the share page.
  SharedHorse: { path: 'public/horses/:slug', title: 'Horse' },
  Compare: { path: 'compare', title: 'Compare' },
  Conversation: { path: 'conversation/:id', title: 'Conversation', gate: MESSAGES },
  Enquire: { path: 'enquire/:listingId', title: 'Conversation', gate: MESSAGES },
  Seller: { path: 'seller/:id', title: 'Seller' },
  Sell: { path: 'sell/:id?', title: 'Sell or loan', gate: SELLING },
  SavedSearches: {
    path: 'saved-searches',
    title: 'Saved searches',
    gate: {
      icon: 'bookmark-outline',
      title: 'Sign in to save searches',
      message: 'Keep a search, and come back to see what is new.',
    },
  },
  Account: { path: 'account', title: 'Account', gate: ACCOUNT },
  EditSellerPage: { path: 'account/seller-page', title: 'Seller page', gate: ACCOUNT },
  ChangePassword: { path: 'account/password', title: 'Change password', gate: ACCOUNT },
  Blocked: { path: 'account/blocked', title: 'Blocked people', gate: ACCOUNT },
  DeleteAccount: { path: 'account/delete', title: 'Delete account', gate: ACCOUNT },
  Welcome: { path: 'welcome', title: 'Welcome' },
  ForgotPassword: { path: 'forgot-password', title: 'Forgotten password' },
  ResetPassword: { path: 'reset-password', title: 'Reset password' },
  NotFound: { path: '*', title: 'Page not found' },
};
