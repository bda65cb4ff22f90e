import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppealableCases } from '@/components/appeals/AppealableCases';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function AppealStartScreen(): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  return (
    <Screen
      scrollable={false}
      title={t('start.header')}
      footer={
        <Button
          grow
          variant="tinted"
          icon="add"
          label={t('start.recordRequest')}
          onPress={() => navigation.navigate('CaseEditor', { then: 'firstAppeal' })}
        />
      }
    >
      <AppealableCases />
    </Screen>
  );
}
