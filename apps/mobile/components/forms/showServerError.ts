import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from '@/services/api/ApiError';

/**
 * Puts each of the server's messages beside its field. Whatever has no field on this form goes to
 * `formState.errors.root.message`, for the form to show above its button.
 */
export function showServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
) {
  const faults = Object.entries(error instanceof ApiError ? error.fields : {});
  const values = form.getValues();
  const placed = faults.filter(([name]) => name in values);
  placed.forEach(([name, message], index) => form.setError(name as Path<Values>, { message }, { shouldFocus: !index }));

  const unplaced = faults.find(([name]) => !(name in values));
  if (unplaced || placed.length === 0) form.setError('root', { message: unplaced?.[1] ?? messageOf(error) });
}
