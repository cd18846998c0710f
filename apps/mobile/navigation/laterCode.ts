// Everything that the web's first load leaves out. It is one chunk, since Expo would move whatever two chunks
// shared into the first load.
import { laterParts } from '@/components/laterParts';
import { useChatLifecycle } from '@/hooks/useChatLifecycle';
import { useStableLifecycle } from '@/hooks/useStableLifecycle';
import { AccountScreen } from '@/screens/AccountScreen';
import { BlockedScreen } from '@/screens/BlockedScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { ConversationScreen } from '@/screens/ConversationScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { EditSellerPageScreen } from '@/screens/EditSellerPageScreen';
import { EnquireScreen } from '@/screens/EnquireScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { OwnListingsScreen } from '@/screens/OwnListingsScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SavedSearchesScreen } from '@/screens/SavedSearchesScreen';
import { SellScreen } from '@/screens/SellScreen';
import { SellerScreen } from '@/screens/SellerScreen';
import { SharedHorseScreen } from '@/screens/SharedHorseScreen';
import { StableScreen } from '@/screens/StableScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

function Lifecycles() {
  useChatLifecycle();
  useStableLifecycle();
  return null;
}

export const laterCode = {
  Lifecycles,
  parts: laterParts,
  screens: {
    Account: AccountScreen,
    Blocked: BlockedScreen,
    ChangePassword: ChangePasswordScreen,
    Compare: CompareScreen,
    Conversation: ConversationScreen,
    DeleteAccount: DeleteAccountScreen,
    EditSellerPage: EditSellerPageScreen,
    Enquire: EnquireScreen,
    ForgotPassword: ForgotPasswordScreen,
    Inbox: InboxScreen,
    NotFound: NotFoundScreen,
    MyListings: OwnListingsScreen,
    ResetPassword: ResetPasswordScreen,
    SavedSearches: SavedSearchesScreen,
    Sell: SellScreen,
    Seller: SellerScreen,
    SharedHorse: SharedHorseScreen,
    Stable: StableScreen,
    Welcome: WelcomeScreen,
  },
};

export interface LaterCodeState {
  code?: typeof laterCode;
  failed: boolean;
  load: () => void;
}
