import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { useDeskView } from '@/hooks/desk/useDeskView';
import { useLanguage } from '@/hooks/useLanguage';
import { DEFAULT_DESK_VIEW } from '@/stores/deskViewStore';

/** Names the filters and the sort order that the status chips do not show. */
export function ViewSummary(): ReactElement | null {
  const { t } = useTranslation(['desk', 'cases']);
  const language = useLanguage();
  const { view, updateView } = useDeskView();
  const { urgency, level, dateField, startDate, endDate, sortOrder } = view;
  const rangeKind = startDate ? (endDate ? 'between' : 'from') : 'until';
  const labels = [
    urgency !== 'all' && t(`urgency.${urgency}`),
    level !== 'all' && t(`cases:level.${level}`),
    (startDate || endDate) &&
      t(`range.${rangeKind}`, {
        field: t(`dateField.${dateField}`),
        startDate: startDate && formatDate(startDate, language, 'medium'),
        endDate: endDate && formatDate(endDate, language, 'medium'),
      }),
    sortOrder !== 'deadline' && t(`sortOrder.${sortOrder}`),
  ].filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <Row>
      <AppText grow variant="secondary" color="onSurfaceVariant">
        {labels.join(' · ')}
      </AppText>
      <TextButton label={t('filter.reset')} onPress={() => updateView(DEFAULT_DESK_VIEW)} />
    </Row>
  );
}
