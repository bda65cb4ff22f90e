import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { compareDates } from '@arzi/core/dates/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Layout';
import { QueryField } from '@/components/ui/QueryField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

import { CaseRow } from './CaseRow';

const MAX_ROW_COUNT = 12;

interface CaseSheetProps {
  onSelect: (record: CaseRecord) => void;
  onClose: () => void;
}

/** Lists the most recently changed cases. Search reaches the others. */
export function CaseSheet({ onSelect, onClose }: CaseSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useAppNavigation();
  const cases = useAppStore(createCaseStore, (state) => state.cases);
  const [query, setQuery] = useState('');
  const matches = [...cases.values()]
    .filter(({ title, authorityName, draft }) =>
      `${title} ${authorityName} ${draft.applicantName}`
        .toLowerCase()
        .includes(query.trim().toLowerCase()),
    )
    .sort((left, right) => compareDates(right.updatedAt, left.updatedAt));

  function openCaseEditor(): void {
    onClose();
    navigation.navigate('CaseEditor');
  }

  return (
    <BottomSheet
      title={t('note.title')}
      onClose={onClose}
      header={
        cases.size > MAX_ROW_COUNT && (
          <QueryField label={t('common:picker.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      <Column>
        {matches.slice(0, MAX_ROW_COUNT).map((record) => (
          <CaseRow key={record.id} record={record} onSelect={onSelect} />
        ))}
      </Column>
      {matches.length > MAX_ROW_COUNT && (
        <AppText color="onSurfaceMuted">{t('note.moreCases')}</AppText>
      )}
      {cases.size > 0 && matches.length === 0 && (
        <AppText color="onSurfaceMuted">{t('common:picker.noMatch')}</AppText>
      )}
      {cases.size === 0 && (
        <EmptyPlaceholder
          icon="folder-open-outline"
          title={t('note.empty.title')}
          message={t('note.empty.message')}
          action={{ label: t('note.empty.action'), onPress: openCaseEditor }}
        />
      )}
    </BottomSheet>
  );
}
