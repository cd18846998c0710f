import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create<{ reduced: boolean }>((set) => {
  const update = (reduced: boolean) => set({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { reduced: false };
});

/** Whether the system asks for reduced motion. */
export const useLessMotion = () => useSetting((setting) => setting.reduced);
