import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `listener` after each change of the form's values, without rendering the caller. */
export function useFormChange<Values extends FieldValues>(
  { subscribe, getValues }: UseFormReturn<Values>,
  listener: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // A field array also notifies when it mounts, with nothing changed.
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        handleChange(values);
      },
    });
  }, [subscribe, getValues]);
}
