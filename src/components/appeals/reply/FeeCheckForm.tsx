import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { EventOf } from '@arzi/core/cases/eventSchema';
import { saveEvent } from '@arzi/core/cases/updateCase';
import {
  applyFeeDetails,
  type FeeDetails,
  findInvalidFeeDetails,
  toFeeDetails,
} from '@arzi/core/letters/feeDetails';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';

import { FeeVerdict } from './FeeVerdict';

interface FeeCheckFormProps {
  record: CaseRecord;
  demand: EventOf<'feeDemanded'>;
}

export function FeeCheckForm({ record, demand }: FeeCheckFormProps): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const { title } = useCaseText(record);
  const defaultValues = toFeeDetails(demand);
  const form = useEditorForm<FeeDetails>({
    defaultValues,
    validate: (values) =>
      findInvalidFeeDetails(values).map((field) => [
        field,
        t(field === 'pageCount' ? 'feeCheck.invalidPageCount' : 'feeCheck.invalidAmount'),
      ]),
    draft: {
      formName: `feeCheck:${demand.id}`,
      caseId: record.id,
      isSaved: ({ values }) =>
        areValuesEqual(toFeeDetails(applyFeeDetails(demand, values)), defaultValues),
    },
  });
  const { control, values } = form;

  async function writeDetails(details: FeeDetails): Promise<void> {
    await updateCase(record.id, (latest) => saveEvent(latest, applyFeeDetails(demand, details)));
  }

  return (
    <EditorScreen
      title={t('feeCheck.header')}
      caption={title}
      form={form}
      write={writeDetails}
      onSaved={() => navigation.goBack()}
    >
      <FormField
        control={control}
        name="amountInr"
        label={t('feeCheck.amount')}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="pageCount"
        label={t('feeCheck.pageCount')}
        hint={t('feeCheck.pageCountHint')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="otherChargesInr"
        label={t('feeCheck.otherCharges')}
        hint={t('feeCheck.otherChargesHint')}
        inputMode="decimal"
      />
      <RowGroup>
        <FormCheckbox
          control={control}
          name="hasUnlistedCharges"
          label={t('feeCheck.unlistedCharges')}
          description={t('feeCheck.unlistedChargesHint')}
        />
      </RowGroup>
      {findInvalidFeeDetails(values).length === 0 && (
        <FeeVerdict record={record} demand={applyFeeDetails(demand, values)} />
      )}
    </EditorScreen>
  );
}
