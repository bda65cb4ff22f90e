import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof DateField>,
  'value' | 'onChange'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
