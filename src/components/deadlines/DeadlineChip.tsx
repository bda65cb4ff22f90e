import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import type { Deadline } from '@arzi/core/deadlines/deadline';
import { getUrgency, type Urgency } from '@arzi/core/deadlines/timeLeft';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { StatusTag } from '@/components/ui/StatusTag';
import type { Tone } from '@/constants/theme';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';

export const URGENCY_STYLES: Record<Urgency, { tone: Tone; icon: IconName }> = {
  overdue: { tone: 'red', icon: 'alert-circle' },
  dueToday: { tone: 'amber', icon: 'time' },
  dueSoon: { tone: 'amber', icon: 'time' },
  onTrack: { tone: 'green', icon: 'checkmark-circle' },
  paused: { tone: 'neutral', icon: 'pause-circle' },
  elapsed: { tone: 'neutral', icon: 'remove-circle' },
};

export interface DeadlineProps {
  deadline: Deadline;
  now: LocalDateTime;
}

export function DeadlineChip({ deadline, now }: DeadlineProps): ReactElement {
  const { formatTimeLeft } = useDeadlineText();
  return (
    <StatusTag
      label={formatTimeLeft(deadline, now)}
      {...URGENCY_STYLES[getUrgency(deadline, now)]}
    />
  );
}
