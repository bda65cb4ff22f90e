import { getCurrentOffice, getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatQuestionNumbers } from '@arzi/core/cases/formatQuestionNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaggedHeading } from '@/components/cases/CaseHeading';
import { CaseStatusTag } from '@/components/cases/CaseStatusTag';

/** What distinguishes a part from the others: its office, reference number and questions. */
export function PartHeading({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('splitRequests');
  const { name, referenceNumber } = getCurrentOffice(record);
  const questions = getQuestions(record);
  const [title = t('unnamedOffice'), ...details] = [
    referenceNumber,
    name || t('unnamedOffice'),
    questions.length > 0 &&
      t('questions', { count: questions.length, numbers: formatQuestionNumbers(questions) }),
  ].flatMap((text) => text || []);
  return (
    <TaggedHeading
      variant="card"
      title={title}
      caption={details.join(' · ')}
      tag={<CaseStatusTag record={record} />}
    />
  );
}
