import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllCasesLoader } from '@/components/cases/AllCasesLoader';
import { UnreadableCasesNotice } from '@/components/cases/desk/UnreadableCasesNotice';
import { RegisterExport } from '@/components/register/RegisterExport';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';

export default function RegisterScreen(): ReactElement {
  const { t } = useTranslation('register');
  const navigation = useAppNavigation();
  const { profile } = useProfile();
  const { records, unreadableCases } = useCaseList();
  const isOfficer =
    profile.role === 'authority' || records.some(({ direction }) => direction === 'incoming');
  return (
    <AllCasesLoader title={t('header')}>
      <Screen title={t('header')}>
        <UnreadableCasesNotice unreadableCases={unreadableCases} />
        <HeroPanel
          overline={t('import.overline')}
          headline={t('import.headline')}
          description={t('import.description')}
        >
          <Button
            variant="hero"
            icon="download-outline"
            label={t('import.start')}
            onPress={() => navigation.navigate('RegisterImport')}
          />
        </HeroPanel>
        {isOfficer && (
          <>
            <GroupHeading title={t('figures.heading')} />
            <RowGroup>
              <ListRow
                icon="stats-chart-outline"
                title={t('figures.title')}
                caption={t('figures.caption')}
                onPress={() => navigation.navigate('Section25')}
              />
            </RowGroup>
          </>
        )}
        <GroupHeading title={t('export.title')} />
        <RegisterExport />
      </Screen>
    </AllCasesLoader>
  );
}
