import { groupDigits } from '@horse-marketplace/domain/text';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'style' | 'tabIndex' | 'onFocus'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Shows only the box, and keeps the label for screen readers. */
  boxOnly?: boolean;
  /** One of a set, of which only one can be chosen. */
  radio?: boolean;
  count?: number;
}

export function Checkbox({ label, checked, onChange, boxOnly, radio, count, disabled, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      aria-label={boxOnly ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, boxOnly && styles.alone, disabled && styles.disabled, style]}
      {...rest}
    >
      <View style={[styles.box, radio && styles.round, checked && styles.ticked]}>
        {checked && <Icon name="checkmark" size="sm" colour="onSelected" />}
      </View>
      {!boxOnly && (
        <Text colour={count === 0 && !checked ? 'muted' : 'text'} style={styles.label}>
          {label}
        </Text>
      )}
      {count !== undefined && (
        <Text variant="small" colour="muted">
          {groupDigits(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    minWidth: size.target,
    borderRadius: radius.field,
  },
  alone: { justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  box: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tick,
    borderColor: colours.outline,
  },
  round: { borderRadius: radius.pill },
  ticked: { borderColor: colours.selected, backgroundColor: colours.selected },
  label: { flex: 1 },
}));
