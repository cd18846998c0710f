import { useState } from 'react';
import { Platform, View } from 'react-native';
import { space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { groupMatches, onlyMatch, type Choice } from '@/utils/choiceGroups';
import { Checkbox } from './Checkbox';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** A list this short is quicker to read than to search. */
export const SHORT_LIST = 8;

interface Props<Value extends string> {
  /** What is being chosen, such as "County". */
  label: string;
  choices: readonly Choice<Value>[];
  selected: readonly Value[];
  onChange: (selected: Value[]) => void;
  single?: boolean;
  /** When given, a choice that it leaves out counts as zero. */
  counts?: Partial<Record<Value, number>>;
}

/** It does not scroll by itself, so that it can sit in a sheet or a longer form. */
export function ChoiceList<Value extends string>({ label, choices, selected, onChange, single, counts }: Props<Value>) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const groups = groupMatches(choices, typed);
  const [visited, setVisited] = useState<Value>();
  const shown = groups.flatMap(({ members }) => members.map(({ value }) => value));
  const tabStop = [visited, ...selected].find((value) => value && shown.includes(value)) ?? shown[0];

  /** On the web the list is one stop for Tab, and the arrows move within it. */
  const roving = (value: Value) =>
    Platform.OS === 'web' && ({ tabIndex: value === tabStop ? 0 : -1, onFocus: () => setVisited(value) } as const);

  function choose(value: Value, checked: boolean) {
    if (single) onChange([value]);
    else onChange(checked ? [...selected, value] : selected.filter((other) => other !== value));
  }

  function chooseTyped() {
    const match = single && onlyMatch(choices, typed);
    if (match) choose(match, true);
  }

  return (
    <View style={styles.list}>
      {choices.length > SHORT_LIST && (
        <SearchField
          label={`Search ${label.toLowerCase()}`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={chooseTyped}
          style={styles.search}
        />
      )}
      {groups.length === 0 && (
        <Text role="status" colour="muted">
          Nothing matches that. Try fewer letters.
        </Text>
      )}
      <View role={single ? 'radiogroup' : 'group'} aria-label={label} style={styles.list}>
        {groups.map(({ title, members }) => (
          <View key={title}>
            {title !== '' && (
              <Text variant="micro" colour="muted" style={styles.group}>
                {title}
              </Text>
            )}
            {members.map(({ value, label: name }) => (
              <Checkbox
                key={value}
                label={name}
                radio={single}
                checked={selected.includes(value)}
                count={counts && (counts[value] ?? 0)}
                onChange={(checked) => choose(value, checked)}
                {...roving(value)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { gap: space.md },
  search: { borderColor: colours.outline },
  group: { paddingVertical: space.xs, textTransform: 'uppercase', letterSpacing: 0.6 },
}));
