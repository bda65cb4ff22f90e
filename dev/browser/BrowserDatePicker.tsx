import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/platform/services';

/** Lays a transparent `<input>` over the app's own field. */
export function BrowserDatePicker({
  mode,
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
