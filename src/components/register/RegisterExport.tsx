import { exportRegister, isInRegister } from '@arzi/core/register/exportRegister';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useLanguage } from '@/hooks/useLanguage';
import { useShareFile } from '@/hooks/useShareFile';

export function RegisterExport(): ReactElement {
  const { t } = useTranslation('register');
  const language = useLanguage();
  const { records, now } = useCaseList();
  const { isSharing, shareFile } = useShareFile('text/csv', t('shareFailure'));
  const [includesNotes, setIncludesNotes] = useState(false);
  const count = records.filter(isInRegister).length;
  if (count === 0) return <InlineNotice message={t('export.empty')} />;
  return (
    <SurfaceCard>
      <AppText>{t('export.summary', { count })}</AppText>
      <CheckboxRow
        label={t('export.includeNotes')}
        checked={includesNotes}
        onChange={setIncludesNotes}
      />
      <Button
        variant="outlined"
        icon="share-outline"
        label={t('export.action')}
        busy={isSharing}
        onPress={() =>
          shareFile(`arzi-register-${now.date}.csv`, () =>
            exportRegister(records, { language, now, includesNotes }),
          )
        }
      />
      <AppText variant="caption" color="onSurfaceMuted">
        {t('export.notBackup')}
      </AppText>
    </SurfaceCard>
  );
}
