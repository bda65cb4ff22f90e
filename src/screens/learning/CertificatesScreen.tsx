import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateList } from '@/components/learning/certificates/CertificateList';
import { ExpiredSessionNotice } from '@/components/learning/ExpiredSessionNotice';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useSession } from '@/hooks/account/useSession';
import { useCourses } from '@/hooks/learning/useCourses';
import { useLearningSync } from '@/hooks/learning/useLearningSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function CertificatesScreen(): ReactElement {
  const { t } = useTranslation(['learning', 'common']);
  const navigation = useAppNavigation();
  const session = useSession();
  const { value: courses, ...loading } = useCourses();
  const { status, syncProgress } = useLearningSync();
  useEffect(() => void syncProgress(), [syncProgress]);
  return (
    <Screen title={t('certificates.title')} caption={session.account?.email}>
      <ExpiredSessionNotice />
      {session.account && status === 'failed' && (
        <InlineNotice
          tone="amber"
          message={t('certificates.syncFailure')}
          actions={[{ label: t('common:action.retry'), onPress: () => void syncProgress() }]}
        />
      )}
      {courses ? (
        <CertificateList courses={courses} isSyncing={status === 'running'} />
      ) : (
        <PendingContent {...loading} />
      )}
      <RowGroup>
        {session.status === 'signedOut' && (
          <ListRow
            icon="cloud-download-outline"
            title={t('certificates.restore')}
            caption={t('certificates.restoreCaption')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('check.title')}
          caption={t('check.caption')}
          onPress={() => navigation.navigate('CertificateCheck')}
        />
      </RowGroup>
    </Screen>
  );
}
