import { findFiling } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getTimeline } from '@arzi/core/cases/timeline';
import { formatDate } from '@arzi/core/dates/formatDate';
import { LETTER_DEFINITIONS, WRITABLE_LETTER_KINDS } from '@arzi/core/letters/letterDefinitions';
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

/** A case's filed letters, those in progress, and those that can be written now. */
export function CaseLetters({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation(['letters', 'officer']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const openLetter = useOpenLetter();

  const rows = WRITABLE_LETTER_KINDS.flatMap((kind) => {
    const title = t(`kind.${kind}.name`);
    const namespace = isOfficerLetterKind(kind) ? 'officer' : 'letters';
    const filedRows = getTimeline(record)
      .filter(({ id }) =>
        record.filedLetters.some((filed) => filed.eventId === id && filed.kind === kind),
      )
      .map(({ id: eventId, date }) => (
        <ListRow
          key={eventId}
          icon="document-text-outline"
          title={title}
          caption={t(`${namespace}:list.filed`, { date: formatDate(date, language, 'medium') })}
          onPress={() => navigation.navigate('Letter', { caseId: record.id, kind, eventId })}
        />
      ));
    const isWritten = LETTER_DEFINITIONS[kind].isWritten(record);
    const isApplicable = LETTER_DEFINITIONS[kind].isApplicable(record, now);
    if (!isApplicable && (!isWritten || filedRows.length > 0 || isOfficerLetterKind(kind)))
      return filedRows;
    const writtenCaption = t(isApplicable ? `${namespace}:list.draft` : 'list.generated');
    const applicantCaptionKey =
      kind === 'complaint' && !findFiling(record) ? 'list.unaccepted' : 'list.unwritten';
    const unwrittenCaption = t(
      isOfficerLetterKind(kind) ? `officer:purpose.${kind}` : applicantCaptionKey,
    );
    return [
      ...filedRows,
      <ListRow
        key={kind}
        icon={isApplicable ? 'create-outline' : 'document-text-outline'}
        title={title}
        caption={isWritten ? writtenCaption : unwrittenCaption}
        onPress={() => openLetter(record, kind)}
      />,
    ];
  });

  if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
  return (
    <EmptyPlaceholder
      icon="document-text-outline"
      title={t('list.empty.title')}
      message={t('list.empty.message')}
    />
  );
}
