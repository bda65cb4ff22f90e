import { type Applicant, applicantSchema, EMPTY_APPLICANT } from '@arzi/core/cases/applicant';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

/** The applicant last entered in a form, with whom the next request starts. */
export function createApplicantStore({
  services,
}: StoreRegistry): StoreApi<RecordState<Applicant>> {
  return createRecordStore<Applicant>(services.keyValueStore, {
    key: 'applicant',
    schemaVersion: 1,
    schema: applicantSchema,
    createDefault: () => EMPTY_APPLICANT,
  });
}
