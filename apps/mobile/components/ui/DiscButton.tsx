import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColourName } from '@/constants/colours';
import { radius, size } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Control, type ControlProps } from './Link';

const LOOKS = {
  plain: [null, 'text'],
  quiet: [null, 'muted'],
  card: ['card', 'text'],
  dark: ['selected', 'onSelected'],
  accent: ['accentFill', 'white'],
  onPhoto: ['scrim', 'white'],
  onNav: ['navDisc', 'white'],
} as const;

interface Props extends Omit<ControlProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof LOOKS;
  colour?: ColourName;
  badge?: number;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
}

export function DiscButton({ icon, label, variant = 'plain', colour, badge = 0, busy, style, ...rest }: Props) {
  const colours = useColours();
  const [fill, ink] = LOOKS[variant];
  return (
    <Control
      aria-label={label}
      aria-busy={busy}
      style={[styles.disc, fill && { backgroundColor: colours[fill] }, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        <Icon name={icon} size={variant === 'quiet' ? 'sm' : fill ? 'md' : 'lg'} colour={colour ?? ink} />
      )}
      <CountBadge count={badge} style={styles.badge} />
    </Control>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -6, right: -6 },
});
