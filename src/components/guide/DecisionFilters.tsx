import { type CatalogueEntry, FORUMS, SECTIONS } from '@arzi/core/guide/article';
import { type DecisionFilter, filterEntries } from '@arzi/core/guide/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';

interface DecisionFiltersProps {
  entries: CatalogueEntry[];
  filter: DecisionFilter;
  onChange: (filter: DecisionFilter) => void;
}

export function DecisionFilters({ entries, filter, onChange }: DecisionFiltersProps): ReactElement {
  const { t } = useTranslation('guide');
  const citedSections = SECTIONS.filter(
    (section) => filterEntries(entries, { section }).length > 0,
  );
  return (
    <Column style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }}>
      <ChipScroller label={t('filter.forum')}>
        {[undefined, ...FORUMS].map((forum) => (
          <CountChip
            key={forum ?? 'all'}
            label={t(`forum.${forum ?? 'all'}`)}
            count={filterEntries(entries, { ...filter, forum }).length}
            selected={filter.forum === forum}
            onPress={() => onChange({ ...filter, forum })}
          />
        ))}
      </ChipScroller>
      <ChipScroller label={t('filter.section')}>
        {[undefined, ...citedSections].map((section) => (
          <CountChip
            key={section ?? 'all'}
            label={
              section ? t('sections', { count: 1, numbers: section }) : t('filter.allSections')
            }
            selected={filter.section === section}
            onPress={() => onChange({ ...filter, section })}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
