import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColourName } from '@/constants/colours';
import { radius, size, space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Control, type ControlProps } from './Link';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'white' },
  dark: { fill: 'selected', ink: 'onSelected' },
  danger: { fill: 'errorFill', ink: 'white' },
  outline: { fill: 'card', ink: 'text', edge: 'softOutline' },
  text: { ink: 'text' },
} satisfies Record<string, Look>;

interface Look {
  fill?: ColourName;
  ink: ColourName;
  edge?: ColourName;
}

interface Props extends Omit<ControlProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, small, busy, disabled, style, ...rest }: Props) {
  const colours = useColours();
  const { fill, ink, edge }: Look = LOOKS[variant];
  return (
    <Control
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        fill ? { backgroundColor: colours[fill], borderColor: colours[edge ?? fill] } : styles.bare,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : icon && <Icon name={icon} colour={ink} />}
      <Text
        centred
        colour={ink}
        variant={small && fill ? 'small' : 'body'}
        weight="medium"
        style={[styles.label, !fill && styles.underlined]}
      >
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.field,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  small: { minHeight: size.target, paddingHorizontal: space.lg },
  bare: { minHeight: size.target, paddingHorizontal: space.xs, borderWidth: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
