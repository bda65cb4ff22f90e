import type { Applicant } from '@arzi/core/cases/applicant';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';
import { useCaseLoadStatus } from '@/hooks/useCase';
import { useRecord } from '@/hooks/useRecord';
import { createApplicantStore } from '@/stores/applicantStore';

export interface LetterData {
  jurisdictions: readonly Jurisdiction[];
  rememberedApplicant: Applicant;
}

interface LetterDataLoaderProps {
  children: (data: LetterData) => ReactElement;
}

/** Renders a screen once everything from which a letter's form takes its initial values is loaded. */
export function LetterDataLoader({ children }: LetterDataLoaderProps): ReactElement {
  const { value: jurisdictions, hasFailed, retry } = useJurisdictions();
  const applicant = useRecord(createApplicantStore);
  const isLoading = [useCaseLoadStatus(), applicant.status].includes('loading');
  if (jurisdictions && !isLoading) {
    return children({ jurisdictions, rememberedApplicant: applicant.value });
  }
  return <Screen>{hasFailed ? <LoadFailure onRetry={retry} /> : <SkeletonCards />}</Screen>;
}
