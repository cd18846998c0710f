import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint beneath. */
export function Field({ label, hint, error, noteId, style, children }: FieldProps & FieldContent) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      {children}
      <FieldError id={noteId} message={error} />
      {!error && !!hint && (
        <Text id={noteId} variant="small" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldContent {
  noteId?: string;
  children: ReactNode;
}

export function FieldError({ message, id }: { message?: string; id?: string }) {
  if (!message) return null;
  return (
    <View id={id} accessible role="alert" aria-live="assertive" style={styles.error}>
      <Icon name="alert-circle" size="sm" colour="error" />
      <Text variant="small" colour="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export const useFieldBox = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  invalid: { borderColor: colours.error, backgroundColor: colours.errorTint },
}));

const styles = StyleSheet.create({
  field: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  message: { flex: 1 },
});
