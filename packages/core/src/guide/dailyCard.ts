import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';

/** One card of the rotation, in one language. */
export interface DailyCardContent {
  text: string;
  articleId: string;
  /** The provision that the card states, such as `7(1)`. */
  section?: string;
}

export interface DailyCard extends DailyCardContent {
  date: CalendarDate;
}

const ROTATION_START: CalendarDate = '2027-01-01';

/** The card for `date`. The rotation repeats in both directions, so every date has one. */
export function getDailyCard(rotation: DailyCardContent[], date: CalendarDate): DailyCard {
  const card = rotation.at(countDaysBetween(ROTATION_START, date) % rotation.length);
  if (!card) throw new RangeError('rotation must contain at least one card');
  return { ...card, date };
}
