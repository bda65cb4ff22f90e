import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaView } from '@/components/agenda/AgendaView';
import { AllCasesLoader } from '@/components/cases/AllCasesLoader';

export default function AgendaScreen(): ReactElement {
  const { t } = useTranslation('agenda');
  return (
    <AllCasesLoader title={t('title')}>
      <AgendaView />
    </AllCasesLoader>
  );
}
