import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { space } from '@/constants/metrics';

interface Props<Value extends string> {
  label: string;
  names: Record<Value, string>;
  selected?: Value[];
  counts?: Record<string, number>;
  onChange: (selected: Value[]) => void;
  /** To the first chip, for a form to focus when the choice is missing. */
  ref?: Ref<View>;
}

export function ChipChoices<Value extends string>({
  label,
  names,
  selected = [],
  counts,
  onChange,
  ref,
}: Props<Value>) {
  return (
    <View role="group" aria-label={label} style={chipStyles.row}>
      {(Object.keys(names) as Value[]).map((value, index) => {
        const chosen = selected.includes(value);
        return (
          <Chip
            key={value}
            ref={index === 0 ? ref : undefined}
            label={names[value]}
            selected={chosen}
            count={counts?.[value]}
            onPress={() => onChange(chosen ? selected.filter((other) => other !== value) : [...selected, value])}
          />
        );
      })}
    </View>
  );
}

export const chipStyles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
