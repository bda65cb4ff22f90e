import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { FocusTarget } from '@/hooks/useFieldChain';

import { FieldFrame, type FieldProps, PickerBox } from './FieldFrame';
import { type SelectProps, SelectSheet } from './SelectSheet';
import { Touchable } from './Touchable';

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ref,
  ...frameProps
}: FieldProps & SelectProps<Value> & { ref?: Ref<FocusTarget> }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    focus: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    isFocused: () => isOpen,
  }));
  const { label, hint, error } = frameProps;
  const text = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        accessibilityHint={error ?? hint}
        onPress={() => setIsOpen(true)}
      >
        <PickerBox
          text={text}
          placeholder={t('picker.option')}
          icon="chevron-down"
          hasError={!!error}
        />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
