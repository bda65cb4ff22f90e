import { SIGN_IN_CODE_LENGTH } from '@arzi/core/api/auth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldProps, useFieldStyles } from '@/components/ui/FieldFrame';
import { SPACING } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

interface CodeInputProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** One text input drawn as a cell per digit. */
export function CodeInput({ value, onChangeText, ...frameProps }: CodeInputProps): ReactElement {
  const { scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { label, error, hint } = frameProps;
  return (
    // It is its screen's only field, so it stays in view at all times.
    <FieldFrame {...frameProps} isFocused>
      <CodeField
        autoFocus
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={onChangeText}
        cellCount={SIGN_IN_CODE_LENGTH}
        // The default of `cellCount` would truncate a code that is pasted with spaces.
        maxLength={undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              symbol !== '' && !error && styles.filled,
              isFocused && fieldStyles.focused,
              !!error && fieldStyles.invalid,
              styles.cell,
            ]}
          >
            <AppText variant="headline">{symbol}</AppText>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cells: { gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  input: { color: 'transparent' },
}));
