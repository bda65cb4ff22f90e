import { z } from 'zod/mini';

import { calendarDateSchema, timeOfDaySchema } from '../cases/eventSchema';
import { DEADLINE_KINDS } from '../deadlines/deadlineKinds';

/** 0 fires on the due date, the only choice left when that date is less than a day away. */
export const LEAD_DAY_OPTIONS = [0, 1, 3, 7] as const;

export const MAX_REMINDER_LABEL_LENGTH = 100;

export type LeadDays = (typeof LEAD_DAY_OPTIONS)[number];

export const reminderSchema = z.object({
  id: z.string(),
  target: z.discriminatedUnion('type', [
    z.object({ type: z.literal('fixed'), date: calendarDateSchema }),
    z.object({ type: z.literal('deadline'), kind: z.enum(DEADLINE_KINDS) }),
  ]),
  time: timeOfDaySchema,
  leadDays: z.literal(LEAD_DAY_OPTIONS),
  /** Shown in the app only; a notification carries no case text. */
  label: z.optional(z.string()),
  /** The due date when it was marked done. The reminder is active again if that date moves. */
  doneForDate: z.optional(calendarDateSchema),
});

export type Reminder = z.infer<typeof reminderSchema>;
