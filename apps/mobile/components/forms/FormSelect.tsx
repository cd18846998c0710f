import type { ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';

interface Props<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof SelectField>,
  'label' | 'hint' | 'choices'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  clearable?: boolean;
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...rest
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <SelectField
      {...rest}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
    />
  );
}
