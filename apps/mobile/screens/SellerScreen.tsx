import { useQuery } from '@tanstack/react-query';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { SellerHorses } from '@/components/seller/SellerHorses';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { useSearchResults } from '@/hooks/useSearchResults';
import { useServices } from '@/hooks/useServices';
import { useTitle } from '@/hooks/useTitle';
import { waitOf } from '@/services/api/waitOf';
import { sellerQuery } from '@/services/listings/listingQueries';
import type { RouteProps } from '@/types/navigation';

export function SellerScreen({ route }: RouteProps<'Seller'>) {
  const query = useQuery(sellerQuery(useServices(), route.params.id));
  // Asked for beside the seller, and not after.
  const results = useSearchResults({ sellerId: route.params.id });
  const wait = waitOf(query);
  useTitle(query.data?.displayName);
  return (
    <Page>
      <StackHeader title="Seller" />
      {wait.missing ? (
        <EmptyCard
          icon="storefront-outline"
          title="No seller page here"
          message="A seller's page appears once they have published a horse."
          action={{ label: 'Browse horses', to: { screen: 'Browse' } }}
        />
      ) : query.data ? (
        <SellerHorses seller={query.data} results={results} />
      ) : (
        <NotLoaded {...wait} />
      )}
    </Page>
  );
}
