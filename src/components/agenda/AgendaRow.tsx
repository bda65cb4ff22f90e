import { type AgendaEntry, isEntryOverdue } from '@arzi/core/agenda/agenda';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { formatTime } from '@arzi/core/dates/formatDate';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import { memo, type ReactElement } from 'react';

import { URGENCY_STYLES } from '@/components/deadlines/DeadlineChip';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING, type Tone } from '@/constants/theme';
import { useAgendaLabel } from '@/hooks/agenda/useAgendaLabel';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';

function getEntryStyle(entry: AgendaEntry, now: LocalDateTime): { icon: IconName; tone: Tone } {
  if (entry.category === 'reminder') {
    return { icon: 'alarm-outline', tone: isEntryOverdue(entry, now) ? 'red' : 'neutral' };
  }
  if (entry.category === 'hearing') return { icon: 'people-outline', tone: 'violet' };
  return URGENCY_STYLES[getUrgency(entry.deadline, now)];
}

export const AgendaRow = memo(function AgendaRow({
  entry,
  now,
}: {
  entry: AgendaEntry;
  now: LocalDateTime;
}): ReactElement {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { title, caption } = useCaseText(entry.record);
  const formatEntryLabel = useAgendaLabel(now);
  const style = getEntryStyle(entry, now);
  const labelParts = [entry.time && formatTime(entry.time, language), formatEntryLabel(entry)];
  const tab = entry.category === 'reminder' ? 'reminders' : 'timeline';
  return (
    <SurfaceCard
      testID="agenda-row"
      style={{ paddingVertical: SPACING.md }}
      onPress={() => navigation.navigate('CaseDetail', { caseId: entry.record.id, tab })}
    >
      <Row gap="md">
        <IconTile {...style} />
        <Column grow>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText variant="label" tone={style.tone}>
            {labelParts.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
      </Row>
    </SurfaceCard>
  );
});
