import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type AvailableAction, getAvailableActions } from '@arzi/core/deadlines/availableActions';
import { getNextStep } from '@arzi/core/deadlines/nextStep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Action } from '@/components/ui/TextButton';
import { useEventText } from '@/hooks/cases/useEventText';
import { useNextStepText } from '@/hooks/cases/useNextStepText';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

export function NextStepPanel({
  record,
  onReopen,
}: {
  record: CaseRecord;
  onReopen: () => void;
}): ReactElement {
  const { t } = useTranslation(['nextStep', 'cases']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { getEventText } = useEventText(record.direction);
  const { formatTimeLeft } = useDeadlineText();
  const describeNextStep = useNextStepText();
  const step = getNextStep(record, now);
  const caseId = record.id;

  function getButtonProps(action: AvailableAction): Action & { icon?: IconName } {
    switch (action.type) {
      case 'addEvent':
        return {
          label: getEventText(action.eventType, 'action'),
          onPress: () => navigation.navigate('EventEditor', { caseId, type: action.eventType }),
        };
      default:
        return { label: t('cases:reopen.action'), onPress: onReopen };
    }
  }

  const overline = step.deadline
    ? `${t('overline')} · ${formatTimeLeft(step.deadline, now)}`
    : t('overline');
  return (
    <HeroPanel overline={overline} {...describeNextStep(step, now)}>
      <Row wrap>
        {getAvailableActions(step.actions)
          .filter(({ type }) => type === 'addEvent' || type === 'reopenCase')
          .map(getButtonProps)
          .map((buttonProps, index) => (
            <Button
              key={buttonProps.label}
              compact
              grow
              variant={index === 0 ? 'hero' : 'heroOutlined'}
              {...buttonProps}
            />
          ))}
      </Row>
    </HeroPanel>
  );
}
