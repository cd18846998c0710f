import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useService, useServices } from './useServices';

const createKeptTyping = () => new Map<string, FieldValues>();

/** A form is taken down when its sign-in ends. This puts back what was typed, if the same person signs in again. */
export function useKeptTyping<Values extends FieldValues>({
  getValues,
  reset,
}: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>) {
  const { session } = useServices();
  const kept = useService(createKeptTyping);
  const { key } = useRoute();

  useEffect(() => {
    const place = `${session.accountId()} ${key}`;
    const typed = kept.get(place);
    kept.delete(place);
    if (typed) reset(typed as Values, { keepDefaultValues: true });
    return session.store.subscribe(({ expiredEmail }) => {
      if (expiredEmail) kept.set(place, getValues());
    });
  }, [session, kept, key, getValues, reset]);
}
