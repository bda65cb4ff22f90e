import { isFilterEmpty } from '@arzi/core/caseSearch/filterCases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { QueryField } from '@/components/ui/QueryField';
import { SPACING } from '@/constants/theme';
import type { CaseDesk } from '@/hooks/desk/useCaseDesk';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DeskSearchBar({ desk }: { desk: CaseDesk }): ReactElement {
  const { t } = useTranslation('desk');
  const navigation = useAppNavigation();
  const isFiltered = !isFilterEmpty(desk.view);
  return (
    <Row gap="xs" style={{ padding: SPACING.md, paddingLeft: SPACING.lg }}>
      <Column grow>
        <QueryField label={t('search')} value={desk.query} onChangeText={desk.setQuery} />
      </Column>
      <IconButton
        icon={isFiltered ? 'funnel' : 'funnel-outline'}
        hasBadge={isFiltered}
        label={t(isFiltered ? 'filter.active' : 'filter.title')}
        onPress={() => navigation.navigate('CaseFilter')}
      />
    </Row>
  );
}
