import { DISCIPLINE_NAMES, TRAIT_NAMES, type Sex } from '@horse-marketplace/domain/choices';
import { formatHands, handsToInches, readHeight, speciesOf } from '@horse-marketplace/domain/height';
import { useController, useWatch } from 'react-hook-form';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipChoices } from '@/components/ui/ChipChoices';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import type { ListingEditor } from '@/hooks/useListingEditor';
import { BREED_CHOICES, type Choice } from '@/utils/choiceGroups';
import { marketOf } from '@/utils/searchEdits';
import { MARKET_NAMES } from '@/utils/searchWording';

type Props = Pick<ListingEditor, 'form'>;

const SEX_CHOICES: Choice<Sex>[] = [
  { value: 'mare', label: 'Mare or filly' },
  { value: 'gelding', label: 'Gelding' },
  { value: 'stallion', label: 'Stallion or colt' },
];

function HeightField({ form: { control } }: Props) {
  const [typed, type] = useWatch({ control, name: ['heightHands', 'type'] });
  const height = readHeight(typed);
  const market = height.ok && marketOf({ type: type ?? 'sale', species: speciesOf(handsToInches(height.value)) });
  return (
    <FormTextField
      control={control}
      name="heightHands"
      label="Height"
      unit="hands"
      hint={
        height.ok && market
          ? `${formatHands(height.value)}: listed under ${MARKET_NAMES[market]}.`
          : 'Such as 15.2, or 148cm. Up to 14.2 is a pony.'
      }
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

function Ticks({ form, name, names, ...words }: Props & TickProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <Field {...words} error={fieldState.error?.message}>
      <ChipChoices label={words.label} names={names} selected={value} onChange={onChange} ref={ref} />
    </Field>
  );
}

interface TickProps {
  name: 'disciplines' | 'traits';
  names: Record<string, string>;
  label: string;
  hint?: string;
}

export const HorsePanels = ({ form }: Props) => (
  <>
    <Panel title="The horse">
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormSelect control={form.control} name="breed" label="Breed or type" choices={BREED_CHOICES} />
      <HeightField form={form} />
      <FormTextField control={form.control} name="birthYear" label="Year of birth" keyboardType="number-pad" />
      <FormSelect control={form.control} name="sex" label="Sex" choices={SEX_CHOICES} />
      <FormTextField control={form.control} name="colour" label="Colour" />
      <Ticks form={form} name="disciplines" label="Disciplines" names={DISCIPLINE_NAMES} />
    </Panel>
    <Panel title="What buyers should know">
      <Ticks
        form={form}
        name="traits"
        label="Suitability (optional)"
        hint='Shown as "Seller says".'
        names={TRAIT_NAMES}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        hint="Temperament, experience, health, and the home you hope for."
        multiline
      />
    </Panel>
  </>
);
