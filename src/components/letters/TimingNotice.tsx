import { isTimingFault } from '@arzi/core/letters/appealFaults';
import type { LetterFault } from '@arzi/core/letters/letterDefinitions';
import type { ReactElement } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useFaultMessages } from '@/hooks/letters/useFaultMessages';

/** Warns that it is too early to send a letter. */
export function TimingNotice({ faults }: { faults: LetterFault[] }): ReactElement | null {
  const getMessages = useFaultMessages();
  const [message] = Object.values(getMessages(faults.filter(isTimingFault)));
  return message ? <InlineNotice tone="amber" message={message} /> : null;
}
