import { isPartialTransfer } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getGroupId } from '@arzi/core/splitRequests/groupParts';
import { canSplitRequest } from '@arzi/core/splitRequests/splitForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useParts } from '@/hooks/splitRequests/useParts';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Leads from a part to the others, or from a partial transfer to the form that makes the parts. */
export function PartsLink({ record }: { record: CaseRecord }): ReactElement | null {
  const { t } = useTranslation('splitRequests');
  const navigation = useAppNavigation();
  const groupId = getGroupId(record);
  const partCount = useParts(groupId).length;

  function openParts(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'RequestParts') navigation.popTo('RequestParts', { groupId });
    else navigation.navigate('RequestParts', { groupId });
  }

  if (partCount > 1) {
    return (
      <RowGroup>
        <ListRow
          icon="git-branch-outline"
          title={t('link.title', { total: partCount })}
          caption={t('link.caption')}
          onPress={openParts}
        />
      </RowGroup>
    );
  }
  if (!record.events.some(isPartialTransfer) || !canSplitRequest(record)) return null;
  return (
    <InlineNotice
      icon="git-branch-outline"
      message={t('link.untracked')}
      actions={[
        {
          label: t('action'),
          onPress: () => navigation.navigate('SplitRequest', { caseId: record.id }),
        },
      ]}
    />
  );
}
