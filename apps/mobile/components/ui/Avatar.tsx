import { StyleSheet, Text, View } from 'react-native';
import { size as sizes } from '@/constants/metrics';
import { weight } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';
import { Photo } from './Photo';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** Decoration only: the name is always written beside it. */
export function Avatar({ name, uri, size = sizes.target }: { name: string; uri?: string | null; size?: number }) {
  const { accentTint, text } = useColours();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  if (uri) return <Photo uri={uri} style={disc} />;
  return (
    <View aria-hidden style={[styles.initials, disc, { backgroundColor: accentTint }]}>
      <Text allowFontScaling={false} style={{ color: text, fontSize: size * 0.38, fontWeight: weight.bold }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ initials: { alignItems: 'center', justifyContent: 'center' } });
