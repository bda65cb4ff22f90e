import {
  type CurrentLetter,
  getCurrentLetter,
  type LetterSource,
} from '@arzi/core/letters/currentLetter';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';

export function useLetter({ record, kind, jurisdictions, eventId }: LetterSource): CurrentLetter {
  const now = useNow();
  return useMemo(
    () => getCurrentLetter({ record, kind, jurisdictions, eventId }, now),
    [record, kind, jurisdictions, eventId, now],
  );
}
