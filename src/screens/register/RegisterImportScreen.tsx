import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllCasesLoader } from '@/components/cases/AllCasesLoader';
import { OfficeLoader } from '@/components/officer/OfficeLoader';
import { ImportInstructions } from '@/components/register/ImportInstructions';
import { ImportPreview } from '@/components/register/ImportPreview';
import { ImportResult } from '@/components/register/ImportResult';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { useImportRun } from '@/hooks/register/useImportRun';
import { useRegisterFile } from '@/hooks/register/useRegisterFile';

export default function RegisterImportScreen(): ReactElement {
  const { t } = useTranslation('register');
  const { file, isReading, errorMessage, pickFile } = useRegisterFile();
  const { run, startImport } = useImportRun();
  if (run) return <ImportResult run={run} onRetry={() => startImport(run.plan)} />;
  if (file) {
    return (
      <AllCasesLoader title={t('import.header')}>
        <OfficeLoader>
          {(office) => (
            <ImportPreview
              file={file}
              office={office}
              onConfirm={startImport}
              onChooseAnother={pickFile}
            />
          )}
        </OfficeLoader>
      </AllCasesLoader>
    );
  }
  return (
    <Screen
      title={t('import.header')}
      footer={
        <Button
          grow
          icon="folder-open-outline"
          label={t('import.choose')}
          busy={isReading}
          onPress={pickFile}
        />
      }
    >
      {errorMessage ? (
        <InlineNotice
          scrollsIntoView
          tone="red"
          title={t('import.refused')}
          message={errorMessage}
        />
      ) : null}
      <ImportInstructions />
    </Screen>
  );
}
