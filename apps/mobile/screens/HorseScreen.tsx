import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { HorseAbsent } from '@/components/horse/HorseAbsent';
import { HorseView } from '@/components/horse/HorseView';
import { useHorse } from '@/hooks/useHorse';
import { useMarkSeen } from '@/hooks/useSeen';
import { useTitle } from '@/hooks/useTitle';
import type { RouteProps } from '@/types/navigation';

export function HorseScreen({ route: { params } }: RouteProps<'Horse'>) {
  const navigation = useNavigation();
  const profile = useHorse(params.id);
  const { horse, goneName, status, wait } = profile;
  useMarkSeen(params.id);
  useTitle(horse?.name ?? goneName);

  // A draft has no profile yet, and only its seller can find it.
  useEffect(() => {
    if (status === 'draft') navigation.dispatch(StackActions.replace('Sell', { id: params.id }));
  }, [navigation, status, params.id]);

  return horse ? <HorseView {...profile} horse={horse} /> : <HorseAbsent goneName={goneName} wait={wait} />;
}
