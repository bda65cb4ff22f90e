import { TOPICS } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingGuidePage } from '@/components/guide/MissingGuidePage';
import { TopicArticles } from '@/components/guide/TopicArticles';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';

export default function ArticleListScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const { topic } = useRouteParams<'ArticleList'>();
  if (!TOPICS.includes(topic)) return <MissingGuidePage />;
  return (
    <Screen
      scrollable={false}
      title={t(`topic.${topic}.title`)}
      caption={t(`topic.${topic}.description`)}
      trailing={
        <IconButton
          icon="search-outline"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <TopicArticles key={topic} topic={topic} />
    </Screen>
  );
}
