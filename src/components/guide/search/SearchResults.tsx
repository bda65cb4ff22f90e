import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JurisdictionResults } from '@/components/jurisdictions/JurisdictionResults';
import { InlineNotice } from '@/components/ui/InlineNotice';

import { CuratedResults } from './CuratedResults';
import { LiveResults } from './LiveResults';

interface SearchResultsProps extends ComponentProps<typeof CuratedResults> {
  isOnline: boolean;
}

/** The groups of results for a debounced `query` of at least `MIN_QUERY_LENGTH` characters. */
export function SearchResults({
  query,
  isOnline,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <>
      {!isOnline && (
        <InlineNotice tone="neutral" icon="cloud-offline-outline" message={t('search.offline')} />
      )}
      <JurisdictionResults query={query} />
      <CuratedResults query={query} onSelectSuggestion={onSelectSuggestion} />
      {isOnline && <LiveResults query={query} />}
    </>
  );
}
