import { type AuthoritySuggestion, findAuthorities } from '@arzi/core/drafting/authorityFinder';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { StatusTag } from '@/components/ui/StatusTag';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { loadRoutingData } from '@/services/content/drafting';

const DEBOUNCE_MS = 350;

type SelectHandler = (suggestion: AuthoritySuggestion) => void;

export function SuggestionList({
  suggestions,
  onSelect,
}: {
  suggestions: AuthoritySuggestion[];
  onSelect: SelectHandler;
}): ReactElement {
  const { t } = useTranslation(['drafting', 'wizard']);
  const language = useLanguage();
  return (
    <>
      <GroupHeading title={t('finder.results')} caption={t('finder.resultsCaption')} />
      <RowGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.authority.id}
            title={suggestion.authority.name[language]}
            caption={suggestion.subject.title[language]}
            trailing={
              <StatusTag
                tone={suggestion.level === 'central' ? 'blue' : 'cyan'}
                label={t(`wizard:level.${suggestion.level}`)}
              />
            }
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ProblemResults({
  problem,
  onSelect,
}: {
  problem: string;
  onSelect: SelectHandler;
}): ReactElement {
  const { t } = useTranslation('drafting');
  const { value: data, hasFailed, retry } = useLazyValue(loadRoutingData);
  const [query] = useDebounce(problem, DEBOUNCE_MS);
  const suggestions = useMemo(() => data && findAuthorities(data, query), [data, query]);
  if (hasFailed) return <LoadFailure onRetry={retry} />;
  if (suggestions?.length) return <SuggestionList suggestions={suggestions} onSelect={onSelect} />;
  if (!suggestions || query !== problem) return <SkeletonCards count={1} />;
  return (
    <InlineNotice
      tone="neutral"
      icon="search"
      title={t('finder.empty.title')}
      message={t('finder.empty.message')}
    />
  );
}
