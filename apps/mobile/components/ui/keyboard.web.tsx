import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

// A browser moves the input in use clear of its keyboard by itself.

export const KeyboardScroll = ({ clearance, ...rest }: ScrollViewProps & { clearance: number }) => (
  <ScrollView {...rest} />
);

export const KeyboardRider = ({ children }: { children: ReactNode }) => children;

export const KeyboardSpace = ({ children }: { children: ReactNode }) => <View style={styles.fill}>{children}</View>;

export const useKeyboardHeight = () => 0;

const styles = StyleSheet.create({ fill: { flex: 1 } });
