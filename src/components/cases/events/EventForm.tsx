import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import {
  applyEventForm,
  type EventFormValues,
  getEventFormFields,
  toEventFormValues,
} from '@arzi/core/cases/eventForm';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { saveEvent } from '@arzi/core/cases/updateCase';
import { type EventFault, validateEvent } from '@arzi/core/cases/validateEvent';
import { formatDate } from '@arzi/core/dates/formatDate';
import { getEarliestSecondAppealDate } from '@arzi/core/deadlines/appealDeadlines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { useBackwardMoveText } from '@/hooks/cases/useBackwardMoveText';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useEventText } from '@/hooks/cases/useEventText';
import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { loadEventSaver } from '@/hooks/letters/loadEventSaver';
import { useReminderOffer } from '@/hooks/reminders/useReminderOffer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';

import { EventField } from './EventField';
import { RemoveEventButton } from './RemoveEventButton';

interface EventFormProps {
  record: CaseRecord;
  event: CaseEvent;
  isNew: boolean;
  /** Replaces the default way of adding the event and its letter to the case. */
  applyEvent?: typeof saveEvent;
  /** Replaces going back. */
  onSaved?: () => void;
}

export function EventForm({
  record,
  event,
  isNew,
  applyEvent,
  onSaved,
}: EventFormProps): ReactElement {
  const { t } = useTranslation('events');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const { title } = useCaseText(record);
  const { getEventText, describeFault } = useEventText(record.direction);
  const { type } = event;
  const fields = getEventFormFields(record, type);

  const findFaults = (values: EventFormValues): EventFault[] =>
    validateEvent(record, applyEventForm(record, event, values), getNow());
  const defaultValues = toEventFormValues(event);
  // Values prefilled from a letter extend `formName`, so that another form's draft cannot replace them.
  const prefilledValues = Object.values({ ...defaultValues, date: '' }).filter(Boolean);
  const form = useEditorForm<EventFormValues>({
    defaultValues,
    validate: (values) =>
      findFaults(values).map((fault) => {
        // A fault that the edit causes in another event is shown under this event's date.
        const hasField = fault.eventId === event.id && fields.includes(fault.field);
        return [hasField ? fault.field : 'date', describeFault(fault)];
      }),
    draft: {
      formName: ['event', ...(isNew ? [type, ...prefilledValues] : [event.id])].join(':'),
      caseId: record.id,
      createdId: isNew ? event.id : undefined,
      isSaved: ({ createdId, values }) =>
        isNew
          ? record.events.some(({ id }) => id === createdId)
          : areValuesEqual(toEventFormValues(applyEventForm(record, event, values)), defaultValues),
    },
  });
  const isValid = findFaults(form.values).length === 0;
  const changedRecord = isValid
    ? (applyEvent ?? saveEvent)(record, applyEventForm(record, event, form.values))
    : undefined;
  const backwardMoveText = useBackwardMoveText(record, changedRecord);
  const offer = useReminderOffer(record, changedRecord);
  const earliestAppealDate =
    type === 'secondAppealFiled' &&
    record.direction === 'outgoing' &&
    getEarliestSecondAppealDate(record);

  async function writeEvent(values: EventFormValues): Promise<void> {
    const saveEventWithLetter = applyEvent ?? (await loadEventSaver());
    await updateCase(record.id, (latest) =>
      offer.addAcceptedReminders(
        saveEventWithLetter(latest, applyEventForm(latest, event, values)),
      ),
    );
  }

  return (
    <EditorScreen
      title={t(isNew ? 'add' : 'edit')}
      caption={title}
      form={form}
      saveLabel={isNew && type === 'closed' ? getEventText(type, 'action') : undefined}
      confirmation={
        backwardMoveText
          ? {
              icon: 'arrow-undo-outline',
              tone: 'amber',
              title: t('backward.title'),
              message: backwardMoveText,
              confirmLabel: t('backward.confirm'),
            }
          : undefined
      }
      write={writeEvent}
      onSaved={() => {
        offer.requestPermission();
        if (onSaved) onSaved();
        else navigation.goBack();
      }}
    >
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          {getEventText(type, 'title')}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {getEventText(type, 'description')}
        </AppText>
      </Column>
      {fields.map((name) => (
        <EventField
          key={name}
          control={form.control}
          name={name}
          type={type}
          direction={record.direction}
        />
      ))}
      {isValid && earliestAppealDate && form.values.date < earliestAppealDate ? (
        <InlineNotice
          tone="amber"
          message={t('prematureSecondAppeal', { date: formatDate(earliestAppealDate, language) })}
        />
      ) : null}
      <ReminderOffer offer={offer} />
      {!isNew && (
        <RemoveEventButton
          record={record}
          eventId={event.id}
          onRemoved={() => {
            form.markSaved();
            navigation.goBack();
          }}
        />
      )}
    </EditorScreen>
  );
}
