import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { Deadline, WorkingStep } from '@arzi/core/deadlines/deadline';
import { FEE_PAUSE_SECTION, HOURS_PER_DAY } from '@arzi/core/deadlines/periods';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';
import { useLanguage } from '@/hooks/useLanguage';

export interface WorkingLine {
  label: string;
  value: string;
}

interface WorkingText {
  /** The start date, then each period added to it. Empty for a date copied from an event. */
  lines: WorkingLine[];
  /** The same calculation in one line. */
  equation: string;
  notes: string[];
}

export function useWorkingText(deadline: Deadline): WorkingText {
  const { t } = useTranslation('deadlines');
  const language = useLanguage();
  const { formatDateTime } = useDateText();
  const {
    start,
    steps,
    computedDate,
    pause,
    earlierReadingDate,
    laterReadingDate,
    supersededDate,
  } = deadline.working;
  const formatMediumDate = (date: CalendarDate): string => formatDate(date, language, 'medium');

  function describeStep(step: WorkingStep): WorkingLine {
    const text =
      step.kind === 'feePause'
        ? t('step.feePause', {
            from: formatDate(step.from, language, 'short'),
            to: formatDate(step.to, language, 'short'),
          })
        : t(`step.${step.kind}`);
    return {
      label: t('withSection', { text, section: step.section }),
      value:
        step.kind === 'lifeOrLibertyReply'
          ? t('addedHours', { hourCount: step.dayCount * HOURS_PER_DAY })
          : t('addedDays', { count: step.dayCount }),
    };
  }

  const startLine = {
    label: t(`start.${start.source}`, { defaultValue: t('start.other') }),
    value: formatDateTime({ date: start.date, time: deadline.time }),
  };
  const lines = steps.length > 0 ? [startLine, ...steps.map(describeStep)] : [];
  const equation = `${lines.map(({ value }) => value).join(' ')} = ${formatMediumDate(computedDate)}`;
  if (deadline.isEdited) {
    lines.push({ label: t('computedDate'), value: formatMediumDate(computedDate) });
  }
  const notes = [
    deadline.isEdited && t('note.edited'),
    supersededDate &&
      supersededDate !== deadline.date &&
      t('note.superseded', { date: formatMediumDate(supersededDate) }),
    deadline.isProjection &&
      t(start.source === 'reply' ? 'note.withoutReply' : 'note.withoutDecision', {
        section: steps[0]?.section,
      }),
    deadline.isEstimate && !deadline.isProjection && t('note.estimate'),
    pause?.remainingDayCount !== undefined &&
      t('note.paused', { count: pause.remainingDayCount, section: FEE_PAUSE_SECTION }),
    earlierReadingDate && t('note.earlierReading', { date: formatMediumDate(earlierReadingDate) }),
    laterReadingDate &&
      !deadline.isEdited &&
      t('note.laterReading', { date: formatMediumDate(laterReadingDate) }),
  ].filter((note) => typeof note === 'string');
  return { lines, equation, notes };
}
