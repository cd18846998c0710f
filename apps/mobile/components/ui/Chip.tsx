import { groupDigits } from '@horse-marketplace/domain/text';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When given, the chip is a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** A chosen value that a press takes away. */
  removable?: boolean;
}

export function Chip({ label, selected, count, icon, removable, style, ...rest }: Props) {
  const styles = useStyles();
  const filled = selected || removable;
  const ink = filled ? 'onSelected' : count === 0 ? 'muted' : 'text';
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      aria-label={removable ? `Remove ${label}` : undefined}
      style={[styles.chip, filled && styles.filled, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size="sm" colour={ink} />}
      <Text variant="small" weight="medium" colour={ink} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" colour={filled ? ink : 'muted'}>
          {groupDigits(count)}
        </Text>
      )}
      {removable && <Icon name="close" size="sm" colour={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colours.softOutline,
    backgroundColor: colours.card,
  },
  filled: { borderColor: colours.selected, backgroundColor: colours.selected },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
