import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { EditorForm } from '@/components/editor/EditorForm';
import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { useAccountId } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { waitOf } from '@/services/api/waitOf';
import { listingToEditQuery } from '@/services/listings/listingQueries';
import type { RouteProps, StackParams } from '@/types/navigation';

export function SellScreen({ route }: RouteProps<'Sell'>) {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams, 'Sell'>>();
  const [newId] = useState(randomUUID);
  const id = route.params?.id ?? newId;
  // Once the draft exists its id goes in the address, so that a reload returns to it.
  const onCreated = () => navigation.setParams({ id });
  return (
    <Page narrow>
      <StackHeader title={id === newId ? 'New listing' : 'Edit listing'} />
      {id === newId ? <EditorForm id={id} onCreated={onCreated} /> : <StoredListing key={id} id={id} />}
    </Page>
  );
}

function StoredListing({ id }: { id: string }) {
  const query = useQuery(listingToEditQuery(useServices(), useAccountId(), id));
  const wait = waitOf(query);
  if (query.data?.view === 'own') return <EditorForm id={id} listing={query.data} />;
  if (!query.data && !wait.missing) return <NotLoaded {...wait} />;
  return (
    <EmptyCard
      icon="albums-outline"
      title="This listing can't be edited"
      message="It has been deleted, or it is not yours."
      action={{ label: 'My Listings', to: { screen: 'MyListings' } }}
    />
  );
}
