import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseCard } from '@/components/cases/CaseCard';
import { CaseLoader } from '@/components/cases/CaseLoader';
import { PartHeading } from '@/components/splitRequests/PartHeading';
import { SplitRequestHeading } from '@/components/splitRequests/SplitRequestHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useSortedParts } from '@/hooks/splitRequests/useParts';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

export default function RequestPartsScreen(): ReactElement {
  const { t } = useTranslation('splitRequests');
  const { groupId } = useRouteParams<'RequestParts'>();
  const navigation = useAppNavigation();
  const now = useNow();
  const parts = useSortedParts(groupId);
  const openPart = useCallback(
    ({ id }: CaseRecord) => navigation.navigate('CaseDetail', { caseId: id }),
    [navigation],
  );
  return (
    <CaseLoader caseId={(parts.find(({ id }) => id === groupId) ?? parts[0])?.id ?? groupId}>
      {(record) => (
        <Screen title={t('parts.header')} caption={t('parts.caption')} scrollable={false}>
          <ScreenList
            data={parts}
            keyExtractor={({ id }) => id}
            header={
              <SplitRequestHeading record={record} parts={parts} now={now} variant="screen" />
            }
            renderItem={({ item }) => (
              <CaseCard
                record={item}
                now={now}
                onPress={openPart}
                heading={<PartHeading record={item} />}
              />
            )}
          />
        </Screen>
      )}
    </CaseLoader>
  );
}
