import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleCard } from '@/components/guide/ArticleCard';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { useAnnouncement } from '@/components/ui/LiveText';
import { PendingContent } from '@/components/ui/PendingContent';
import { useGuideSearch } from '@/hooks/guide/useGuideSearch';

import { SearchSuggestions } from './SearchSuggestions';

/** Keeps the next group of results within reach. */
const COLLAPSED_RESULT_COUNT = 5;

interface CuratedResultsProps {
  query: string;
  onSelectSuggestion: (query: string) => void;
}

export function CuratedResults({ query, onSelectSuggestion }: CuratedResultsProps): ReactElement {
  const { t } = useTranslation('guide');
  const search = useGuideSearch(query);
  const [isExpanded, setIsExpanded] = useState(false);
  const countText = search.value && t('articleCount', { count: search.value.entries.length });
  useAnnouncement(countText);

  if (!search.value) return <PendingContent {...search} />;
  const { entries, findHighlights } = search.value;
  if (entries.length === 0) {
    return (
      <>
        <EmptyPlaceholder
          kind="result"
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
        <SearchSuggestions onSelect={onSelectSuggestion} />
      </>
    );
  }
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_RESULT_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <>
      <GroupHeading title={t('search.curated')} caption={countText} />
      {visibleEntries.map((entry) => (
        <ArticleCard key={entry.id} entry={entry} findHighlights={findHighlights} />
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="outlined"
          trailingIcon="chevron-down"
          label={t('search.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
