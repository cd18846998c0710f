import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Destination } from '@/types/navigation';
import { actionFor } from '@/utils/destinations';

export function useGo() {
  const navigation = useNavigation();
  return useCallback((to: Destination) => navigation.dispatch(actionFor(to)), [navigation]);
}

/** Goes back, or to Browse when there is nothing to go back to. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(actionFor({ screen: 'Browse' }));
  }, [navigation]);
}
