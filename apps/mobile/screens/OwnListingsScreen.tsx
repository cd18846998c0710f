import { useInfiniteQuery } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { OwnListingRow } from '@/components/own-listings/OwnListingRow';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { RowList } from '@/components/ui/RowList';
import { space } from '@/constants/metrics';
import { useAccountId } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useWidthClass } from '@/hooks/useWidthClass';
import { waitOf } from '@/services/api/waitOf';
import { ownListingsQuery } from '@/services/listings/listingQueries';

const NEW_LISTING = { label: 'New listing', to: { screen: 'Sell' } } as const;

export function OwnListingsScreen() {
  const { gutter } = useWidthClass();
  const query = useInfiniteQuery(ownListingsQuery(useServices(), useAccountId()));
  const listings = query.data?.pages.flatMap(({ items }) => items);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <Page narrow>
      <PageHeading title="My Listings" />
      {!listings ? (
        <NotLoaded {...waitOf(query)} />
      ) : listings.length === 0 && !query.hasNextPage ? (
        <ScrollView>
          <EmptyCard
            icon="albums-outline"
            title="No listings yet"
            message="Offer a horse or pony for sale or loan."
            action={NEW_LISTING}
          />
        </ScrollView>
      ) : (
        <RowList
          data={listings}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OwnListingRow listing={item} />}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: space.xs, paddingBottom: space.lg }}
          ListHeaderComponent={<Button {...NEW_LISTING} icon="add" style={{ marginBottom: space.md }} />}
          ListFooterComponent={query.hasNextPage ? <NotLoaded {...waitOf(query)} retry={loadMore} /> : null}
        />
      )}
    </Page>
  );
}
