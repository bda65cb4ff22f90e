import type { Language, Localized } from '../language';
import type { CalendarDate, DateWithOptionalTime, TimeOfDay } from './calendarDate';

interface CalendarWording {
  months: string[];
  shortMonths: string[];
  formatTime: (clockTime: string, hour: number) => string;
}

// A table rather than Intl, whose output differs between engines and OS versions: a letter must
// read the same on every phone.
const CALENDAR_WORDING: Localized<CalendarWording> = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    formatTime: (clockTime, hour) => `${clockTime} ${hour < 12 ? 'am' : 'pm'}`,
  },
  hi: {
    months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
    shortMonths: 'जन॰ फ़र॰ मार्च अप्रैल मई जून जुलाई अग॰ सित॰ अक्टू॰ नव॰ दिस॰'.split(' '),
    formatTime: (clockTime, hour) => {
      const fourHourPeriods = ['रात', 'सुबह', 'सुबह', 'दोपहर', 'शाम', 'रात'];
      return `${fourHourPeriods[Math.floor(hour / 4)]} ${clockTime} बजे`;
    },
  },
};

export type DateStyle = 'long' | 'medium' | 'dayMonth' | 'short' | 'day' | 'month';

/**
 * By style: `long` 8 January 2027, `medium` 8 Jan 2027, `dayMonth` 8 January, `short` 8 Jan,
 * `day` 8, `month` Jan.
 */
export function formatDate(
  date: CalendarDate,
  language: Language,
  style: DateStyle = 'long',
): string {
  const year = date.slice(0, 4);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8, 10));
  const month = CALENDAR_WORDING[language].months[monthIndex];
  const shortMonth = CALENDAR_WORDING[language].shortMonths[monthIndex];
  return {
    long: [day, month, year],
    medium: [day, shortMonth, year],
    dayMonth: [day, month],
    short: [day, shortMonth],
    day: [day],
    month: [shortMonth],
  }[style].join(' ');
}

export function formatTime(time: TimeOfDay, language: Language): string {
  const hour = Number(time.slice(0, 2));
  return CALENDAR_WORDING[language].formatTime(`${hour % 12 || 12}:${time.slice(3)}`, hour);
}

/** "8 Mar 2026, 4:30 pm", or only the date when `time` is absent. */
export function formatDateTime(
  { date, time }: DateWithOptionalTime,
  language: Language,
  style: DateStyle,
): string {
  const dateText = formatDate(date, language, style);
  return time ? `${dateText}, ${formatTime(time, language)}` : dateText;
}
