import type { CatalogueEntry, Topic } from '@arzi/core/guide/article';
import { type DecisionFilter, filterEntries, findEntries } from '@arzi/core/guide/catalogue';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { JurisdictionListRow } from '@/components/jurisdictions/JurisdictionRow';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useProfile } from '@/hooks/useProfile';

import { ArticleCard } from './ArticleCard';
import { CalculatorRow } from './calculator/CalculatorRow';
import { DecisionFilters } from './DecisionFilters';

const TOOL_ROWS: Partial<Record<Topic, () => ReactElement>> = {
  deadlines: CalculatorRow,
  authorities: JurisdictionListRow,
};

/** Listed first in their topics when the user's role is `authority`. */
const OFFICER_ARTICLE_IDS = [
  'pio-duties',
  'writing-a-refusal',
  'appellate-authority-duties',
  'proactive-disclosure-duties',
  'officer-reply-timelines',
];

export function TopicArticles({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const [filter, setFilter] = useState<DecisionFilter>({});
  const listRef = useRef<FlatList<CatalogueEntry>>(null);
  const ToolRow = TOOL_ROWS[topic];
  const leadingIds = useProfile().profile.role === 'authority' ? OFFICER_ARTICLE_IDS : [];
  const topicEntries = catalogue.value?.filter((entry) => entry.topic === topic);
  const entries = topicEntries && [
    ...new Set([...findEntries(topicEntries, leadingIds), ...topicEntries]),
  ];

  function changeFilter(newFilter: DecisionFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenList
      ref={listRef}
      toolbar={
        entries &&
        topic === 'decisions' && (
          <DecisionFilters entries={entries} filter={filter} onChange={changeFilter} />
        )
      }
      data={entries && filterEntries(entries, filter)}
      renderItem={({ item }) => <ArticleCard hidesTopic entry={item} />}
      header={
        ToolRow ? (
          <RowGroup>
            <ToolRow />
          </RowGroup>
        ) : undefined
      }
      ListEmptyComponent={
        entries ? (
          <EmptyPlaceholder
            kind="result"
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
  );
}
