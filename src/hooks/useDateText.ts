import {
  type DateWithOptionalTime,
  type LocalDateTime,
  toLocalDateTime,
} from '@arzi/core/dates/calendarDate';
import { formatDateTime } from '@arzi/core/dates/formatDate';

import { useLanguage } from './useLanguage';

interface DateText {
  /** "8 Mar 2026, 4:30 pm". With `now`, a date in the current year omits the year. */
  formatDateTime: (value: DateWithOptionalTime, now?: LocalDateTime) => string;
  /** An ISO 8601 `timestamp` in the device's time zone. */
  formatTimestamp: (timestamp: string) => string;
}

export function useDateText(): DateText {
  const language = useLanguage();
  return {
    formatDateTime(value, now) {
      const isCurrentYear = value.date.slice(0, 4) === now?.date.slice(0, 4);
      return formatDateTime(value, language, isCurrentYear ? 'short' : 'medium');
    },
    formatTimestamp: (timestamp) =>
      formatDateTime(toLocalDateTime(new Date(timestamp)), language, 'medium'),
  };
}
