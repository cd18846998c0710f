import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `clearance` is the room kept between the input in use and the keyboard. */
export const KeyboardScroll = ({ clearance, ...rest }: ScrollViewProps & { clearance: number }) => (
  <KeyboardAwareScrollView bottomOffset={clearance} {...rest} />
);

/** Rides on top of the keyboard, which covers the home bar's inset. */
export function KeyboardRider({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Fills the page and shrinks as the keyboard opens, for a list with an input beneath it. */
export const KeyboardSpace = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

export const useKeyboardHeight = () => useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));

const styles = StyleSheet.create({ fill: { flex: 1 } });
