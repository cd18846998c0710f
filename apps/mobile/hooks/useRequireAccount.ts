import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/**
 * Gives a function that runs an action now or, for a guest, opens Welcome and runs it once after sign-in.
 * The action outlives the render that made it, so it should ask the services who is signed in.
 */
export function useRequireAccount() {
  const { session, gate } = useServices();
  const navigation = useNavigation();

  return useCallback(
    (action: () => void, reason?: string) => {
      const decide = () => {
        if (session.accountId()) return action();
        gate.hold(action, reason);
        navigation.navigate('Welcome');
      };
      if (session.store.getState().status === 'restoring') void session.restored.then(decide);
      else decide();
    },
    [session, gate, navigation],
  );
}
