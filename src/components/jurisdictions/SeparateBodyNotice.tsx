import type { SeparateBody } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const ARTICLE_ID = 'courts-and-legislatures';

/** Explains why the ordinary fee or portal does not apply. `any` is the general caveat. */
export function SeparateBodyNotice({
  body,
}: {
  body: SeparateBody | 'any' | undefined;
}): ReactElement | null {
  const { t } = useTranslation('jurisdictions');
  const navigation = useAppNavigation();
  if (!body) return null;
  const articleAction = {
    label: t('separateBody.article'),
    onPress: () => navigation.navigate('Article', { articleId: ARTICLE_ID }),
  };
  return (
    <InlineNotice
      tone={body === 'any' ? 'neutral' : 'amber'}
      message={t(`separateBody.${body}`)}
      actions={body === 'electionCommission' ? undefined : [articleAction]}
    />
  );
}
