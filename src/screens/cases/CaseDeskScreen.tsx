import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseDeskList } from '@/components/cases/desk/CaseDeskList';
import { NewCaseButton } from '@/components/cases/desk/NewCaseButton';
import { Screen } from '@/components/ui/Screen';

export default function CaseDeskScreen(): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <Screen isTabRoot scrollable={false} title={t('desk.header')} caption={t('desk.caption')}>
      <CaseDeskList />
      <NewCaseButton />
    </Screen>
  );
}
