import { NotificationsRow } from '@/components/account/NotificationsRow';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { DownloadMyData } from '@/components/safety/DownloadMyData';
import { NameAndAvatar } from '@/components/seller/SellerIntro';
import { FormScroll } from '@/components/ui/FormScroll';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountScreen() {
  const account = useAccount();
  const signOut = useSignOut();
  const go = useGo();
  if (!account) return null;

  return (
    <Page narrow>
      <StackHeader title="Account" />
      <FormScroll>
        <NameAndAvatar name={account.displayName} avatarUrl={account.avatarUrl} detail={account.email} />
        <Panel rows>
          <ListRow icon="create-outline" label="Edit seller page" to={{ screen: 'EditSellerPage' }} />
          <ListRow
            icon="storefront-outline"
            label="View seller page"
            to={{ screen: 'Seller', params: { id: account.id } }}
          />
          <ListRow icon="bookmark-outline" label="Saved searches" to={{ screen: 'SavedSearches' }} />
          <NotificationsRow on={account.notificationsOn} />
        </Panel>
        <Panel rows>
          <ListRow icon="key-outline" label="Change password" to={{ screen: 'ChangePassword' }} />
          <ListRow icon="ban-outline" label="Blocked people" to={{ screen: 'Blocked' }} />
          <DownloadMyData />
        </Panel>
        <Panel rows>
          <ListRow
            icon="log-out-outline"
            label="Sign out"
            trailing={null}
            onPress={async () => (await signOut()) && go({ screen: 'Browse' })}
          />
          <ListRow destructive icon="trash-outline" label="Delete account" to={{ screen: 'DeleteAccount' }} />
        </Panel>
      </FormScroll>
    </Page>
  );
}
