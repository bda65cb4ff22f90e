import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { listReviewedQuestions, setQuestionOutcome } from '@arzi/core/cases/questionOutcomes';
import { findLastEvent } from '@arzi/core/cases/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';

import { QuestionOutcomeRow } from './QuestionOutcomeRow';
import { ReplyGroundsRow } from './ReplyGroundsRow';

/** What the reply did with each question. Every choice is stored at once. */
export function ReplyReview({ record }: { record: CaseRecord }): ReactElement | null {
  const { t } = useTranslation('appeals');
  const applyUpdate = useCaseUpdate(record.id);
  const reply = findLastEvent(record, 'replied');
  if (!reply) return null;
  const questions = listReviewedQuestions(record);
  if (questions.length === 0 || record.direction === 'incoming') {
    return reply.outcome === 'supplied' ? null : (
      <ReplyGroundsRow caseId={record.id} reply={reply} />
    );
  }
  const hasReplyGrounds = reply.outcome === 'refused' || Boolean(reply.refusalGrounds?.length);
  return (
    <>
      {hasReplyGrounds && <ReplyGroundsRow caseId={record.id} reply={reply} />}
      <GroupHeading title={t('outcomes.title')} />
      <RowGroup>
        {questions.map((question) => (
          <QuestionOutcomeRow
            key={question.id}
            question={question}
            onChange={(outcome) =>
              void applyUpdate((latest) => setQuestionOutcome(latest, question.id, outcome))
            }
          />
        ))}
      </RowGroup>
      {questions.some(({ outcome }) => !outcome) && (
        <AppText variant="caption" color="onSurfaceMuted">
          {t('outcomes.hint')}
        </AppText>
      )}
    </>
  );
}
