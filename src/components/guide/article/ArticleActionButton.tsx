import type { ArticleAction } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ArticleActionButton({ action }: { action: ArticleAction }): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const buttons: Record<ArticleAction, { icon: IconName; onPress: () => void }> = {
    draftRequest: { icon: 'create-outline', onPress: () => navigation.navigate('DraftWizard') },
    draftAppeal: { icon: 'layers-outline', onPress: () => navigation.navigate('AppealStart') },
    calculateDeadline: {
      icon: 'calculator-outline',
      onPress: () => navigation.navigate('DeadlineCalculator'),
    },
    openCases: {
      icon: 'folder-open-outline',
      onPress: () => navigation.popTo('Tabs', { screen: 'Cases' }),
    },
  };
  return <Button label={t(`action.${action}`)} {...buttons[action]} />;
}
