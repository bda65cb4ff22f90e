import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountChip } from '@/components/ui/CountChip';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Row } from '@/components/ui/Layout';
import { useSearchSuggestions } from '@/hooks/guide/useGuideSearch';

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('guide');
  const suggestions = useSearchSuggestions();
  if (suggestions.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('search.suggestions')} />
      <Row wrap style={{ rowGap: 0 }}>
        {suggestions.map((suggestion) => (
          <CountChip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
        ))}
      </Row>
    </>
  );
}
