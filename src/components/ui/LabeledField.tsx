import { countCharacters } from '@arzi/core/cases/limits';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';

/** `maxLength` is omitted because it truncates pasted text silently. Use `characterLimit`. */
export interface LabeledFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** Shows a counter. The form's validation reports text that is over the limit. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function LabeledField({
  label,
  hint,
  error,
  accessory,
  characterLimit,
  placeholder,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledFieldProps): ReactElement {
  const { value, multiline } = inputProps;
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  // iOS misaligns a single-line input that has a line height.
  const { lineHeight, ...textStyle } = useTextStyle('input', value);
  const [isFocused, setIsFocused] = useState(false);
  // A single line would cut a large placeholder, so it joins the hint.
  const isPlaceholderInHint = useWidthClass().isVeryNarrow && !multiline;
  const counter = characterLimit !== undefined && (
    <AppText
      variant="caption"
      color="onSurfaceMuted"
      tone={countCharacters(value) > characterLimit ? 'red' : undefined}
    >
      {`${countCharacters(value)}/${characterLimit}`}
    </AppText>
  );
  return (
    <FieldFrame
      label={label}
      hint={isPlaceholderInHint ? [placeholder, hint].filter(Boolean).join('\n') : hint}
      error={error}
      isFocused={isFocused}
      accessory={
        <>
          {counter}
          {accessory}
        </>
      }
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholder={isPlaceholderInHint ? undefined : placeholder}
        placeholderTextColor={colors.onSurfaceMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        textAlignVertical={multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          textStyle,
          { color: colors.onSurface },
          multiline && { lineHeight, minHeight: 68 },
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}
