import type { FileFault } from '@arzi/core/register/faults';
import type { ImportPlan } from '@arzi/core/register/planImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroPanel } from '@/components/ui/HeroPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { describeFileFault } from '@/i18n/describeRegisterFault';

interface PlanSummaryProps {
  result: ImportPlan | FileFault;
  headerRowNumber?: number;
}

export function PlanSummary({ result, headerRowNumber = 1 }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation('register');
  if ('code' in result) {
    return (
      <InlineNotice tone="red" title={t('import.refused')} message={describeFileFault(t, result)} />
    );
  }
  const { newRows, existingRows, faults } = result;
  const emptyHeadline = t(existingRows.length > 0 ? 'preview.nothingNew' : 'preview.noneReadable');
  const sentences = [
    faults.length > 0 && t('preview.faults', { count: faults.length }),
    headerRowNumber > 1 && t('columns.headerRow', { rowNumber: headerRowNumber }),
    t('import.dates.text'),
  ];
  return (
    <HeroPanel
      overline={t('preview.overline')}
      headline={
        newRows.length > 0 ? t('preview.newCases', { count: newRows.length }) : emptyHeadline
      }
      description={sentences.filter(Boolean).join(' ')}
    />
  );
}
