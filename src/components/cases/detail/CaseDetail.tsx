import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseHeading } from '@/components/cases/CaseHeading';
import { CaseNotes } from '@/components/cases/notes/CaseNotes';
import { CaseLetters } from '@/components/letters/CaseLetters';
import { CaseReminders } from '@/components/reminders/CaseReminders';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { PartsLink } from '@/components/splitRequests/PartsLink';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CASE_TABS, type CaseTab } from '@/navigation/routes/cases';

import { CaseMenu } from './CaseMenu';
import { CaseOverview } from './CaseOverview';
import { NextStepPanel } from './NextStepPanel';
import { ReopenCaseDialog } from './ReopenCaseDialog';

interface CaseDetailProps {
  record: CaseRecord;
  tab: CaseTab;
  onTabChange: (tab: CaseTab) => void;
}

export function CaseDetail({ record, tab, onTabChange }: CaseDetailProps): ReactElement {
  const { t } = useTranslation(['cases', 'events']);
  const navigation = useAppNavigation();
  const [isReopening, setIsReopening] = useState(false);
  const caseId = record.id;
  // The Notes tab has no footer, which leaves room for the keyboard.
  const hasFooter = getStatus(record) !== 'closed' && tab !== 'notes';
  return (
    <Screen
      title={t('detail.header')}
      trailing={<CaseMenu record={record} onReopen={() => setIsReopening(true)} />}
      footer={
        hasFooter && (
          <>
            <Button
              grow
              variant="outlined"
              icon="alarm-outline"
              label={t('detail.setReminder')}
              onPress={() => navigation.navigate('ReminderEditor', { caseId })}
            />
            <Button
              grow
              variant="outlined"
              icon="add"
              label={t('events:add')}
              onPress={() => navigation.navigate('EventEditor', { caseId })}
            />
          </>
        )
      }
    >
      <CaseHeading record={record} variant="screen" />
      <NextStepPanel record={record} onReopen={() => setIsReopening(true)} />
      <ReminderBanner record={record} />
      <PartsLink record={record} />
      <SegmentedControl
        role="tab"
        label={t('detail.sections')}
        options={CASE_TABS.map((value) => ({ value, label: t(`detail.tab.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'timeline' && <CaseOverview record={record} />}
      {tab === 'letters' && <CaseLetters record={record} />}
      <CaseNotes record={record} isVisible={tab === 'notes'} />
      {tab === 'reminders' && <CaseReminders record={record} />}
      {isReopening && <ReopenCaseDialog record={record} onClose={() => setIsReopening(false)} />}
    </Screen>
  );
}
