import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useKeptWork } from './useKeptWork';

/** Keeps what was typed in a form through a sign-in that ends. */
export const useKeptTyping = <Values extends FieldValues>(form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>) =>
  useKeptWork<Values>('typing', form.getValues, (typed) =>
    form.reset(typed, { keepDefaultValues: true, keepDirtyValues: false }),
  );
