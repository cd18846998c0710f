import { useId, useState } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { size, space } from '@/constants/metrics';
import type { IconName } from '@/types/icons';
import { DiscButton } from './DiscButton';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { useFocusRing } from './useFocusRing';

interface Props extends FieldProps, Omit<TextEntryProps, 'style'> {
  icon?: IconName;
  unit?: string;
}

/** With `secureTextEntry` it also has an eye that reveals the text. */
export function TextField({ label, hint, error, icon, unit, style, secureTextEntry, ...input }: Props) {
  const frame = useFieldBox();
  const noteId = useId();
  const { handlers, ring } = useFocusRing(input);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, hint, error, noteId, style }}>
      <View style={[frame.box, !!error && frame.invalid, ring]}>
        {icon && <Icon name={icon} colour="muted" />}
        <TextEntry
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
          {...handlers}
        />
        {!!unit && <Text colour="muted">{unit}</Text>}
        {secureTextEntry && (
          <DiscButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            colour="muted"
            style={styles.eye}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

/** A phone's box grows with its text unasked. */
const growing = Platform.OS === 'web' && ({ fieldSizing: 'content', maxHeight: size.field * 7 } as TextStyle);

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: size.field - 2 },
  multiline: { minHeight: size.field * 2.5, paddingVertical: space.md, textAlignVertical: 'top', ...growing },
  eye: { marginRight: -space.md },
});
