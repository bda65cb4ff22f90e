import { type DecisionItem, listDecisions } from '@arzi/core/letters/officer/officerForm';
import { ACCESS_OPTIONS, type Decision } from '@arzi/core/letters/officer/officerSchema';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { LabeledField } from '@/components/ui/LabeledField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { LetterFieldsProps } from '@/hooks/officer/useOfficerLetterForm';

import { ExemptionField } from './ExemptionField';

/** The answer to each question, or the exemption and reasons for withholding it. */
export function DecisionFields({
  control,
  record,
  kind,
  getError,
}: LetterFieldsProps): ReactElement {
  const { t } = useTranslation('officer');
  const { value: decisions, onChange: setDecisions } = useController({
    control,
    name: 'decisions',
  }).field;
  const isForThirdParty = kind === 'thirdPartyDecision';

  function changeDecision(
    { id, question, ...decision }: DecisionItem,
    changes: Partial<Decision>,
  ): void {
    setDecisions({ ...decisions, [id]: { ...decision, ...changes } });
  }

  return (
    <>
      <ErrorText message={getError('nothingWithheld') ?? getError('nothingSupplied')} />
      {listDecisions(record, kind).map((decision) => {
        const { id, question, access, textKind } = decision;
        const getLabel = (label: string): string =>
          question ? t('decision.questionLabel', { label, number: question.number }) : label;
        return (
          <SurfaceCard key={id}>
            {question && (
              <AppText variant="bodyStrong">{`${question.number}. ${question.text}`}</AppText>
            )}
            {isForThirdParty && (
              <AppText variant="bodyStrong">{t('decision.thirdPartyTitle')}</AppText>
            )}
            {(isForThirdParty || (question && kind === 'partialSupply')) && (
              <SegmentedControl
                label={getLabel(t('decision.kindLabel'))}
                options={ACCESS_OPTIONS.map((value) => ({
                  value,
                  label: t(`decision.access.${value}`),
                }))}
                value={access}
                onChange={(value) => changeDecision(decision, { access: value })}
              />
            )}
            {access !== 'supplied' && (
              <ExemptionField
                label={getLabel(t('decision.exemption'))}
                error={getError('clauseRequired', id)}
                clauses={decision.clauses}
                onChange={(clauses) => changeDecision(decision, { clauses })}
              />
            )}
            <LabeledField
              multiline
              label={getLabel(t(`decision.${textKind}`))}
              hint={t(isForThirdParty ? 'decision.thirdPartyHint' : `decision.${textKind}Hint`)}
              error={getError(`${textKind}Required`, id)}
              value={decision.text}
              onChangeText={(text) => changeDecision(decision, { text })}
            />
          </SurfaceCard>
        );
      })}
    </>
  );
}
