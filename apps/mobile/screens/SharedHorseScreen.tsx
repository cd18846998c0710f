import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HorseAbsent } from '@/components/horse/HorseAbsent';
import { useServices } from '@/hooks/useServices';
import { waitOf } from '@/services/api/waitOf';
import { sharedHorseQuery } from '@/services/listings/listingQueries';
import type { RouteProps } from '@/types/navigation';

/** A public link opened in the installed app gives way to that horse's profile. */
export function SharedHorseScreen({ route }: RouteProps<'SharedHorse'>) {
  const navigation = useNavigation();
  const query = useQuery(sharedHorseQuery(useServices(), route.params.slug));
  const id = query.data?.id;
  useEffect(() => {
    if (id) navigation.dispatch(StackActions.replace('Horse', { id }));
  }, [navigation, id]);
  return <HorseAbsent wait={waitOf(query)} />;
}
