import type { ImportPlan } from '@arzi/core/register/planImport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { type ImportSettings, useImportPlan } from '@/hooks/register/useImportPlan';
import type { RegisterFile } from '@/hooks/register/useRegisterFile';
import { useProfile } from '@/hooks/useProfile';
import type { RememberedOffice } from '@/stores/officeStore';

import { ImportProgress } from './ImportProgress';
import { PlanSummary } from './PlanSummary';
import { PreviewLists } from './PreviewLists';

interface ImportPreviewProps {
  file: RegisterFile;
  office: RememberedOffice;
  onConfirm: (plan: ImportPlan) => void;
  onChooseAnother: () => void;
}

export function ImportPreview({
  file,
  office,
  onConfirm,
  onChooseAnother,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('register');
  const { profile } = useProfile();
  const [settings, setSettings] = useState<ImportSettings>({
    table: file.table,
    direction: profile.role === 'authority' ? 'incoming' : 'outgoing',
    level: office.level,
    office,
    addsReminders: true,
  });
  const { result, progress } = useImportPlan(settings);
  const plan = result && !('code' in result) ? result : undefined;
  const footer = plan?.newRows.length ? (
    <Button
      grow
      label={t('import.confirm', { count: plan.newRows.length })}
      disabled={progress !== undefined}
      onPress={() => onConfirm(plan)}
    />
  ) : (
    result && (
      <Button grow variant="outlined" label={t('import.chooseAnother')} onPress={onChooseAnother} />
    )
  );
  return (
    <Screen title={t('import.header')} caption={file.name} footer={footer}>
      {progress && <ImportProgress label={t('import.checking')} progress={progress} />}
      {!progress && result && (
        <PlanSummary result={result} headerRowNumber={file.table.header?.rowNumber} />
      )}
      {result && <PreviewLists plan={plan} settings={settings} onChange={setSettings} />}
    </Screen>
  );
}
