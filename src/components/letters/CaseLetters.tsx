import { findFiling } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatDate } from '@arzi/core/dates/formatDate';
import { type LetterEntry, listCaseLetters } from '@arzi/core/letters/listCaseLetters';
import { isOfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useOpenLetter } from '@/hooks/letters/useOpenLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

function LetterRow({
  record,
  entry: { kind, state, filing },
}: {
  record: CaseRecord;
  entry: LetterEntry;
}): ReactElement {
  const { t } = useTranslation(['letters', 'officer']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const openLetter = useOpenLetter();

  function getCaption(): string {
    const namespace = isOfficerLetterKind(kind) ? 'officer' : 'letters';
    switch (state) {
      case 'filed':
        return t(`${namespace}:list.filed`, { date: formatDate(filing.date, language, 'medium') });
      case 'draft':
        return t(`${namespace}:list.draft`);
      case 'generated':
        return t('list.generated');
      case 'unwritten':
        if (isOfficerLetterKind(kind)) return t(`officer:purpose.${kind}`);
        return t(
          kind === 'complaint' && !findFiling(record) ? 'list.unaccepted' : 'list.unwritten',
        );
    }
  }

  return (
    <ListRow
      icon={state === 'draft' || state === 'unwritten' ? 'create-outline' : 'document-text-outline'}
      title={t(`kind.${kind}.name`)}
      caption={getCaption()}
      onPress={() =>
        filing
          ? navigation.navigate('Letter', { caseId: record.id, kind, eventId: filing.id })
          : openLetter(record, kind)
      }
    />
  );
}

export function CaseLetters({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('letters');
  const entries = listCaseLetters(record, useNow());
  if (entries.length > 0) {
    return (
      <RowGroup>
        {entries.map((entry) => (
          <LetterRow key={entry.filing?.id ?? entry.kind} record={record} entry={entry} />
        ))}
      </RowGroup>
    );
  }
  return (
    <EmptyPlaceholder
      icon="document-text-outline"
      title={t('list.empty.title')}
      message={t('list.empty.message')}
    />
  );
}
