import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Uses `push`: from one article, `navigate` would replace it instead of opening another. */
export function useOpenArticle(): (articleId: string) => void {
  const navigation = useAppNavigation();
  return (articleId) => navigation.push('Article', { articleId });
}
