import { parseArticleLink } from '@arzi/core/guide/article';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { TextVariant } from '@/constants/typography';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';

interface MarkdownLinkProps {
  url: string;
  label: string;
  variant: TextVariant;
}

/** Opens an `article:<id>` link. Any other `url` renders as plain text. */
export function MarkdownLink({ url, label, variant }: MarkdownLinkProps): ReactNode {
  const openArticle = useOpenArticle();
  const articleId = parseArticleLink(url);
  if (!articleId) return label;
  return (
    <AppText
      role="link"
      variant={variant}
      color="primary"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openArticle(articleId)}
    >
      {label}
    </AppText>
  );
}
