import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getDefaultEventDate } from '@arzi/core/cases/eventForm';
import type { CaseEvent, EventType } from '@arzi/core/cases/eventSchema';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { getNow } from '@/hooks/useNow';

import { EventForm } from './EventForm';
import { EventTypeList } from './EventTypeList';

interface EventEditorProps {
  record: CaseRecord;
  type?: EventType;
  eventId?: string;
}

function getInitialEvent({ record, type, eventId }: EventEditorProps): CaseEvent | undefined {
  if (eventId) return record.events.find(({ id }) => id === eventId);
  const now = getNow();
  if (!type || !getAllowedEventTypes(record, now).includes(type)) return undefined;
  return { id: randomUUID(), type, date: getDefaultEventDate(record, type, now.date) };
}

/** The form for the requested event, or the choice of events if the case cannot take that one. */
export function EventEditor(props: EventEditorProps): ReactElement {
  // Held in state, because saving changes which events the case has and allows.
  const [event] = useState(() => getInitialEvent(props));
  const { record, eventId } = props;
  return event ? (
    <EventForm record={record} event={event} isNew={!eventId} />
  ) : (
    <EventTypeList record={record} />
  );
}
