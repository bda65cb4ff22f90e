import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The screen for a link to an unknown topic or article. */
export function MissingGuidePage(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyPlaceholder
        icon="help-circle-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('search.title'), onPress: () => navigation.replace('Search') }}
      />
    </Screen>
  );
}
