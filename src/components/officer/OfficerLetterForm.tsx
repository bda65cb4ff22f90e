import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { findCaseJurisdiction } from '@arzi/core/jurisdictions/officeJurisdiction';
import { findFeeWaiver } from '@arzi/core/letters/officer/furtherFee';
import {
  canDemandFee,
  DECISION_KINDS,
  isAddressedToApplicant,
  isDecisionKind,
  type OfficerLetterKind,
} from '@arzi/core/letters/officer/officerForm';
import {
  FEE_WAIVER_FAULTS,
  validateOfficerForm,
} from '@arzi/core/letters/officer/validateOfficerLetter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveScreen } from '@/components/ui/AutosaveScreen';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ErrorScope } from '@/components/ui/ErrorText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { type LetterFieldsProps, useOfficerLetterForm } from '@/hooks/officer/useOfficerLetterForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useNow } from '@/hooks/useNow';
import type { RememberedOffice } from '@/stores/officeStore';

import { DecisionFields } from './DecisionFields';
import { FurtherFeeFields } from './FurtherFeeFields';
import { LetterDetailsFields } from './LetterDetailsFields';
import { LetterGuidance } from './LetterGuidance';
import { OfficeFields } from './OfficeFields';
import { RecipientFields } from './RecipientFields';

interface OfficerLetterFormProps {
  storedRecord: CaseRecord;
  kind: OfficerLetterKind;
  jurisdictions: readonly Jurisdiction[];
  office: RememberedOffice;
}

export function OfficerLetterForm({
  storedRecord,
  kind,
  jurisdictions,
  office,
}: OfficerLetterFormProps): ReactElement {
  const { t } = useTranslation(['officer', 'letters']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { title } = useCaseText(storedRecord);
  const jurisdiction = findCaseJurisdiction(jurisdictions, storedRecord);
  const { control, record, autosave, saveForm } = useOfficerLetterForm(
    storedRecord,
    kind,
    office.details,
    jurisdiction,
  );
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [showsErrors, setShowsErrors] = useState(false);

  const faults = validateOfficerForm(record, kind, now);
  const waiver = kind === 'feeNotice' ? findFeeWaiver(record, now) : undefined;
  const fieldProps: LetterFieldsProps = {
    control,
    record,
    kind,
    getError: (code, decisionId) =>
      showsErrors && faults.some((fault) => fault.code === code && fault.decisionId === decisionId)
        ? t(`letters:fault.${code}`)
        : undefined,
  };

  async function openPreview(): Promise<void> {
    setShowsErrors(true);
    if (faults.length > 0) scrollToFirstError();
    else if (await saveForm()) navigation.navigate('Letter', { caseId: record.id, kind });
  }

  async function switchKind(nextKind: OfficerLetterKind): Promise<void> {
    if (await autosave.flush()) navigation.setParams({ kind: nextKind });
  }

  return (
    <AutosaveScreen
      autosave={autosave}
      scrollRef={scrollRef}
      title={t(`letters:kind.${kind}.header`)}
      caption={title}
      footer={
        <Button
          grow
          label={t(waiver ? 'fee.replyInstead' : 'preview')}
          trailingIcon="arrow-forward"
          onPress={() => void (waiver ? switchKind('reply') : openPreview())}
        />
      }
    >
      {waiver ? (
        <EmptyPlaceholder
          icon="hand-left-outline"
          title={t('fee.waiverTitle')}
          message={t(`letters:fault.${FEE_WAIVER_FAULTS[waiver]}`)}
        />
      ) : (
        <ErrorScope {...scopeProps}>
          {isDecisionKind(kind) && (
            <SegmentedControl
              label={t('decision.kindLabel')}
              options={DECISION_KINDS.map((value) => ({
                value,
                label: t(`decision.kind.${value}`),
              }))}
              value={kind}
              onChange={(nextKind) => void switchKind(nextKind)}
            />
          )}
          <LetterGuidance record={record} kind={kind} />
          <DecisionFields {...fieldProps} />
          {canDemandFee(kind) && <FurtherFeeFields {...fieldProps} jurisdiction={jurisdiction} />}
          {!isAddressedToApplicant(kind) && <RecipientFields {...fieldProps} kind={kind} />}
          <LetterDetailsFields {...fieldProps} />
          <OfficeFields {...fieldProps} />
        </ErrorScope>
      )}
    </AutosaveScreen>
  );
}
