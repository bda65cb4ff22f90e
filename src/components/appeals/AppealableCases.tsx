import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { listAppealableCases } from '@arzi/core/letters/appealableCases';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseCard } from '@/components/cases/CaseCard';
import { PendingCases } from '@/components/cases/PendingCases';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ScreenList } from '@/components/ui/ScreenList';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The cases in which a first appeal can be filed now, the most urgent first. */
export function AppealableCases(): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  const { status, records, now } = useCaseList();
  const appealableRecords = useMemo(() => listAppealableCases(records, now), [records, now]);
  const openBuilder = useCallback(
    (record: CaseRecord) => navigation.navigate('FirstAppeal', { caseId: record.id }),
    [navigation],
  );
  const placeholder =
    status === 'ready' ? (
      <EmptyPlaceholder
        icon="layers-outline"
        title={t('start.empty.title')}
        message={t('start.empty.message')}
      />
    ) : (
      <PendingCases status={status} />
    );
  return (
    <ScreenList
      windowSize={5}
      data={appealableRecords}
      extraData={now}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <CaseCard record={item} now={now} onPress={openBuilder} />}
      header={appealableRecords.length > 0 ? <GroupHeading title={t('start.title')} /> : undefined}
      ListEmptyComponent={placeholder}
    />
  );
}
