import { groupByKey } from '@arzi/core/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { CaseList } from '@/hooks/cases/useCaseList';
import { useCaseActions } from '@/hooks/useCase';

export function UnreadableCasesNotice({
  unreadableCases,
}: Pick<CaseList, 'unreadableCases'>): ReactElement | null {
  const { t } = useTranslation(['cases', 'common']);
  const { reload } = useCaseActions();
  if (unreadableCases.size === 0) return null;
  const groups = groupByKey(unreadableCases, ([, reason]) => reason);
  const sentences = [...groups].map(([reason, { length }]) =>
    t(`unreadable.${reason}`, { count: length }),
  );
  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <InlineNotice
        tone="amber"
        message={sentences.join(' ')}
        actions={[{ label: t('common:action.retry'), onPress: () => void reload() }]}
      />
    </Column>
  );
}
