import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { useTextStyle } from '@/hooks/useTextStyle';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useQueryStyles } from './QueryButton';

interface QueryFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function QueryField({ label, ...inputProps }: QueryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const queryStyles = useQueryStyles();
  const { lineHeight, ...textStyle } = useTextStyle('body', inputProps.value);
  // An input cuts its placeholder at one line, so large text gets a wrapping one behind it.
  const hasWrappingPlaceholder = useWidthClass().isVeryNarrow && inputProps.value === '';
  return (
    <View style={queryStyles.field}>
      <Icon name="search-outline" size={18} color="onSurfaceMuted" />
      <View style={styles.inputFrame}>
        {hasWrappingPlaceholder && (
          <AppText aria-hidden color="onSurfaceMuted" style={queryStyles.placeholder}>
            {label}
          </AppText>
        )}
        <TextInput
          {...inputProps}
          role="searchbox"
          aria-label={label}
          placeholder={hasWrappingPlaceholder ? undefined : label}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[textStyle, styles.input, hasWrappingPlaceholder && StyleSheet.absoluteFill]}
        />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          plain
          icon="close-circle"
          label={t('action.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inputFrame: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  input: { width: '100%', minHeight: TOUCH_TARGET, padding: 0, color: colors.onSurface },
}));
