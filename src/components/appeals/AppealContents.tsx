import { findFiling, getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { isCommissionFiling } from '@arzi/core/letters/addressee';
import { formatItemLabel, toLines } from '@arzi/core/letters/blocks';
import { FOLLOW_UP_DEFINITIONS } from '@arzi/core/letters/followUpDefinitions';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import type { Optional } from '@arzi/core/letters/letter';
import type { LetterContext } from '@arzi/core/letters/letterContext';
import { type FollowUpKind, updateLetterForm } from '@arzi/core/letters/letterForms';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/forms/FormDateField';
import { NumberedList } from '@/components/letters/LetterPreview';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup, SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';

interface AppealContentsProps {
  kind: FollowUpKind;
  record: CaseRecord;
  context: LetterContext;
  /** The options for relief that `kind` has. */
  children?: ReactNode;
}

function StatementCard({ texts }: { texts: Optional<string>[] }): ReactElement | null {
  const items = toLines(...texts).map((text, index) => ({
    label: formatItemLabel(index + 1),
    text,
  }));
  if (items.length === 0) return null;
  return (
    <SurfaceCard>
      <NumberedList items={items} />
    </SurfaceCard>
  );
}

/** The facts, relief and enclosures that the letter takes from the case, with fields for more. */
export function AppealContents({
  kind,
  record,
  context,
  children,
}: AppealContentsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  const { control } = useFormContext<FollowUpValues>();
  // The user's additions are already on screen, in their own fields.
  const overrides = {
    language: useLanguage(),
    additionalRelief: '',
    additionalEnclosures: '',
    lossDescription: '',
  };
  const { facts, relief, enclosures } = FOLLOW_UP_DEFINITIONS[kind].outline(
    updateLetterForm(record, kind, overrides),
    context,
  );
  return (
    <>
      <GroupHeading
        title={t('facts.title')}
        action={{
          label: t('facts.edit'),
          onPress: () => navigation.popTo('CaseDetail', { caseId: record.id, tab: 'timeline' }),
        }}
      />
      {kind === 'complaint' && !findFiling(record) && (
        <FormDateField
          clearable
          control={control}
          name="attemptedOn"
          label={t('complaint.attemptedOn')}
        />
      )}
      <StatementCard texts={facts} />
      {getQuestions(record).length === 0 && (
        <FormField
          multiline
          control={control}
          name="particulars.requestSummary"
          label={t('facts.summary')}
          hint={t('facts.summaryHint')}
        />
      )}
      <GroupHeading title={t('relief.title')} />
      <StatementCard texts={relief} />
      {isCommissionFiling(kind) && (
        <RowGroup>
          <FormCheckbox
            control={control}
            name="requestsPenalty"
            label={t('relief.penalty')}
            description={t('relief.penaltyHint')}
          />
        </RowGroup>
      )}
      {children}
      <FormField
        multiline
        control={control}
        name="additionalRelief"
        label={t('relief.additional')}
      />
      <GroupHeading title={t('enclosures.title')} caption={t('enclosures.caption')} />
      <StatementCard texts={enclosures} />
      {isCommissionFiling(kind) && (
        <RowGroup>
          <FormCheckbox
            control={control}
            name="hasTranslations"
            label={t('enclosures.translations')}
            description={t('checklist.translations.description')}
          />
        </RowGroup>
      )}
      <FormField
        multiline
        control={control}
        name="additionalEnclosures"
        label={t('enclosures.additional')}
        hint={t('enclosures.additionalHint')}
      />
    </>
  );
}
