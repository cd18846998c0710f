import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColourName } from '@/constants/colours';
import { typography, weight as weights, type TextVariant } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  weight?: keyof typeof weights;
  centred?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', colour = 'text', weight, centred, heading, style, ...rest }: Props) {
  const colours = useColours();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles[variant],
        { color: colours[colour] },
        weight && { fontWeight: weights[weight] },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' } });
