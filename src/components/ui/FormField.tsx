import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { LabeledField, type LabeledFieldProps } from './LabeledField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  LabeledFieldProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `LabeledField` bound to react-hook-form. The form's resolver supplies translated messages. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onBlur,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledField
      error={fieldState.error?.message}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
