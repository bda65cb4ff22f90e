import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutCard, ShortcutGrid } from '@/components/ui/ShortcutCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TOOL_STYLES } from './toolStyles';

const ARTICLE_TOOLS = ['explain', 'translate'] as const;

export function ArticleAiActions({ articleId }: { articleId: string }): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  return (
    <ShortcutGrid>
      {ARTICLE_TOOLS.map((tool) => (
        <ShortcutCard
          key={tool}
          {...TOOL_STYLES[tool]}
          label={t(`tool.${tool}.name`)}
          caption={t('entry.article')}
          onPress={() => navigation.navigate('AiTool', { tool, articleId })}
        />
      ))}
    </ShortcutGrid>
  );
}
