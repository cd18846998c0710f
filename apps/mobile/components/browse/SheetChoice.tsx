import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceList, SHORT_LIST } from '@/components/ui/ChoiceList';
import { INNER_RING } from '@/components/ui/focusStyles';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/metrics';
import type { IconName } from '@/types/icons';
import type { Choice } from '@/utils/choiceGroups';

interface Props<Value extends string> {
  icon: IconName;
  title: string;
  /** What is being chosen, where that is not the title. */
  subject?: string;
  /** Goes before the chosen value on the button. */
  lead?: string;
  note?: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For a choice that can be left unmade. */
  unset?: { prompt: string; clearLabel: string; onClear: () => void };
}

/** A quiet button that shows one choice, and opens a sheet of the others. */
export function SheetChoice<Value extends string>(props: Props<Value>) {
  const { icon, title, subject = title, lead = '', note, choices, value, onChange, unset } = props;
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  const ink = chosen ? 'text' : 'accentText';

  function finish(next?: Value) {
    close();
    if (next) onChange(next);
    else unset?.onClear();
  }

  return (
    <>
      <Touchable
        aria-label={chosen && `${title}: ${lead}${chosen}`}
        aria-haspopup="dialog"
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name={icon} size="sm" colour={ink} />
        <Text variant="small" weight="medium" colour={ink} numberOfLines={1}>
          {chosen ? lead + chosen : unset?.prompt}
        </Text>
      </Touchable>
      <Sheet
        open={open}
        title={title}
        tall={choices.length > SHORT_LIST}
        onClose={close}
        footer={unset && chosen && <Button variant="text" label={unset.clearLabel} onPress={() => finish()} />}
      >
        {note && <Text colour="muted">{note}</Text>}
        <ChoiceList
          single
          label={subject}
          choices={choices}
          selected={value ? [value] : []}
          onChange={([next]) => finish(next)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    maxWidth: '100%',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    ...INNER_RING,
  },
});
