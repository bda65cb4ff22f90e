import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';

export function NewCaseButton(): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isOfficer = useProfile().profile.role === 'authority';
  const incomingAction: SheetAction = {
    icon: 'file-tray-outline',
    tone: 'cyan',
    label: t('new.incoming'),
    caption: t('new.incomingCaption'),
    onPress: () => navigation.navigate('CaseEditor'),
  };
  return (
    <>
      <FloatingButton label={t('new.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t('new.title')}
          onClose={() => setIsOpen(false)}
          actions={[
            ...(isOfficer ? [incomingAction] : []),
            {
              icon: 'create-outline',
              label: t('new.draft'),
              caption: t('new.draftCaption'),
              onPress: () => navigation.navigate('DraftWizard', { start: 'new' }),
            },
            {
              icon: 'mail-outline',
              tone: 'blue',
              label: t('new.record'),
              caption: t('new.recordCaption'),
              onPress: () => navigation.navigate('CaseEditor', { direction: 'outgoing' }),
            },
          ]}
        />
      )}
    </>
  );
}
