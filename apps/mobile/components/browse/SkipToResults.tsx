import { useState, type RefObject } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { landOn } from '@/components/ui/landOn';
import { space } from '@/constants/metrics';

/** Takes a keyboard past the filter column. It shows only while it has the focus. */
export function SkipToResults({ results }: { results: RefObject<View | null> }) {
  const [focused, setFocused] = useState(false);
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      small
      variant="dark"
      label="Skip the filters"
      style={[styles.button, !focused && styles.unseen]}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onPress={() => landOn(results.current as unknown as HTMLElement)}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', zIndex: 1, top: space.xl + space.xs, left: space.xxl + space.sm },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
