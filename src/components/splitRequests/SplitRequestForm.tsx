import { getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatQuestionNumbers } from '@arzi/core/cases/formatQuestionNumbers';
import { formatDate } from '@arzi/core/dates/formatDate';
import { getGroupId } from '@arzi/core/splitRequests/groupParts';
import {
  createSplitValues,
  MAX_ADDED_PART_COUNT,
  type SplitValues,
  validateSplit,
} from '@arzi/core/splitRequests/splitForm';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { OptionCard } from '@/components/ui/OptionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useSplitWriter } from '@/hooks/splitRequests/useSplitWriter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';

import { PartFields } from './PartFields';

const METHODS = ['byQuestion', 'byCount'] as const;
const SCOPES = ['sameAuthority', 'otherAuthority'] as const;

export function SplitRequestForm({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('splitRequests');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const writeSplit = useSplitWriter(record);
  const [defaultValues] = useState(() => createSplitValues(record, randomUUID()));
  const [questionCount] = useState(() => getQuestions(record).length);
  const form = useEditorForm<SplitValues>({
    defaultValues,
    validate: (values) =>
      validateSplit(record, values, getNow().date).map(({ path, code, earliestDate }) => [
        path,
        t(`fault.${code}`, {
          limit: MAX_ADDED_PART_COUNT,
          date: earliestDate && formatDate(earliestDate, language),
        }),
      ]),
    // A split changes `questionCount`, so the draft of a stored split is never found.
    draft: { formName: `splitRequest:${questionCount}`, caseId: record.id, isSaved: () => false },
  });
  const { control, values } = form;
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;
  const questions = getQuestions(record);
  const keptQuestions = questions.filter(
    ({ id }) => !values.parts.some(({ questionIds }) => questionIds.includes(id)),
  );

  return (
    <EditorScreen
      title={t('header')}
      caption={title}
      form={form}
      saveLabel={t('save')}
      write={writeSplit}
      onSaved={() => navigation.popTo('RequestParts', { groupId: getGroupId(record) })}
    >
      <GroupHeading title={t('scope.title')} />
      {SCOPES.map((option) => (
        <OptionCard
          key={option}
          label={t(`scope.${option}.label`)}
          description={t(`scope.${option}.description`)}
          checked={scope === option}
          onPress={() => setScope(option)}
        />
      ))}
      {scope === 'otherAuthority' && (
        <FormDateField control={control} name="transferredOn" label={t('transferredOn')} />
      )}
      <GroupHeading title={t('method.title')} />
      <SegmentedControl
        label={t('method.title')}
        options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'byCount' ? (
        <>
          <FormField
            control={control}
            name="baseReferenceNumber"
            label={t('count.reference')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="partCount"
            label={t('count.label')}
            hint={t('count.hint')}
            inputMode="numeric"
          />
          <InlineNotice message={t('count.notice')} />
        </>
      ) : (
        <>
          <PartFields
            control={control}
            questions={questions}
            asksReceipt={scope === 'otherAuthority'}
          />
          {questions.length > 0 && (
            <InlineNotice
              message={
                keptQuestions.length > 0
                  ? t('kept', {
                      count: keptQuestions.length,
                      numbers: formatQuestionNumbers(keptQuestions),
                    })
                  : t('noneKept')
              }
            />
          )}
        </>
      )}
    </EditorScreen>
  );
}
