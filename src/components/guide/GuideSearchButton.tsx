import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryButton } from '@/components/ui/QueryButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function GuideSearchButton(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  return <QueryButton label={t('search.label')} onPress={() => navigation.navigate('Search')} />;
}
