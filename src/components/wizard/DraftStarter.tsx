import { createCase } from '@arzi/core/cases/createCase';
import { findUnfinishedDraft } from '@arzi/core/cases/unfinishedDraft';
import { findJurisdiction, getDefaultFeeMode } from '@arzi/core/jurisdictions/jurisdiction';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import type { LetterData } from '@/components/letters/LetterDataLoader';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppRuntime } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

import { DraftWizard } from './DraftWizard';

function NewDraftWizard({ jurisdictions, rememberedApplicant }: LetterData): ReactElement {
  const language = useLanguage();
  const [record] = useState(() =>
    createCase({
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      language,
      draft: {
        ...rememberedApplicant,
        feeMode: getDefaultFeeMode(findJurisdiction(jurisdictions, 'central')),
      },
    }),
  );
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
