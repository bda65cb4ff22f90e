import { toCalendarDate, toInstant, toLocalDateTime } from '@arzi/core/dates/calendarDate';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/platform/services';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Touchable } from './Touchable';

/** The phone's `DatePicker` service: the system dialog on Android, a sheet on iOS. */
export function NativeDatePicker({
  mode,
  label,
  value,
  valueText,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scheme, colors } = useTheme();
  const [sheetValue, setSheetValue] = useState<Date>();

  function commitValue(instant: Date): void {
    setSheetValue(undefined);
    onChange(toLocalDateTime(instant)[mode]);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    let instant = new Date();
    if (value)
      instant = mode === 'date' ? toInstant(value) : toInstant(toCalendarDate(instant), value);
    if (Platform.OS === 'ios') setSheetValue(instant);
    else
      DateTimePickerAndroid.open({
        mode,
        value: instant,
        onValueChange: (_event, chosen) => commitValue(chosen),
      });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {sheetValue && (
        <BottomSheet
          title={label}
          onClose={() => setSheetValue(undefined)}
          footer={<Button grow label={t('action.done')} onPress={() => commitValue(sheetValue)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={sheetValue}
            onValueChange={(_event, chosen) => setSheetValue(chosen)}
            locale={`${language}-IN`}
            themeVariant={scheme}
            accentColor={colors.primary}
            // The picker sets its own width, which can exceed that of the sheet's content.
            style={{ alignSelf: 'center', maxWidth: '100%' }}
          />
        </BottomSheet>
      )}
    </>
  );
}
