import { useId, useState, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import type { Choice } from '@/utils/choiceGroups';
import { Button } from './Button';
import { ChoiceList, SHORT_LIST } from './ChoiceList';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** When given, a chosen value can be taken away again. */
  onClear?: () => void;
  placeholder?: string;
  ref?: Ref<View>;
}

export function SelectField<Value extends string>(props: Props<Value>) {
  const { choices, value, onChange, onClear, placeholder = 'Choose', ref, ...field } = props;
  const frame = useFieldBox();
  const noteId = useId();
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);

  function finish(next?: Value) {
    setOpen(false);
    if (next === undefined) onClear?.();
    else onChange(next);
  }

  return (
    <Field {...field} noteId={noteId}>
      <Touchable
        ref={ref}
        aria-label={`${field.label}: ${chosen?.label ?? placeholder}`}
        aria-haspopup="dialog"
        aria-describedby={field.error || field.hint ? noteId : undefined}
        style={[frame.box, !!field.error && frame.invalid]}
        onPress={() => setOpen(true)}
      >
        <Text colour={chosen ? 'text' : 'muted'} style={styles.value}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" size="sm" colour="muted" />
      </Touchable>
      <Sheet
        open={open}
        title={field.label}
        tall={choices.length > SHORT_LIST}
        onClose={() => setOpen(false)}
        footer={onClear && chosen && <Button label="Clear" variant="text" onPress={() => finish()} />}
      >
        <ChoiceList
          single
          label={field.label}
          choices={choices}
          selected={chosen ? [chosen.value] : []}
          onChange={([next]) => finish(next)}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
