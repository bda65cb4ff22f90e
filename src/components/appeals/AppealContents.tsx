import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { createLetterContext } from '@arzi/core/letters/commonParts';
import { outlineFirstAppeal } from '@arzi/core/letters/firstAppealLetter';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberedList } from '@/components/letters/LetterPreview';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup, SurfaceCard } from '@/components/ui/SurfaceCard';
import type { FirstAppealValues } from '@/hooks/appeals/useFirstAppealForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

interface AppealContentsProps {
  record: CaseRecord;
  jurisdictions: readonly Jurisdiction[];
}

function StatementCard({ texts }: { texts: string[] }): ReactElement | null {
  if (texts.length === 0) return null;
  return (
    <SurfaceCard>
      <NumberedList items={texts.map((text, index) => ({ label: `${index + 1}.`, text }))} />
    </SurfaceCard>
  );
}

/** The facts, relief and enclosures that the letter takes from the case, with fields for more. */
export function AppealContents({ record, jurisdictions }: AppealContentsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  const { control } = useFormContext<FirstAppealValues>();
  const { value: requestsHearing, onChange } = useController({
    control,
    name: 'requestsHearing',
  }).field;
  const context = createLetterContext(record, jurisdictions, useNow());
  const { facts, relief, enclosures } = outlineFirstAppeal(record, context, useLanguage());
  return (
    <>
      <GroupHeading
        title={t('facts.title')}
        action={{
          label: t('facts.edit'),
          onPress: () => navigation.popTo('CaseDetail', { caseId: record.id, tab: 'timeline' }),
        }}
      />
      <StatementCard texts={facts} />
      <GroupHeading title={t('relief.title')} />
      <StatementCard texts={relief} />
      <RowGroup>
        <CheckboxRow label={t('relief.hearing')} checked={requestsHearing} onChange={onChange} />
      </RowGroup>
      <FormField
        multiline
        control={control}
        name="additionalRelief"
        label={t('relief.additional')}
      />
      <GroupHeading title={t('enclosures.title')} caption={t('enclosures.caption')} />
      <StatementCard texts={enclosures} />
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
