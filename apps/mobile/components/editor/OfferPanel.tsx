import type { ListingType } from '@horse-marketplace/domain/choices';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormTextField } from '@/components/forms/FormTextField';
import { Checkbox } from '@/components/ui/Checkbox';
import { Panel } from '@/components/ui/Panel';
import { radius, space } from '@/constants/metrics';
import type { ListingEditor } from '@/hooks/useListingEditor';
import { themedStyles } from '@/hooks/useTheme';
import { COUNTY_CHOICES } from '@/utils/choiceGroups';

const TYPES: [ListingType, string][] = [
  ['sale', 'For sale'],
  ['loan', 'For loan'],
];

export function OfferPanel({ form: { control } }: Pick<ListingEditor, 'form'>) {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <Panel title="The offer">
      <View role="radiogroup" aria-label="Listing type" style={styles.types}>
        {TYPES.map(([type, label]) => (
          <Checkbox
            key={type}
            radio
            label={label}
            checked={value === type}
            style={[styles.type, value === type && styles.chosen]}
            onChange={() => onChange(type)}
          />
        ))}
      </View>
      {value === 'loan' ? (
        <FormTextField
          key="terms"
          control={control}
          name="loanTerms"
          label="Loan terms"
          hint="Full or part loan, for how long, who pays for what, and whether the horse may move."
          multiline
        />
      ) : (
        <FormTextField
          key="price"
          control={control}
          name="pricePence"
          label="Price"
          placeholder="£"
          keyboardType="decimal-pad"
        />
      )}
      <FormSelect
        control={control}
        name="county"
        label="County"
        hint="Buyers see the county and nothing closer."
        choices={COUNTY_CHOICES}
      />
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  types: { gap: space.sm },
  type: {
    minHeight: space.vast - space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colours.softOutline,
  },
  chosen: { borderColor: colours.selected },
}));
