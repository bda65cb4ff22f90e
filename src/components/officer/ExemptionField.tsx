import { EXEMPTION_CLAUSES, type ExemptionClause } from '@arzi/core/letters/officer/officerForm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalGroundOptions } from '@/components/appeals/reply/RefusalGroundOptions';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldFrame, type FieldProps, PickerBox } from '@/components/ui/FieldFrame';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Touchable } from '@/components/ui/Touchable';

interface ExemptionFieldProps extends FieldProps {
  clauses: ExemptionClause[];
  onChange: (clauses: ExemptionClause[]) => void;
}

export function ExemptionField({
  clauses,
  onChange,
  ...frameProps
}: ExemptionFieldProps): ReactElement {
  const { t } = useTranslation(['officer', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  const text =
    clauses.length > 0 ? t('decision.section', { clause: clauses.join(', ') }) : undefined;
  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={text ? `${label}: ${text}` : label} onPress={() => setIsOpen(true)}>
        <PickerBox
          text={text}
          placeholder={t('common:picker.option')}
          icon="chevron-down"
          hasError={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button grow label={t('common:action.done')} onPress={() => setIsOpen(false)} />}
        >
          <InlineNotice message={t('decision.exemptionNotice')} />
          <RefusalGroundOptions options={EXEMPTION_CLAUSES} grounds={clauses} onChange={onChange} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
