import { applyCaseDetails, toCaseFormValues } from '@arzi/core/cases/caseForm';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { AssignmentFields } from '@/components/splitRequests/AssignmentFields';
import { useCaseForm } from '@/hooks/cases/useCaseForm';
import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';

import { CaseDetailsFields } from './CaseDetailsFields';

export function CaseDetailsForm({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const form = useCaseForm(record, {
    formName: 'caseDetails',
    caseId: record.id,
    isSaved: ({ values }) =>
      areValuesEqual(toCaseFormValues(applyCaseDetails(record, values)), toCaseFormValues(record)),
  });
  return (
    <EditorScreen
      title={t('editor.editHeader')}
      form={form}
      write={(values) => updateCase(record.id, (latest) => applyCaseDetails(latest, values))}
      onSaved={() => navigation.goBack()}
    >
      <CaseDetailsFields control={form.control} />
      {record.assignment && <AssignmentFields control={form.control} />}
    </EditorScreen>
  );
}
