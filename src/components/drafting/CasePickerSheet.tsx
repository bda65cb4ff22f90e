import { getRequestQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { listReusableCases } from '@arzi/core/drafting/reusableCases';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { QueryField } from '@/components/ui/QueryField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

const MAX_ROW_COUNT = 20;

interface CasePickerSheetProps {
  onSelect: (record: CaseRecord) => void;
  onClose: () => void;
}

function CaseRow({ record, onPress }: { record: CaseRecord; onPress: () => void }): ReactElement {
  return (
    <ListRow {...useCaseText(record)} onPress={onPress}>
      <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
        {getRequestQuestions(record)[0]?.text}
      </AppText>
    </ListRow>
  );
}

export function CasePickerSheet({ onSelect, onClose }: CasePickerSheetProps): ReactElement {
  const { t } = useTranslation(['drafting', 'common']);
  const cases = useAppStore(createCaseStore, (state) => state.cases);
  const { caseId } = useDraftSession().getState();
  const [query, setQuery] = useState('');
  const records = listReusableCases(cases.values(), query).filter(({ id }) => id !== caseId);
  return (
    <BottomSheet
      title={t('reuse.open')}
      caption={t('reuse.caption')}
      header={
        <QueryField label={t('common:picker.search')} value={query} onChangeText={setQuery} />
      }
      onClose={onClose}
    >
      {records.length === 0 && (
        <AppText color="onSurfaceMuted">{t('common:picker.noMatch')}</AppText>
      )}
      {records.length > 0 && (
        <RowGroup>
          {records.slice(0, MAX_ROW_COUNT).map((record) => (
            <CaseRow
              key={record.id}
              record={record}
              onPress={() => {
                onClose();
                onSelect(record);
              }}
            />
          ))}
        </RowGroup>
      )}
      {records.length > MAX_ROW_COUNT && (
        <AppText color="onSurfaceMuted">{t('reuse.more')}</AppText>
      )}
    </BottomSheet>
  );
}
