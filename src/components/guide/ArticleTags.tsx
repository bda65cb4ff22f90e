import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';

import { OfflineTag } from './OfflineTag';
import { TOPIC_STYLES } from './topicStyles';

interface ArticleTagsProps {
  entry: CatalogueEntry;
  /** For a list in which every article has the same topic. */
  hidesTopic?: boolean;
}

export function ArticleTags({ entry, hidesTopic }: ArticleTagsProps): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <Row wrap>
      {!hidesTopic && (
        <StatusTag label={t(`topic.${entry.topic}.name`)} {...TOPIC_STYLES[entry.topic]} />
      )}
      <OfflineTag entry={entry} />
      <AppText variant="caption" color="onSurfaceMuted" style={{ marginLeft: 'auto' }}>
        {t('article.readingTime', { minuteCount: entry.readingMinutes })}
      </AppText>
    </Row>
  );
}
