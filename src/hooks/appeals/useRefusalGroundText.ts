import { isRefusalClause, type RefusalGround } from '@arzi/core/cases/refusalGrounds';
import { useTranslation } from 'react-i18next';

interface RefusalGroundText {
  /** The section or, for a ground that has none, its name. */
  label: string;
  description?: string;
}

export function useRefusalGroundText(): (ground: RefusalGround) => RefusalGroundText {
  const { t } = useTranslation('appeals');
  return (ground) => {
    const name = t(`ground.${ground}.name`);
    return isRefusalClause(ground)
      ? { label: t('grounds.section', { section: ground }), description: name }
      : { label: name };
  };
}
