import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showServerError } from '@/services/api/showServerError';
import { useOffline } from './useOffline';

export type Submission = ReturnType<typeof useSubmit>;

/** Sends a form that needs the server, once at a time, and puts a refusal beside the field at fault. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const disabled = useOffline();
  const { isSubmitting: busy, errors } = form.formState;
  const handle = form.handleSubmit((values) => send(values).catch((error: unknown) => showServerError(form, error)));
  function submit() {
    if (!busy && !disabled) void handle();
  }
  return { submit, busy, disabled, problem: errors.root?.message };
}
