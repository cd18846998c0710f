import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';

/** On the web, a tab that is not showing is only covered, which would leave its controls in the tab order. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.frame, hidden && styles.hidden]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, hidden: { visibility: 'hidden' } as ViewStyle });
