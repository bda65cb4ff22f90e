import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterLaunch } from '@/components/app/AfterLaunch';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { UnreadableCasesNotice } from '@/components/cases/desk/UnreadableCasesNotice';
import { DailyCardPanel } from '@/components/guide/DailyCardPanel';
import { GuideSearchButton } from '@/components/guide/GuideSearchButton';
import { HomeReminderBanner } from '@/components/home/HomeReminderBanner';
import { NextDeadlines } from '@/components/home/NextDeadlines';
import { NoCases } from '@/components/home/NoCases';
import { RoleShortcuts } from '@/components/home/RoleShortcuts';
import { UnfinishedDraft } from '@/components/home/UnfinishedDraft';
import { HomeCourse } from '@/components/learning/HomeCourse';
import { IconButton } from '@/components/ui/IconButton';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';
import { useProfile } from '@/hooks/useProfile';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { role } = useProfile().profile;
  const { reload } = useCaseActions();
  const {
    status,
    records,
    unreadableCases,
    now,
    dueCount,
    latestDue,
    openCaseCount,
    unfinishedDraft,
  } = useHomeSummary();
  const hasNoCases = status === 'ready' && records.length + unreadableCases.size === 0;
  return (
    <Screen
      isTabRoot
      trailing={
        <IconButton
          icon="notifications-outline"
          label={dueCount > 0 ? t('bellDue', { dueCount }) : t('bell')}
          hasBadge={dueCount > 0}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    >
      <GuideSearchButton />
      {latestDue && <HomeReminderBanner dueCount={dueCount} latestDue={latestDue} />}
      <DailyCardPanel />
      <RoleShortcuts userRole={role} openCaseCount={openCaseCount} />
      {status === 'loading' && <SkeletonCards count={1} />}
      {status === 'failed' && <LoadFailure onRetry={() => void reload()} />}
      <UnreadableCasesNotice unreadableCases={unreadableCases} />
      {hasNoCases && <NoCases isOfficer={role === 'authority'} />}
      {records.length > 0 && <NextDeadlines records={records} now={now} />}
      <AfterLaunch>
        <BackupPrompt records={records} today={now.date} />
        {unfinishedDraft && <UnfinishedDraft record={unfinishedDraft} />}
        <HomeCourse />
      </AfterLaunch>
    </Screen>
  );
}
