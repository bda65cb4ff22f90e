import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOPIC_STYLES } from '@/components/guide/topicStyles';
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
            {...TOPIC_STYLES.appeals}
            label={t('shortcut.appeals')}
            caption={t('shortcut.appealsCaption')}
            onPress={() => navigation.navigate('AppealStart')}
          />
          <ShortcutCard
            {...TOPIC_STYLES.decisions}
            label={t('shortcut.decisions')}
            caption={t('shortcut.decisionsCaption')}
            onPress={() => navigation.navigate('ArticleList', { topic: 'decisions' })}
          />
        </ShortcutGrid>
      );
    case 'authority':
      return (
        <ShortcutGrid>
          <ShortcutCard
            {...TOPIC_STYLES.authorities}
            label={t('shortcut.duties')}
            caption={t('shortcut.dutiesCaption')}
            onPress={() => navigation.navigate('ArticleList', { topic: 'authorities' })}
          />
          <ShortcutCard
            {...TOPIC_STYLES.deadlines}
            label={t('shortcut.timelines')}
            caption={t('shortcut.timelinesCaption')}
            onPress={() => navigation.navigate('Article', { articleId: 'officer-reply-timelines' })}
          />
          {casesShortcut}
        </ShortcutGrid>
      );
  }
}
