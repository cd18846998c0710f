import type { Control, FieldValues, Path } from 'react-hook-form';
import { NEW_PASSWORD_FIELD } from './fieldKinds';
import { FormTextField } from './FormTextField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  onSubmit: () => void;
}

/** The last field of a form that replaces a password. */
export function NewPasswordField<Values extends FieldValues, Output>({ onSubmit, ...field }: Props<Values, Output>) {
  return (
    <FormTextField
      {...NEW_PASSWORD_FIELD}
      {...field}
      label="New password"
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
