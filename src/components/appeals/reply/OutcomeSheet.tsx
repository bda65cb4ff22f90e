import type { QuestionOutcome } from '@arzi/core/cases/caseSchema';
import type { ReviewedQuestion } from '@arzi/core/cases/questionOutcomes';
import { REFUSAL_GROUNDS, type RefusalGround } from '@arzi/core/cases/refusalGrounds';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';

import { RefusalGroundOptions } from './RefusalGroundOptions';

const STATUSES = ['answered', 'incomplete', 'refused', 'unanswered'] as const;

interface OutcomeSheetProps {
  /** Without a question, the sheet asks only for the grounds of the whole reply. */
  question?: ReviewedQuestion;
  initialGrounds: RefusalGround[];
  /** Called at every change, so closing the sheet loses nothing. */
  onChange: (outcome: QuestionOutcome) => void;
  onClose: () => void;
}

/** Asks for a question's status and then, if it was refused, for the grounds cited. */
export function OutcomeSheet({
  question,
  initialGrounds,
  onChange,
  onClose,
}: OutcomeSheetProps): ReactElement {
  const { t } = useTranslation(['appeals', 'common']);
  const [isRefused, setIsRefused] = useState(false);
  const [grounds, setGrounds] = useState(initialGrounds);

  function changeGrounds(changedGrounds: RefusalGround[]): void {
    setIsRefused(true);
    setGrounds(changedGrounds);
    onChange({ status: 'refused', grounds: changedGrounds });
  }

  function selectStatus(status: QuestionOutcome['status']): void {
    if (status === 'refused') return changeGrounds(grounds);
    onChange({ status });
    onClose();
  }

  if (isRefused || !question) {
    return (
      <BottomSheet
        title={t('outcomes.groundsTitle')}
        onClose={onClose}
        footer={<Button grow label={t('common:action.done')} onPress={onClose} />}
      >
        <RefusalGroundOptions
          options={REFUSAL_GROUNDS}
          grounds={grounds}
          onChange={changeGrounds}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('grounds.questions', { count: 1, numbers: question.number })}
      onClose={onClose}
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {question.text}
      </AppText>
      {STATUSES.map((status) => (
        <OptionCard
          key={status}
          label={t(`outcomes.${status}.label`)}
          description={t(`outcomes.${status}.description`)}
          checked={question.outcome?.status === status}
          onPress={() => selectStatus(status)}
        />
      ))}
    </BottomSheet>
  );
}
