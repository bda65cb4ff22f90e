import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { DraftValues } from '@/hooks/wizard/draftValues';

export function UrgencyFields(): ReactElement {
  const { t } = useTranslation('wizard');
  const { control } = useFormContext<DraftValues>();
  const { value: isUrgent, onChange } = useController({ control, name: 'lifeOrLiberty' }).field;
  return (
    <>
      <RowGroup>
        <CheckboxRow
          label={t('urgency.label')}
          description={t('urgency.hint')}
          checked={isUrgent}
          onChange={onChange}
        />
      </RowGroup>
      {isUrgent && (
        <FormField
          multiline
          control={control}
          name="lifeOrLibertyReason"
          label={t('urgency.reason')}
          hint={t('urgency.reasonHint')}
        />
      )}
    </>
  );
}
