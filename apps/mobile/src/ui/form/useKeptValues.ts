import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { keepTyped, readTyped } from '@/api/typed';

/** Brings back what was typed when someone returns to a form. Returns a function that forgets it. */
export function useKeptValues<Values extends FieldValues>(
  { getValues, reset, subscribe }: UseFormReturn<Values>,
  name: string | undefined,
): () => void {
  useEffect(() => {
    if (!name) return;
    const kept = readTyped(name) as Partial<Values> | null;
    // An update may have added fields since.
    if (kept) reset({ ...getValues(), ...kept }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: (state) => {
        if (state.name) keepTyped(name, state.values);
      },
    });
  }, [name, getValues, reset, subscribe]);

  return () => {
    if (name) keepTyped(name, null);
  };
}
