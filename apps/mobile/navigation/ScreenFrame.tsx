import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { FOCUS_LANDING } from '@/components/ui/focusStyles';
import { useCoveredMark } from './useCoveredMark';
import { useScreenFocus } from './useScreenFocus';

/** Holds the tabs with their dock, which another screen may cover. */
export const TabsFrame = ({ children }: { children: ReactNode }) => (
  <View {...useCoveredMark(useIsFocused())} style={styles.frame}>
    {children}
  </View>
);

export function ScreenFrame({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const showing = useIsFocused();
  useScreenFocus(frame, showing);
  const covered = useCoveredMark(showing);
  const [wasShown, setWasShown] = useState(showing);
  if (showing && !wasShown) setWasShown(true);
  // A screen that is made ready out of sight is drawn between other work, and on the web only its first rows.
  const drawn = useDeferredValue(true, showing) || wasShown;
  return (
    <View ref={frame} {...FOCUS_LANDING} {...covered} style={wasShown ? styles.frame : styles.waiting}>
      <CrashBoundary>{drawn && children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // A phone's swipe back shows the screen beneath before it has the focus.
  waiting: Platform.OS === 'web' ? { display: 'none' } : { flex: 1 },
});
