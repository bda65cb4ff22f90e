import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useEventDetails } from '@/hooks/cases/useEventDetails';
import { useEventText } from '@/hooks/cases/useEventText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface TimelineEventProps {
  record: CaseRecord;
  event: CaseEvent;
  /** Shown beside the title. */
  children?: ReactNode;
}

/** A recorded event. Pressing it opens its editor. */
export function TimelineEvent({ record, event, children }: TimelineEventProps): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { getEventText } = useEventText(record.direction);
  const getEventDetails = useEventDetails(record);
  return (
    <Touchable
      accessibilityHint={t('edit')}
      onPress={() => navigation.navigate('EventEditor', { caseId: record.id, eventId: event.id })}
      style={{ justifyContent: 'flex-start', gap: 2, paddingTop: 2 }}
    >
      <Row>
        <Row grow justify="space-between" wrap>
          <AppText variant="bodyStrong">{getEventText(event.type, 'title')}</AppText>
          {children}
        </Row>
        <Icon name="create-outline" size={16} color="onSurfaceMuted" />
      </Row>
      {getEventDetails(event).map((line, index) => (
        <AppText key={index} variant="caption" color="onSurfaceMuted">
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}
