import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getNextStep } from '@arzi/core/deadlines/nextStep';
import type { NextStepAction, NextStepKind } from '@arzi/core/deadlines/nextStepActions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Action } from '@/components/ui/TextButton';
import { useEventText } from '@/hooks/cases/useEventText';
import { useNextStepText } from '@/hooks/cases/useNextStepText';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useOpenLetter } from '@/hooks/letters/useOpenLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { ResendSheet } from './ResendSheet';

/** The deadline that these steps mention is not a limit for the action in their headline. */
const STEPS_WITHOUT_COUNTDOWN: readonly NextStepKind[] = [
  'payFee',
  'resendRequest',
  'awaitSecondAppealWindow',
];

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
  const openLetter = useOpenLetter();
  const [isResending, setIsResending] = useState(false);
  const { getEventText } = useEventText(record.direction);
  const { formatTimeLeft } = useDeadlineText();
  const describeNextStep = useNextStepText();
  const step = getNextStep(record, now);
  const caseId = record.id;

  function getButtonProps(action: NextStepAction): Action & { icon?: IconName } {
    switch (action.type) {
      case 'addEvent':
        return {
          label: getEventText(action.eventType, 'action'),
          onPress: () => navigation.navigate('EventEditor', { caseId, type: action.eventType }),
        };
      case 'writeLetter':
        return {
          icon: 'create-outline',
          label: t(`action.${action.letterKind}`),
          onPress: () => openLetter(record, action.letterKind),
        };
      case 'editDraft':
        return {
          icon: 'create-outline',
          label: t('action.editDraft'),
          onPress: () => navigation.navigate('DraftWizard', { caseId }),
        };
      case 'copyToNewDraft':
        return {
          icon: 'copy-outline',
          label: t('action.copyToNewDraft'),
          onPress: () => setIsResending(true),
        };
      case 'reopenCase':
        return { label: t('cases:reopen.action'), onPress: onReopen };
    }
  }

  const overline =
    step.deadline && !STEPS_WITHOUT_COUNTDOWN.includes(step.kind)
      ? `${t('overline')} · ${formatTimeLeft(step.deadline, now)}`
      : t('overline');
  return (
    <HeroPanel overline={overline} {...describeNextStep(step, now)}>
      <Row wrap>
        {step.actions.map(getButtonProps).map((buttonProps, index) => (
          <Button
            key={buttonProps.label}
            compact
            grow
            variant={index === 0 ? 'hero' : 'heroOutlined'}
            {...buttonProps}
          />
        ))}
      </Row>
      {isResending && <ResendSheet record={record} onClose={() => setIsResending(false)} />}
    </HeroPanel>
  );
}
