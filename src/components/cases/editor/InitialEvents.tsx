import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useDateText } from '@/hooks/useDateText';

/** The events with which a new case starts. They can be edited once it is saved. */
export function InitialEvents({ events }: { events: CaseEvent[] }): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatDateTime } = useDateText();
  if (events.length === 0) return null;
  return (
    <SurfaceCard>
      {events.map((event) => (
        <Row key={event.id} accessible wrap justify="space-between">
          <AppText variant="secondary" color="onSurfaceVariant">
            {t(`type.${event.type}.title`)}
          </AppText>
          <AppText variant="label">{formatDateTime(event)}</AppText>
        </Row>
      ))}
    </SurfaceCard>
  );
}
