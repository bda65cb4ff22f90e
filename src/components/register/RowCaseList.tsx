import { getTimeline } from '@arzi/core/cases/timeline';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { RowCase } from '@arzi/core/register/readRow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseHeading } from '@/components/cases/CaseHeading';
import { AppText } from '@/components/ui/AppText';
import { Column, StackingRow } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useEventDetails } from '@/hooks/cases/useEventDetails';
import { useEventText } from '@/hooks/cases/useEventText';
import { useLanguage } from '@/hooks/useLanguage';

import { PagedRows } from './PagedRows';

function RowCaseSummary({ rowNumber, record }: RowCase): ReactElement {
  const { t } = useTranslation('register');
  const language = useLanguage();
  const { getEventText } = useEventText(record.direction);
  const getEventDetails = useEventDetails(record);
  return (
    <Column gap="xs" style={{ paddingVertical: SPACING.md }}>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('row', { rowNumber })}
      </AppText>
      <CaseHeading record={record} variant="card" />
      {getTimeline(record).map((event) => (
        <StackingRow key={event.id}>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={3} grow>
            {[
              getEventText(event.type, 'title'),
              ...getEventDetails(event, { omitsDate: true }),
            ].join(' · ')}
          </AppText>
          <AppText variant="label">{formatDate(event.date, language, 'medium')}</AppText>
        </StackingRow>
      ))}
    </Column>
  );
}

export function RowCaseList({ rows }: { rows: RowCase[] }): ReactElement {
  return (
    <PagedRows items={rows} renderItem={(row) => <RowCaseSummary key={row.rowNumber} {...row} />} />
  );
}
