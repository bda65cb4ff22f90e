import { formatDate, formatTime } from '@arzi/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useStores';

import { FieldFrame, type FieldProps, PickerBox } from './FieldFrame';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** A `CalendarDate` or a `TimeOfDay`, by `mode`; the empty string when unset. */
  value: string;
  onChange: (value: string) => void;
  /** Adds a button that unsets an optional value. */
  clearable?: boolean;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  clearable,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const { label, error } = frameProps;
  const text = value ? (mode === 'date' ? formatDate : formatTime)(value, language) : undefined;
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Column grow>
          <DatePicker mode={mode} label={label} value={value} valueText={text} onChange={onChange}>
            <PickerBox
              text={text}
              placeholder={t(`picker.${mode}`)}
              icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
              hasError={!!error}
            />
          </DatePicker>
        </Column>
        {clearable && !!value && (
          <IconButton
            plain
            icon="close-circle-outline"
            label={t(`picker.clear.${mode}`)}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
