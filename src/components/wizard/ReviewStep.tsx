import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { LetterSource } from '@arzi/core/letters/currentLetter';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { AiCheckButton } from '@/components/ai/AiCheckButton';
import { WordLimitNotice } from '@/components/drafting/WordLimitNotice';
import { ExportTiles } from '@/components/letters/ExportActions';
import { HowToFile } from '@/components/letters/HowToFile';
import { LetterCard } from '@/components/letters/LetterCard';
import { useLetter } from '@/hooks/letters/useLetter';
import { applyDraftValues, type DraftValues } from '@/hooks/wizard/draftValues';

interface ReviewStepProps {
  storedRecord: CaseRecord;
  jurisdictions: readonly Jurisdiction[];
  flushForm: () => Promise<boolean>;
  onFixFaults: () => void;
}

/** The letter is built from the form, so it can be exported even when saving fails. */
export function ReviewStep({
  storedRecord,
  jurisdictions,
  flushForm,
  onFixFaults,
}: ReviewStepProps): ReactElement {
  const values = useWatch() as DraftValues;
  const record = useMemo(() => applyDraftValues(storedRecord, values), [storedRecord, values]);
  const source: LetterSource = { record, kind: 'request', jurisdictions };
  const current = useLetter(source);
  return (
    <>
      <WordLimitNotice jurisdictions={jurisdictions} />
      <LetterCard caseId={record.id} current={current} flushForm={flushForm} />
      <ExportTiles includesPdf current={current} onFixFaults={onFixFaults}>
        <AiCheckButton caseId={record.id} flushForm={flushForm} />
      </ExportTiles>
      <HowToFile {...source} current={current} onFixFaults={onFixFaults} flushForm={flushForm} />
    </>
  );
}
