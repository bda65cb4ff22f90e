import { findUnfinishedDraft } from '@arzi/core/cases/unfinishedDraft';
import { type ReactElement, useState } from 'react';

import type { LetterData } from '@/components/letters/LetterDataLoader';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppRuntime } from '@/hooks/useStores';
import { createRequestDraft } from '@/hooks/wizard/createRequestDraft';
import { createCaseStore } from '@/stores/caseStore';

import { DraftWizard } from './DraftWizard';

function NewDraftWizard({ jurisdictions, rememberedApplicant }: LetterData): ReactElement {
  const language = useLanguage();
  const [record] = useState(() => createRequestDraft(jurisdictions, rememberedApplicant, language));
  return <DraftWizard initialRecord={record} jurisdictions={jurisdictions} />;
}

/** The wizard for a new request or, if `resumes`, for the unfinished one. */
export function DraftStarter({
  resumes,
  ...data
}: LetterData & { resumes: boolean }): ReactElement {
  const { registry } = useAppRuntime();
  const [resumedRecord, setResumedRecord] = useState(() =>
    resumes
      ? findUnfinishedDraft(registry.resolve(createCaseStore).getState().cases.values())
      : undefined,
  );
  if (!resumedRecord) return <NewDraftWizard {...data} />;
  return (
    <DraftWizard
      initialRecord={resumedRecord}
      jurisdictions={data.jurisdictions}
      onStartAnother={() => setResumedRecord(undefined)}
    />
  );
}
