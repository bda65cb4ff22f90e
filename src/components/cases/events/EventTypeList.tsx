import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { EventType } from '@arzi/core/cases/eventSchema';
import { getNextStep } from '@arzi/core/deadlines/nextStep';
import { getActionEventType } from '@arzi/core/deadlines/actionEvents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { Tone } from '@/constants/theme';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useEventText } from '@/hooks/cases/useEventText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

const EVENT_STYLES: Record<EventType, { icon: IconName; tone: Tone }> = {
  filed: { icon: 'paper-plane-outline', tone: 'blue' },
  received: { icon: 'business-outline', tone: 'blue' },
  transferred: { icon: 'swap-horizontal-outline', tone: 'blue' },
  assistanceRequested: { icon: 'people-outline', tone: 'blue' },
  thirdPartyNoticeSent: { icon: 'paper-plane-outline', tone: 'blue' },
  thirdPartyNoticeReceived: { icon: 'mail-outline', tone: 'blue' },
  representationReceived: { icon: 'chatbox-outline', tone: 'blue' },
  thirdPartyDecisionSent: { icon: 'paper-plane-outline', tone: 'blue' },
  feeDemanded: { icon: 'receipt-outline', tone: 'amber' },
  feePaid: { icon: 'wallet-outline', tone: 'amber' },
  interimReplied: { icon: 'hourglass-outline', tone: 'cyan' },
  replied: { icon: 'mail-open-outline', tone: 'cyan' },
  firstAppealFiled: { icon: 'layers-outline', tone: 'violet' },
  firstAppealExtended: { icon: 'time-outline', tone: 'violet' },
  complaintFiled: { icon: 'megaphone-outline', tone: 'violet' },
  hearingScheduled: { icon: 'calendar-outline', tone: 'violet' },
  firstAppealDecided: { icon: 'reader-outline', tone: 'pink' },
  secondAppealFiled: { icon: 'layers-outline', tone: 'violet' },
  nonComplianceReported: { icon: 'alert-circle-outline', tone: 'amber' },
  secondAppealReturned: { icon: 'arrow-undo-outline', tone: 'violet' },
  secondAppealDecided: { icon: 'reader-outline', tone: 'pink' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
};

/** The events that the case can take now. Those that its next step expects come first. */
export function EventTypeList({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation(['events', 'nextStep']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { title } = useCaseText(record);
  const { getEventText } = useEventText(record.direction);
  const expectedTypes = getNextStep(record, now).actions.map(getActionEventType);
  const allowedTypes = getAllowedEventTypes(record, now);
  const groups = [
    allowedTypes.filter((type) => expectedTypes.includes(type)),
    allowedTypes.filter((type) => !expectedTypes.includes(type)),
  ].filter((types) => types.length > 0);
  return (
    <Screen title={t('add')} caption={title}>
      {groups.length > 0 ? (
        <AppText role="heading" variant="headline">
          {t('choose')}
        </AppText>
      ) : (
        <EmptyPlaceholder
          icon="archive-outline"
          title={t('nextStep:step.none.headline')}
          message={t('nextStep:step.none.description')}
        />
      )}
      {groups.map((types) => (
        <RowGroup key={types[0]}>
          {types.map((type) => (
            <ListRow
              key={type}
              {...EVENT_STYLES[type]}
              title={getEventText(type, 'title')}
              caption={getEventText(type, 'description')}
              onPress={() => navigation.replace('EventEditor', { caseId: record.id, type })}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
