import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  quiet: ['block', 'text'],
  card: ['card', 'text'],
  dark: ['nav', 'white'],
  onPhoto: ['scrim', 'white'],
  good: ['goodFill', 'white'],
  accent: ['accentFill', 'white'],
  caution: ['cautionTint', 'text'],
} as const;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A fact or status in a pill. It cannot be pressed. */
export function Tag({ label, tone = 'quiet', icon, small, style }: Props) {
  const [fill, ink] = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColours()[fill] }, style]}>
      {icon && <Icon name={icon} size="sm" colour={ink} />}
      <Text variant={small ? 'micro' : 'small'} weight="medium" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field + 2,
  },
  label: { flexShrink: 1 },
});
