import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { session } from '@/api/session';

const kept = new Map<string, FieldValues>();
session.subscribe(() => kept.clear());

/** Brings back what was typed when someone returns to a form. Returns a function that forgets it. */
export function useKeptValues<Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  name: string | undefined,
): () => void {
  useEffect(() => {
    if (!name) return;
    const values = kept.get(name);
    if (values) reset(values as Values, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: (state) => {
        if (state.name) kept.set(name, state.values);
      },
    });
  }, [name, reset, subscribe]);

  return () => {
    if (name) kept.delete(name);
  };
}
