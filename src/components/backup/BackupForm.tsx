import {
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
  normalizePassphrase,
} from '@arzi/core/backup/passphrase';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useBackup } from '@/hooks/backup/useBackup';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';

import { BackupConfirmation } from './BackupConfirmation';
import { PassphraseField } from './PassphraseField';
import { TaskScreen } from './TaskScreen';

const formSchema = z
  .object({ isEncrypted: z.boolean(), passphrase: z.string(), repetition: z.string() })
  .refine(({ isEncrypted, passphrase }) => !isEncrypted || isPassphraseLongEnough(passphrase), {
    path: ['passphrase'],
  })
  .refine(
    ({ isEncrypted, passphrase, repetition }) =>
      !isEncrypted || normalizePassphrase(passphrase) === normalizePassphrase(repetition),
    { path: ['repetition'] },
  );

export function BackupForm(): ReactElement {
  const { t } = useTranslation('backup');
  const { lastBackupText } = useBackupSummary();
  const { progress, fault, report, createBackup, confirmSaved } = useBackup();
  const { control, handleSubmit } = useForm({
    defaultValues: { isEncrypted: true, passphrase: '', repetition: '' },
    resolver: zodResolver(formSchema, {
      error: ({ path }) =>
        path?.[0] === 'passphrase'
          ? t('passphrase.tooShort', { length: MIN_PASSPHRASE_LENGTH })
          : t('passphrase.mismatch'),
    }),
  });
  const { value: isEncrypted, onChange: setIsEncrypted } = useController({
    control,
    name: 'isEncrypted',
  }).field;
  const submitForm = handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    void createBackup(isEncrypted ? passphrase : undefined);
  });

  if (report) {
    return (
      <BackupConfirmation
        report={report}
        confirmSaved={confirmSaved}
        onRetry={() => void submitForm()}
      />
    );
  }
  return (
    <TaskScreen
      title={t('header')}
      progress={progress}
      failure={fault && t('failure', { returnObjects: true })}
      buttons={
        <Button grow icon="share-outline" label={t('submit')} onPress={() => void submitForm()} />
      }
    >
      <HeroPanel
        overline={lastBackupText}
        headline={t('headline')}
        description={t('description')}
      />
      <RowGroup>
        <CheckboxRow
          label={t('encrypt.label')}
          description={t('encrypt.description')}
          checked={isEncrypted}
          onChange={progress ? () => undefined : setIsEncrypted}
        />
      </RowGroup>
      {isEncrypted ? (
        <>
          <PassphraseField
            control={control}
            name="passphrase"
            label={t('passphrase.label')}
            hint={t('passphrase.hint')}
            autoComplete="new-password"
            readOnly={!!progress}
          />
          <PassphraseField
            control={control}
            name="repetition"
            label={t('passphrase.repeat')}
            autoComplete="new-password"
            readOnly={!!progress}
            onSubmitEditing={() => void submitForm()}
          />
          <InlineNotice icon="key-outline" message={t('passphrase.warning')} />
        </>
      ) : (
        <InlineNotice tone="amber" message={t('encrypt.warning')} />
      )}
    </TaskScreen>
  );
}
