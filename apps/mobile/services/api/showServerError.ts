import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from './ApiError';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/**
 * Puts each message beside its field. One that has no field on this form goes to
 * `formState.errors.root.message`, for the form to show above its button.
 */
export function showFaults<Values extends FieldValues>(form: Form<Values>, faults: Record<string, string>) {
  const values = form.getValues();
  const placed = Object.entries(faults).filter(([name]) => name in values);
  placed.forEach(([name, message], index) => form.setError(name as Path<Values>, { message }, { shouldFocus: !index }));
  const unplaced = Object.entries(faults).find(([name]) => !(name in values));
  if (unplaced) form.setError('root', { message: unplaced[1] });
}

export function showServerError<Values extends FieldValues>(form: Form<Values>, error: unknown) {
  const faults = error instanceof ApiError ? error.fields : {};
  showFaults(form, Object.keys(faults).length > 0 ? faults : { root: messageOf(error) });
}
