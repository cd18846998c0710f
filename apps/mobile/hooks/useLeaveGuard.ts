import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/services/confirm';

/** Asks before a screen with unsaved edits is left. Gives a function that leaves without asking, for after a save. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you have not saved will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return (leave: () => void) => {
    // A slow save can finish after the person has gone elsewhere.
    if (!navigation.isFocused()) return;
    saved.current = true;
    leave();
  };
}
