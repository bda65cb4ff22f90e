import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';

interface DeskActionsProps {
  records: readonly CaseRecord[];
  onStartSelection: () => void;
}

/** The header's buttons: the agenda and the menu. */
export function DeskActions({ records, onStartSelection }: DeskActionsProps): ReactElement {
  const { t } = useTranslation(['desk', 'agenda', 'register']);
  const navigation = useAppNavigation();
  const { profile } = useProfile();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasOpenCase = records.some((record) => getStatus(record) !== 'closed');
  const actions: (SheetAction | false)[] = [
    records.length > 1 &&
      hasOpenCase && {
        icon: 'checkmark-done-outline',
        label: t('selection.start'),
        caption: t('selection.startCaption'),
        onPress: onStartSelection,
      },
    {
      icon: 'swap-vertical-outline',
      tone: 'blue',
      label: t('register:title'),
      caption: t('register:caption'),
      onPress: () => navigation.navigate('Register'),
    },
    profile.role === 'authority' && {
      icon: 'stats-chart-outline',
      tone: 'violet',
      label: t('register:figures.title'),
      onPress: () => navigation.navigate('Section25'),
    },
  ];
  return (
    <>
      {records.length > 0 && (
        <IconButton
          icon="calendar-outline"
          label={t('agenda:title')}
          onPress={() => navigation.navigate('Agenda')}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('menu')}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
