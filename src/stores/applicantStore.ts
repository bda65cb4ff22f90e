import { caseSchema } from '@arzi/core/cases/caseSchema';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const applicantSchema = caseSchema.shape.draft.pick({
  applicantName: true,
  address: true,
  phone: true,
  email: true,
  place: true,
  bpl: true,
});

export type Applicant = z.infer<typeof applicantSchema>;

/** The applicant's fields of a draft or form, without its other fields. */
export function pickApplicant(values: Applicant): Applicant {
  return applicantSchema.parse(values);
}

/** The applicant last entered in a form, with whom the next request starts. */
export function createApplicantStore({
  services,
}: StoreRegistry): StoreApi<RecordState<Applicant>> {
  return createRecordStore<Applicant>(services.keyValueStore, {
    key: 'applicant',
    schemaVersion: 1,
    schema: applicantSchema,
    createDefault: () => ({
      applicantName: '',
      address: '',
      phone: '',
      email: '',
      place: '',
      bpl: false,
    }),
  });
}
