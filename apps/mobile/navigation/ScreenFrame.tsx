import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { FOCUS_LANDING } from '@/components/ui/focusStyles';
import { useScreenFocus } from './useScreenFocus';

/** On the web, a tab that is not showing is only covered. public/index.html takes this mark out of the tab order. */
const COVERED = Platform.select<object>({ web: { dataSet: { covered: 'true' } } });

export function ScreenFrame({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const showing = useIsFocused();
  useScreenFocus(frame, showing);
  // A screen that is made ready out of sight is drawn between other work.
  const drawn = useDeferredValue(true, showing) || showing;
  return (
    <View ref={frame} {...(showing ? FOCUS_LANDING : COVERED)} style={styles.frame}>
      <CrashBoundary>{drawn && children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
