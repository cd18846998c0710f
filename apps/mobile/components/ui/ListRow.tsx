import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/metrics';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Control, type ControlProps } from './Link';
import { Text } from './Text';

export interface ListRowProps extends Omit<ControlProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Shown quietly at the right. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({ label, detail, icon, value, trailing, destructive, style, ...rest }: ListRowProps) {
  const ink = destructive ? 'error' : 'text';
  return (
    <Control style={[styles.row, rest.disabled && styles.disabled, style]} {...rest}>
      {icon && <Icon name={icon} colour={ink} />}
      <View style={styles.words}>
        <Text weight="medium" colour={ink}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" colour="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? <Icon name="chevron-forward" size="sm" colour="muted" /> : trailing}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.sm,
    borderRadius: radius.tick,
  },
  disabled: { opacity: 0.45 },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
