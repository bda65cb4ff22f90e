import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import type { DateFault } from '@arzi/core/drafting/dateFaults';
import { type Blank, formatBlankValue } from '@arzi/core/drafting/template';
import { parseDate } from '@arzi/core/register/parseDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LabeledField, type LabeledFieldProps } from '@/components/ui/LabeledField';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useStores';

interface DateBlankFieldProps extends LabeledFieldProps {
  blank: Blank;
  fault: DateFault | undefined;
  /** While false, the focused field hides `fault`, since its text may be incomplete. */
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
}

function formatDayFirst(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** A date that is typed or picked. The hint spells out how the text was read. */
export function DateBlankField({
  blank,
  fault,
  isSubmitted,
  ...fieldProps
}: DateBlankFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const parsed = parseDate(value);
  const example = formatDayFirst(blank.example[language]);
  const dateText = formatBlankValue(blank, value, language);
  const showsError = fault && (isSubmitted || !isFocused);
  return (
    <LabeledField
      {...fieldProps}
      placeholder={t('blanks.example', { example })}
      hint={dateText}
      error={showsError ? t(`blanks.dateFault.${fault}`, { example, date: dateText }) : undefined}
      // The numeric keypad of iOS has no Next key.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      autoCorrect={false}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      accessory={
        <View style={styles.accessory}>
          <DatePicker
            mode="date"
            label={t('blanks.calendar', { label })}
            value={parsed.kind === 'date' ? parsed.date : ''}
            valueText={dateText}
            onChange={(date) => onChangeText(formatDayFirst(date))}
          >
            <View style={styles.icon}>
              <Icon name="calendar-outline" color="primary" />
            </View>
          </DatePicker>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  accessory: { marginBottom: -SPACING.xs },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
