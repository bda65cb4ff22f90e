import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { ReminderOfferState } from '@/hooks/reminders/useReminderOffer';
import { useReminderText } from '@/hooks/reminders/useReminderText';

export function ReminderOffer({ offer }: { offer: ReminderOfferState }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { getTitle, describeSchedule } = useReminderText();
  if (offer.options.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('title')} caption={t('offer.caption')} />
      <RowGroup>
        {offer.options.map(({ reminder, state, isAccepted }) => (
          <CheckboxRow
            key={reminder.target.kind}
            label={t('offer.label', { title: getTitle(reminder) })}
            description={describeSchedule(reminder, state)}
            checked={isAccepted}
            onChange={(checked) => offer.setAccepted(reminder.target.kind, checked)}
          />
        ))}
      </RowGroup>
    </>
  );
}
