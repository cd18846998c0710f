import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'block', ink: 'text', icon: 'information-circle-outline' },
  good: { fill: 'block', ink: 'text', icon: 'checkmark-circle' },
  caution: { fill: 'cautionTint', ink: 'text', icon: 'warning-outline' },
  error: { fill: 'errorTint', ink: 'error', icon: 'alert-circle' },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'info', icon, action, style }: Props) {
  const colours = useColours();
  const look = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colours[look.fill] }, style]}>
      <Icon name={icon ?? look.icon} colour={tone === 'good' ? 'good' : look.ink} />
      <Text
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant="small"
        colour={look.ink}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
