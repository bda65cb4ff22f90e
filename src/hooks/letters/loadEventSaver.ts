import type { saveEvent } from '@arzi/core/cases/updateCase';
import { createLetterContext } from '@arzi/core/letters/letterContext';
import { saveEventWithLetter } from '@arzi/core/letters/letterDefinitions';

import { preloadValue } from '@/hooks/useLazyValue';
import { getNow } from '@/hooks/useNow';
import { loadJurisdictions } from '@/services/content/jurisdictions';

/** Resolves to a `saveEvent` that also keeps the text of the letter that a new event files. */
export async function loadEventSaver(): Promise<typeof saveEvent> {
  const jurisdictions = await preloadValue(loadJurisdictions);
  return (record, event) =>
    saveEventWithLetter(record, event, createLetterContext(record, jurisdictions, getNow()));
}
