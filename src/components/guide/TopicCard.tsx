import type { Topic } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TOPIC_STYLES } from './topicStyles';

const MIN_CARD_WIDTH = 130;

interface TopicCardProps {
  topic: Topic;
  /** Undefined until the catalogue has loaded. */
  articleCount: number | undefined;
}

export function TopicCard({ topic, articleCount }: TopicCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const { icon, tone } = TOPIC_STYLES[topic];
  return (
    <SurfaceCard
      onPress={() => navigation.navigate('ArticleList', { topic })}
      style={{ flexBasis: MIN_CARD_WIDTH * PixelRatio.getFontScale(), flexGrow: 1, flexShrink: 1 }}
    >
      <IconTile icon={icon} tone={tone} />
      <Column style={{ flexGrow: 1 }}>
        <AppText variant="title">{t(`topic.${topic}.name`)}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t(`topic.${topic}.description`)}
        </AppText>
      </Column>
      <Row>
        <AppText grow variant="tag" tone={tone}>
          {articleCount === undefined ? '\u00A0' : t('articleCount', { count: articleCount })}
        </AppText>
        <Icon name="arrow-forward" size={16} tone={tone} />
      </Row>
    </SurfaceCard>
  );
}
