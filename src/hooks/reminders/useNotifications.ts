import { compareDateTimes } from '@arzi/core/dates/calendarDate';
import { summarizeReminders } from '@arzi/core/reminders/listReminders';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { useAppRuntime } from '@/hooks/useStores';
import { showToast } from '@/services/toast';
import { createCaseStore } from '@/stores/caseStore';

import { useNotificationState } from './useNotificationState';
import { useReminderText } from './useReminderText';

/** Keeps notifications scheduled, follows taps, and shows a toast for one that cannot be delivered. */
export function useNotifications(): void {
  const { t } = useTranslation(['reminders', 'deadlines']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const { registry } = useAppRuntime();
  const { fault, startReconciling } = useNotificationState();
  const { getTitle } = useReminderText();

  function openCase(caseId: string | undefined): void {
    if (caseId) navigation.navigate('CaseDetail', { caseId });
    else navigation.navigate('Reminders');
  }

  const handleTap = useEffectEvent(openCase);
  const announceUndelivered = useEffectEvent(() => {
    if (!fault) return;
    const { cases } = registry.resolve(createCaseStore).getState();
    const { latestDue } = summarizeReminders(cases.values(), now);
    const firesAt = latestDue?.state.firesAt;
    if (!firesAt || compareDateTimes(firesAt, now) !== 0) return;
    showToast('reminder', t('banner.toast', { title: getTitle(latestDue.reminder) }), {
      label: t('openCase'),
      onPress: () => openCase(latestDue.record.id),
    });
  });

  useEffect(() => startReconciling({ t, language }), [startReconciling, t, language]);
  useEffect(
    () => registry.services.notifier.subscribeToTaps((caseId) => handleTap(caseId)),
    [registry],
  );
  useEffect(() => announceUndelivered(), [now]);
}
