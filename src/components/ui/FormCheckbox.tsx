import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { CheckboxRow } from './CheckboxRow';

interface FormCheckboxProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  description?: string;
}

/** A `CheckboxRow` bound to react-hook-form. */
export function FormCheckbox<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormCheckboxProps<Values>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <CheckboxRow {...rowProps} checked={value} onChange={onChange} />;
}
