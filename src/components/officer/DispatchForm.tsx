import type { LetterSource } from '@arzi/core/letters/currentLetter';
import { createLetterContext } from '@arzi/core/letters/letterContext';
import { createDispatchEvent } from '@arzi/core/letters/officer/dispatchEvent';
import { canDispatchLetter, dispatchLetter } from '@arzi/core/letters/officer/dispatchLetter';
import {
  isOfficerLetterKind,
  type OfficerLetterKind,
} from '@arzi/core/letters/officer/officerForm';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { EventForm } from '@/components/cases/events/EventForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getNow } from '@/hooks/useNow';

import { LetterUnavailable } from './LetterUnavailable';

/** The event editor, filled from the letter. Saving keeps the letter's text in the same write. */
export function DispatchForm({
  record,
  kind,
  jurisdictions,
}: LetterSource & { kind: OfficerLetterKind }): ReactElement {
  const navigation = useAppNavigation();
  // Held in state, because after saving there is no letter in progress.
  const [event] = useState(
    () =>
      isOfficerLetterKind(kind) &&
      canDispatchLetter(record, kind, getNow()) &&
      createDispatchEvent(record, kind, randomUUID(), getNow().date),
  );
  if (!event) return <LetterUnavailable caseId={record.id} />;
  return (
    <EventForm
      isNew
      record={record}
      event={event}
      applyEvent={(latest, editedEvent) =>
        dispatchLetter(
          latest,
          kind,
          editedEvent,
          createLetterContext(latest, jurisdictions, getNow()),
        )
      }
      onSaved={() => navigation.popTo('CaseDetail', { caseId: record.id })}
    />
  );
}
