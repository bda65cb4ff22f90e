import type { ReminderEntry } from '@arzi/core/reminders/listReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderText } from '@/hooks/reminders/useReminderText';
import { useDateText } from '@/hooks/useDateText';

const STATUS_APPEARANCES = {
  due: { icon: 'notifications', tone: 'amber' },
  upcoming: { icon: 'notifications-outline', tone: 'primary' },
  paused: { icon: 'pause-outline', tone: 'neutral' },
  done: { icon: 'checkmark-done-outline', tone: 'neutral' },
  ended: { icon: 'notifications-off-outline', tone: 'neutral' },
} as const;

interface ReminderRowProps {
  entry: ReminderEntry;
  /** Given in a list that mixes cases. */
  caseTitle?: string;
  onPress: () => void;
}

export function ReminderRow({
  entry: { record, reminder, state },
  caseTitle,
  onPress,
}: ReminderRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { getTitle, describeSchedule } = useReminderText();
  const { formatDateTime } = useDateText();
  const { setDone } = useReminderActions(record.id);
  const { icon, tone } = STATUS_APPEARANCES[state.status];
  const title = caseTitle ?? getTitle(reminder);
  const schedule = describeSchedule(reminder, state);
  const firingText = state.firesAt && formatDateTime(state.firesAt);
  const isDone = state.status === 'done';
  return (
    <Row gap="xs">
      <Column grow>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          maxTitleLines={caseTitle ? 2 : undefined}
          caption={caseTitle ? `${getTitle(reminder)} · ${schedule}` : schedule}
          trailing={firingText ? false : undefined}
          onPress={onPress}
        >
          {firingText ? (
            <AppText variant="tag" tone={tone}>
              {state.status === 'due' ? `${t('status.due')} · ${firingText}` : firingText}
            </AppText>
          ) : null}
        </ListRow>
      </Column>
      {firingText ? (
        <Touchable
          role="checkbox"
          aria-label={t('markDoneLabel', { title, when: firingText })}
          aria-checked={isDone}
          onPress={() => void setDone([reminder], !isDone)}
          style={{ alignItems: 'center' }}
        >
          <SelectionMark role="checkbox" checked={isDone} />
          <AppText variant="tab" color="onSurfaceMuted">
            {t('doneCheckbox')}
          </AppText>
        </Touchable>
      ) : null}
    </Row>
  );
}
