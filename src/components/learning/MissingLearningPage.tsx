import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The screen for an unknown id, or for a result or certificate that the learner does not have. */
export function MissingLearningPage(): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyPlaceholder
        icon="school-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('openCourses'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }),
        }}
      />
    </Screen>
  );
}
