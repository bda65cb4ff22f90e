import { TOPICS } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorRow } from '@/components/guide/calculator/CalculatorRow';
import { GuideSearchButton } from '@/components/guide/GuideSearchButton';
import { TopicCard } from '@/components/guide/TopicCard';
import { OfflinePacksRow } from '@/components/packs/OfflinePacksRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ShortcutGrid } from '@/components/ui/ShortcutCard';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function TopicsScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const catalogue = useCatalogue().value;
  return (
    <Screen
      isTabRoot
      title={t('topics.title')}
      caption={t('topics.caption')}
      trailing={
        <IconButton
          icon="bookmark-outline"
          label={t('bookmarks.title')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      }
    >
      <GuideSearchButton />
      <ShortcutGrid>
        {TOPICS.map((topic) => (
          <TopicCard
            key={topic}
            topic={topic}
            articleCount={catalogue?.filter((entry) => entry.topic === topic).length}
          />
        ))}
      </ShortcutGrid>
      <RowGroup>
        <CalculatorRow />
        <OfflinePacksRow />
      </RowGroup>
    </Screen>
  );
}
