import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';

import { PassphraseField } from './PassphraseField';
import { TaskScreen, type TaskStatus } from './TaskScreen';

interface RestorePassphraseProps extends TaskStatus {
  fileName: string;
  isWrong: boolean;
  onSubmit: (passphrase: string) => void;
  onChoose: () => void;
}

export function RestorePassphrase({
  fileName,
  isWrong,
  onSubmit,
  onChoose,
  ...status
}: RestorePassphraseProps): ReactElement {
  const { t } = useTranslation('backup');
  const { control, handleSubmit } = useForm({ defaultValues: { passphrase: '' } });
  const submitForm = handleSubmit(({ passphrase }) => onSubmit(passphrase));
  return (
    <TaskScreen
      title={t('restore.header')}
      {...status}
      buttons={
        <>
          <Button grow variant="outlined" label={t('restore.chooseAnother')} onPress={onChoose} />
          <Button grow label={t('restore.unlock')} onPress={() => void submitForm()} />
        </>
      }
    >
      <RowGroup>
        <ListRow icon="lock-closed-outline" title={t('restore.locked')} caption={fileName} />
      </RowGroup>
      <PassphraseField
        autoFocus
        control={control}
        name="passphrase"
        label={t('passphrase.label')}
        hint={t('passphrase.restoreHint')}
        error={isWrong ? t('passphrase.wrong') : undefined}
        autoComplete="current-password"
        onSubmitEditing={() => void submitForm()}
      />
    </TaskScreen>
  );
}
