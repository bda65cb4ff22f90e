import type { Topic } from '@arzi/core/guide/article';
import { type DecisionFilter, filterEntries } from '@arzi/core/guide/catalogue';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { JurisdictionListRow } from '@/components/jurisdictions/JurisdictionRow';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useListContentStyle } from '@/hooks/guide/useListContentStyle';

import { ArticleCard } from './ArticleCard';
import { CalculatorRow } from './calculator/CalculatorRow';
import { DecisionFilters } from './DecisionFilters';
import { PendingContent } from './PendingContent';

const TOOL_ROWS: Partial<Record<Topic, () => ReactElement>> = {
  deadlines: CalculatorRow,
  authorities: JurisdictionListRow,
};

export function TopicArticles({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('guide');
  const contentStyle = useListContentStyle();
  const catalogue = useCatalogue();
  const [filter, setFilter] = useState<DecisionFilter>({});
  const ToolRow = TOOL_ROWS[topic];
  const entries = catalogue.value?.filter((entry) => entry.topic === topic);
  return (
    <>
      {entries && topic === 'decisions' && (
        <DecisionFilters entries={entries} filter={filter} onChange={setFilter} />
      )}
      <FlatList
        // Remounting returns a newly filtered list to its first row.
        key={`${filter.forum}:${filter.section}`}
        data={entries && filterEntries(entries, filter)}
        renderItem={({ item }) => <ArticleCard hidesTopic entry={item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          ToolRow ? (
            <RowGroup>
              <ToolRow />
            </RowGroup>
          ) : undefined
        }
        ListEmptyComponent={
          entries ? (
            <EmptyPlaceholder
              icon="funnel-outline"
              title={t('filter.emptyTitle')}
              message={t('filter.emptyMessage')}
              action={{ label: t('filter.clear'), onPress: () => setFilter({}) }}
            />
          ) : (
            <PendingContent {...catalogue} />
          )
        }
      />
    </>
  );
}
