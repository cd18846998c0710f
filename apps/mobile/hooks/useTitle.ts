import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the browser's tab and history entry after what the screen shows, once that is known. */
export function useTitle(title: string | undefined) {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
