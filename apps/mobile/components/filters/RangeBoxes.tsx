import { RANGES, type Measure } from '@horse-marketplace/domain/search/query';
import { useId } from 'react';
import { Platform, View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextEntry } from '@/components/ui/TextEntry';
import { useFocusRing } from '@/components/ui/useFocusRing';
import { radius, size, space } from '@/constants/metrics';
import { weight } from '@/constants/typography';
import type { FilterEdits } from '@/hooks/useFilterEdits';
import { themedStyles } from '@/hooks/useTheme';
import { MEASURES } from '@/utils/rangeScales';

interface Props {
  measure: Measure;
  edits: FilterEdits;
}

/** Digits first, with letters in reach for "148cm" and "8k". Only iOS has such a keyboard. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

function Box({ measure, edits, end, errorId }: Props & { end: 'Min' | 'Max'; errorId: string }) {
  const styles = useStyles();
  const bound = RANGES[measure][end === 'Min' ? 0 : 1];
  const value = edits.search[bound];
  const invalid = edits.errorOf(measure)?.at === bound;
  const { handlers, ring } = useFocusRing({ onBlur: () => edits.settle() });
  return (
    <View style={[styles.box, end === 'Min' ? styles.first : styles.second, invalid && styles.invalid, ring]}>
      <Text aria-hidden variant="micro" weight="regular" colour="muted" style={styles.label}>
        {end}
      </Text>
      <TextEntry
        aria-label={`${end} ${measure}`}
        aria-invalid={invalid}
        aria-describedby={invalid ? errorId : undefined}
        placeholder="Any"
        value={edits.typed[bound] ?? (value === undefined ? '' : MEASURES[measure].format(value))}
        onChangeText={(text) => edits.type(bound, text)}
        onSubmitEditing={() => edits.settle()}
        keyboardType={measure === 'age' ? 'number-pad' : KEYBOARD}
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        maxLength={40}
        style={styles.input}
        {...handlers}
      />
    </View>
  );
}

export function RangeBoxes(props: Props) {
  const styles = useStyles();
  const errorId = useId();
  return (
    <View style={styles.range}>
      <View style={styles.pair}>
        <Box end="Min" errorId={errorId} {...props} />
        <Box end="Max" errorId={errorId} {...props} />
      </View>
      <FieldError id={errorId} message={props.edits.errorOf(props.measure)?.message} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  range: { gap: space.xs },
  pair: { flexDirection: 'row' },
  box: { flex: 1, paddingHorizontal: space.md, borderWidth: 1, borderColor: colours.outline },
  first: { borderTopLeftRadius: radius.field, borderBottomLeftRadius: radius.field },
  second: { marginLeft: -1, borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field },
  invalid: { zIndex: 1, borderColor: colours.error, backgroundColor: colours.errorTint },
  label: { paddingTop: 6 },
  // The input reaches up behind its label, so that the whole box can be tapped.
  input: { minHeight: size.field - 2, marginTop: -20, paddingTop: space.lg, fontWeight: weight.medium },
}));
