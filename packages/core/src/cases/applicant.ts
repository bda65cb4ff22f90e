import { z } from 'zod/mini';

import { caseSchema } from './caseSchema';

export const applicantSchema = z.pick(caseSchema.shape.draft, {
  applicantName: true,
  address: true,
  phone: true,
  email: true,
  place: true,
  bpl: true,
});

export type Applicant = z.infer<typeof applicantSchema>;

export const EMPTY_APPLICANT: Applicant = {
  applicantName: '',
  address: '',
  phone: '',
  email: '',
  place: '',
  bpl: false,
};

/** The applicant's fields of a draft or form, without its other fields. */
export function pickApplicant(values: Applicant): Applicant {
  return applicantSchema.parse(values);
}
