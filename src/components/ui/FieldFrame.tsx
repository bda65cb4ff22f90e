import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { FocusedFieldContext } from './FieldScrollView';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  accessory,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const frameRef = useRef<View>(null);
  const controlRef = useRef<View>(null);
  const revealField = useContext(FocusedFieldContext);
  useEffect(() => {
    if (!isFocused) return;
    revealField?.([frameRef.current, controlRef.current]);
    return () => revealField?.([]);
  }, [isFocused, revealField]);
  return (
    <View
      ref={frameRef}
      onLayout={() => isFocused && revealField?.([frameRef.current, controlRef.current])}
      style={styles.frame}
    >
      <Row gap="xs" justify="flex-end" wrap>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </Row>
      <View ref={controlRef} style={styles.frame}>
        {children}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="onSurfaceMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface PickerBoxProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
}

/** Looks like an input, and shows a value that is chosen in a picker. */
export function PickerBox({ text, placeholder, icon, hasError }: PickerBoxProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Row style={[styles.box, hasError && styles.invalid]}>
      <AppText grow variant="input" color={text ? 'onSurface' : 'onSurfaceMuted'}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} color="onSurfaceMuted" />
    </Row>
  );
}

export const useFieldStyles = createStylesHook(({ colors, tones }) => ({
  frame: { gap: 6 },
  label: { flexGrow: 1 },
  box: {
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 9,
  },
  invalid: { borderColor: tones.red.accent },
}));
