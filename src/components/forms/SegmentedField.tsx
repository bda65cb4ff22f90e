import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SelectProps } from '@/components/ui/SelectSheet';

export function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps & SelectProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
