import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { LessMotionContext } from '@/hooks/useLessMotion';
import { SchemeContext } from '@/hooks/useTheme';

/** Listens to the system's settings once, for the hundreds of parts of a screen that each need them. */
export function SystemLookProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [lessMotion, setLessMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setLessMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setLessMotion);
    return () => subscription.remove();
  }, []);
  return (
    <SchemeContext value={scheme}>
      <LessMotionContext value={lessMotion}>{children}</LessMotionContext>
    </SchemeContext>
  );
}
