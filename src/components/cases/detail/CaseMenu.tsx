import { getStatus, isUnfiledRequest } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getGroupId } from '@arzi/core/splitRequests/groupParts';
import { canSplitRequest } from '@arzi/core/splitRequests/splitForm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useDeleteCase } from '@/hooks/cases/useDeleteCase';
import { useParts } from '@/hooks/splitRequests/useParts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';

export function CaseMenu({
  record,
  onReopen,
}: {
  record: CaseRecord;
  onReopen: () => void;
}): ReactElement {
  const { t } = useTranslation(['cases', 'events', 'common', 'splitRequests']);
  const navigation = useAppNavigation();
  const deleteCase = useDeleteCase();
  const { title } = useCaseText(record);
  const [overlay, setOverlay] = useState<'menu' | 'deletion'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const caseId = record.id;
  const status = getStatus(record);
  const otherPartCount = useParts(getGroupId(record)).length - 1;
  const deletionSentences = [
    t('delete.message', { title }),
    otherPartCount > 0 && t('splitRequests:otherPartsKept', { count: otherPartCount }),
  ];

  const actions: (SheetAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: t('editor.editHeader'),
      caption: t('editor.editCaption'),
      onPress: () => navigation.navigate('CaseEditor', { caseId }),
    },
    isUnfiledRequest(record) && {
      icon: 'create-outline',
      label: t('editor.editRequest'),
      caption: t('editor.editRequestCaption'),
      onPress: () => navigation.navigate('DraftWizard', { caseId }),
    },
    canSplitRequest(record) && {
      icon: 'git-branch-outline',
      label: t('splitRequests:action'),
      caption: t('splitRequests:actionCaption'),
      onPress: () => navigation.navigate('SplitRequest', { caseId }),
    },
    status === 'closed'
      ? { icon: 'arrow-undo-outline', label: t('reopen.action'), onPress: onReopen }
      : {
          icon: 'archive-outline',
          tone: 'neutral',
          label: t('events:type.closed.action'),
          onPress: () => navigation.navigate('EventEditor', { caseId, type: 'closed' }),
        },
    {
      icon: 'trash-outline',
      tone: 'red',
      label: t('delete.action'),
      onPress: () => setOverlay('deletion'),
    },
  ];

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteCase(caseId))) return;
    showToast('success', t('delete.done'));
    navigation.popTo('Tabs', { screen: 'Cases' });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.menu')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={t('detail.menu')}
          actions={actions.filter((action) => action !== false)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'deletion' && (
        <ConfirmDialog
          title={t('delete.title')}
          message={deletionSentences.filter(Boolean).join(' ')}
          confirmLabel={t('common:action.delete')}
          onClose={closeOverlay}
          onConfirm={() => void confirmDeletion()}
        />
      )}
    </>
  );
}
