import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { FOCUS_LANDING } from '@/components/ui/focusStyles';
import { useScreenFocus } from './useScreenFocus';

/** On the web, a tab that is not showing is only covered, which would leave its controls in the tab order. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const showing = useIsFocused();
  useScreenFocus(frame, showing);
  const hidden = !showing && Platform.OS === 'web';
  return (
    <View ref={frame} {...FOCUS_LANDING} style={[styles.frame, hidden && styles.hidden]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, hidden: { visibility: 'hidden' } as ViewStyle });
