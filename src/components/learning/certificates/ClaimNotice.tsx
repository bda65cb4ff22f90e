import type { AssessmentResult } from '@arzi/core/learning/courseRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from '@/components/learning/ExpiredSessionNotice';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { Action } from '@/components/ui/TextButton';
import { useSession } from '@/hooks/account/useSession';
import { useLearner } from '@/hooks/learning/useLearner';
import { useLearningSync } from '@/hooks/learning/useLearningSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';

const CLAIM_ICONS = {
  signedOut: 'ribbon-outline',
  offline: 'cloud-offline-outline',
  running: 'hourglass-outline',
  failed: 'alert-circle-outline',
  refused: 'alert-circle-outline',
} as const;

type ClaimState = keyof typeof CLAIM_ICONS;

/** Says why `pass` has no certificate yet, and what to do. */
export function ClaimNotice({ pass }: { pass: AssessmentResult }): ReactElement {
  const { t } = useTranslation(['learning', 'account', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { account } = useSession();
  const { expiredOwner } = useLearner();
  const { status, refusedCourseIds, syncProgress } = useLearningSync();
  if (expiredOwner) return <ExpiredSessionNotice />;

  function getClaimState(): ClaimState {
    if (!account) return 'signedOut';
    if (!isOnline) return 'offline';
    if (status === 'idle' || status === 'running') return 'running';
    return refusedCourseIds.includes(pass.courseId) ? 'refused' : 'failed';
  }

  const state = getClaimState();
  const retryAction = { label: t('common:action.retry'), onPress: () => void syncProgress() };
  const actions: Partial<Record<ClaimState, Action>> = {
    signedOut: { label: t('account:signIn'), onPress: () => navigation.navigate('SignIn') },
    failed: retryAction,
    refused: retryAction,
  };
  return (
    <SurfaceCard style={{ padding: 0 }}>
      <EmptyPlaceholder
        kind={state === 'signedOut' || state === 'running' ? 'empty' : 'failure'}
        icon={CLAIM_ICONS[state]}
        title={t(`claim.${state}.title`)}
        message={t(`claim.${state}.message`)}
        action={actions[state]}
      />
    </SurfaceCard>
  );
}
