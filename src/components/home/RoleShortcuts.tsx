import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutCard, ShortcutGrid } from '@/components/ui/ShortcutCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Role } from '@/stores/profileStore';

const CASES_LABEL_KEYS = {
  citizen: 'myCases',
  practitioner: 'casesList',
  authority: 'cases',
} as const;

interface RoleShortcutsProps {
  userRole: Role;
  openCaseCount: number;
}

export function RoleShortcuts({ userRole, openCaseCount }: RoleShortcutsProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const casesShortcut = (
    <ShortcutCard
      icon="folder-open-outline"
      label={t(`shortcut.${CASES_LABEL_KEYS[userRole]}`)}
      caption={openCaseCount ? t('openCount', { count: openCaseCount }) : t('caseDesk')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Cases' })}
    />
  );
  switch (userRole) {
    case 'citizen':
      return (
        <ShortcutGrid>
          <ShortcutCard
            icon="create-outline"
            label={t('shortcut.draftRequest')}
            caption={t('shortcut.draftRequestCaption')}
            onPress={() => navigation.navigate('DraftWizard')}
          />
          {casesShortcut}
        </ShortcutGrid>
      );
    case 'practitioner':
      return (
        <ShortcutGrid>
          {casesShortcut}
          <ShortcutCard
            icon="trending-up-outline"
            tone="violet"
            label={t('shortcut.appeals')}
            caption={t('shortcut.appealsCaption')}
            onPress={() => navigation.navigate('AppealStart')}
          />
        </ShortcutGrid>
      );
    case 'authority':
      return <ShortcutGrid>{casesShortcut}</ShortcutGrid>;
  }
}
