import { findEntries } from '@arzi/core/guide/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOPIC_STYLES } from '@/components/guide/topicStyles';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';

export function RelatedArticles({ articleIds }: { articleIds: string[] }): ReactElement | null {
  const { t } = useTranslation('guide');
  const openArticle = useOpenArticle();
  const entries = findEntries(useCatalogue().value ?? [], articleIds);
  if (entries.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('article.related')} />
      <RowGroup>
        {entries.map(({ id, topic, title, decision }) => (
          <ListRow
            key={id}
            {...TOPIC_STYLES[topic]}
            title={title}
            caption={decision?.caseName ?? t(`topic.${topic}.name`)}
            onPress={() => openArticle(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
