import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const ARTICLE_TOOLS = [
  { tool: 'explain', icon: 'sparkles-outline', variant: 'filled' },
  { tool: 'translate', icon: 'language-outline', variant: 'outlined' },
] as const;

export function ArticleAiActions({ articleId }: { articleId: string }): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  return (
    <>
      {ARTICLE_TOOLS.map(({ tool, ...buttonProps }) => (
        <Button
          key={tool}
          grow
          {...buttonProps}
          label={t(`tool.${tool}.name`)}
          onPress={() => navigation.navigate('AiTool', { tool, articleId })}
        />
      ))}
    </>
  );
}
