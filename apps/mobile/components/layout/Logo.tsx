import { Image, StyleSheet, View } from 'react-native';
import mark from '@/assets/mark.png';
import { space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';

/** The mark is white, so anywhere but on the navigation it needs its `tile`. */
export function Logo({ size = space.xxl, tile }: { size?: number; tile?: boolean }) {
  const { nav } = useColours();
  const inner = tile ? size * 0.7 : size;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, tile && { borderRadius: size * 0.3, backgroundColor: nav }]}
    >
      <Image source={mark} style={{ width: inner, height: inner }} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
