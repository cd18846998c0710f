import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useColours } from '@/hooks/useTheme';

type Handlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Handlers for an input, and the style that marks its frame while it has the focus. */
export function useFocusRing({ onFocus, onBlur }: Handlers) {
  const { selected } = useColours();
  const [focused, setFocused] = useState(false);
  const handlers: Handlers = {
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return { handlers, ring: focused && { borderColor: selected, boxShadow: `0 0 0 1px ${selected}` } };
}
