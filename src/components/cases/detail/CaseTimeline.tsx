import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import { getTimelineEntries, type TimelineEntry } from '@arzi/core/deadlines/timelineEntries';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventAttachments } from '@/components/attachments/EventAttachments';
import { DeadlineChip } from '@/components/deadlines/DeadlineChip';
import { TimelineDeadline } from '@/components/deadlines/TimelineDeadline';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { createStylesHook } from '@/hooks/useTheme';

import { TimelineEvent } from './TimelineEvent';

const MARKER_SIZE = 24;

function getMarker(
  { event, deadline }: TimelineEntry,
  now: LocalDateTime,
): ComponentProps<typeof IconTile> {
  const urgency = deadline && getUrgency(deadline, now);
  if (event && (!urgency || urgency === 'elapsed')) return { icon: 'checkmark', solid: true };
  if (urgency === 'overdue') return { icon: 'alert', tone: 'red' };
  return { icon: urgency === 'paused' ? 'pause' : 'flag-outline', tone: 'neutral' };
}

export function CaseTimeline({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('cases');
  const styles = useStyles();
  const now = useNow();
  const entries = getTimelineEntries(record);
  return (
    <SurfaceCard style={styles.card}>
      {entries.length === 0 && (
        <EmptyPlaceholder
          icon="flag-outline"
          title={t('detail.noEvents.title')}
          message={t('detail.noEvents.message')}
        />
      )}
      {entries.map((entry, index) => {
        const { event, deadline } = entry;
        const isLast = index === entries.length - 1;
        return (
          <Row key={event ? event.id : deadline.kind} gap="md" align="stretch">
            <Column align="center">
              <IconTile round size={MARKER_SIZE} {...getMarker(entry, now)} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column grow style={!isLast && styles.entry}>
              {event ? (
                <TimelineEvent record={record} event={event}>
                  {deadline && <DeadlineChip deadline={deadline} now={now} />}
                </TimelineEvent>
              ) : (
                <TimelineDeadline record={record} deadline={deadline} />
              )}
              {event && <EventAttachments record={record} event={event} />}
            </Column>
          </Row>
        );
      })}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0 },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: SPACING.xs,
    backgroundColor: colors.outlineVariant,
  },
  entry: { paddingBottom: SPACING.xl },
}));
