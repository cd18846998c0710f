import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';
import { countCharacters } from '@horse-marketplace/domain/text';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { createStable } from '@/services/stable/createStable';
import { useService } from './useServices';

const PAUSE_MS = 400;
const LONGEST_UNSAVED_MS = 2000;
const { max } = TEXT_LIMITS.note;

/** A note that saves at each pause in the typing, and at once when its field or the app is left. */
export function useNoteDraft(listingId: string, saved: string) {
  const stable = useService(createStable);
  // The saved note is trimmed, and may change on another device, so it is not what a field in use should show.
  const [draft, setDraft] = useState<string>();
  const saveSoon = useMemo(() => {
    const save = (typed: string) => stable.writeNote(listingId, Array.from(typed.trim()).slice(0, max).join(''));
    return debounce(save, PAUSE_MS, { maxWait: LONGEST_UNSAVED_MS });
  }, [stable, listingId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveSoon.flush);
    return () => {
      subscription.remove();
      saveSoon.flush();
    };
  }, [saveSoon]);

  const value = draft ?? saved;
  const length = countCharacters(value);
  return {
    length,
    field: {
      value,
      onChangeText(typed: string) {
        setDraft(typed);
        saveSoon(typed);
      },
      onBlur() {
        saveSoon.flush();
        if (length <= max) setDraft(undefined);
      },
    },
  };
}
