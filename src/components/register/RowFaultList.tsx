import type { RowFault } from '@arzi/core/register/faults';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { describeRowFault } from '@/i18n/describeRegisterFault';

import { PagedRows } from './PagedRows';

export function RowFaultList({ faults }: { faults: RowFault[] }): ReactElement {
  const { t } = useTranslation('register');
  const language = useLanguage();
  return (
    <>
      <InlineNotice
        tone="amber"
        title={t('preview.faults', { count: faults.length })}
        message={t('preview.faultsHint')}
      />
      <PagedRows
        items={faults}
        renderItem={(fault) => (
          <ListRow
            key={fault.rowNumber}
            title={t('row', { rowNumber: fault.rowNumber })}
            caption={describeRowFault(t, fault, language)}
          />
        )}
      />
    </>
  );
}
