import { MIN_QUERY_LENGTH } from '@arzi/core/search/guideSearch';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { SearchResults } from '@/components/guide/search/SearchResults';
import { SearchSuggestions } from '@/components/guide/search/SearchSuggestions';
import { AppText } from '@/components/ui/AppText';
import { QueryField } from '@/components/ui/QueryField';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useListContentStyle } from '@/hooks/useListContentStyle';

const DEBOUNCE_MS = 300;

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const contentStyle = useListContentStyle();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <Screen pinsTitle title={t('search.title')} scrollable={false}>
      <View style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }}>
        <QueryField autoFocus label={t('search.label')} value={text} onChangeText={setText} />
      </View>
      {/* The key returns to the top, and collapses the results, for each new query. */}
      <ScrollView
        key={query}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      >
        {query.length >= MIN_QUERY_LENGTH ? (
          <SearchResults query={query} isOnline={isOnline} onSelectSuggestion={selectSuggestion} />
        ) : (
          <>
            <AppText variant="secondary" color="onSurfaceMuted">
              {query ? t('search.tooShort', { minLength: MIN_QUERY_LENGTH }) : t('search.hint')}
            </AppText>
            <SearchSuggestions onSelect={selectSuggestion} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
