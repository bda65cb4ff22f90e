import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useHideAccountProgress } from '@/hooks/learning/useHideAccountProgress';
import { useLearner } from '@/hooks/learning/useLearner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReportedSave } from '@/hooks/useReportedSave';

/** Names the account that new progress still belongs to after its token was rejected. */
export function ExpiredSessionNotice(): ReactElement | null {
  const { t } = useTranslation(['learning', 'account']);
  const navigation = useAppNavigation();
  const { expiredOwner } = useLearner();
  const hideAccountProgress = useHideAccountProgress();
  const reportSave = useReportedSave();
  if (!expiredOwner) return null;
  return (
    <InlineNotice
      tone="amber"
      title={t('expired.title')}
      message={t('expired.message', { email: expiredOwner.email })}
      actions={[
        { label: t('account:signIn'), onPress: () => navigation.navigate('SignIn') },
        { label: t('expired.leave'), onPress: () => void reportSave(hideAccountProgress()) },
      ]}
    />
  );
}
