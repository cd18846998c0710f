import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { space } from '@/constants/metrics';

interface Props<Value extends string> {
  label: string;
  names: Record<Value, string>;
  selected?: Value[];
  counts?: Record<string, number>;
  onChange: (selected: Value[]) => void;
}

export function ChipChoices<Value extends string>({ label, names, selected = [], counts, onChange }: Props<Value>) {
  return (
    <View role="group" aria-label={label} style={chipStyles.row}>
      {(Object.keys(names) as Value[]).map((value) => {
        const chosen = selected.includes(value);
        return (
          <Chip
            key={value}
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
