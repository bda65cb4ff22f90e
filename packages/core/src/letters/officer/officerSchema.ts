import { z } from 'zod/mini';

import { REFUSAL_CLAUSES } from '../../cases/refusalGrounds';
import { LANGUAGES } from '../../language';

/** The signer and the first appellate authority. */
export const officeSchema = z.object({
  place: z.string(),
  officerName: z.string(),
  officerDesignation: z.string(),
  officerContact: z.string(),
  appellateOfficer: z.string(),
  appellateAddress: z.string(),
  appellateContact: z.string(),
});

export const ACCESS_OPTIONS = ['supplied', 'severed', 'withheld'] as const;

/** `text` is the answer supplied to the applicant, and otherwise the reasons for the decision. */
const decisionSchema = z.object({
  access: z.enum(ACCESS_OPTIONS),
  clauses: z.array(z.enum(REFUSAL_CLAUSES)),
  text: z.string(),
});

/** One shape for every officer letter; each kind reads the fields that it needs. Numbers are as typed. */
export const officerFormSchema = z.object({
  language: z.enum(LANGUAGES),
  office: officeSchema,
  letterNumber: z.string(),
  /** By question id, or under `WHOLE_REQUEST_ID` for a case without questions. */
  decisions: z.record(z.string(), decisionSchema),
  excludedQuestionIds: z.array(z.string()),
  recipientName: z.string(),
  recipientAddress: z.string(),
  /** An empty string asks for the records at once. */
  responseDate: z.string(),
  pageCount: z.string(),
  feePerPage: z.string(),
  otherCharges: z.string(),
  otherChargesCalculation: z.string(),
  paymentInstructions: z.string(),
  additionalText: z.string(),
  /** One enclosure a line. */
  enclosures: z.string(),
  /** While this event exists, the form belongs to a sent letter and the next letter starts afresh. */
  sentEventId: z.optional(z.string()),
});

export type OfficeDetails = z.infer<typeof officeSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type OfficerForm = z.infer<typeof officerFormSchema>;

export const EMPTY_OFFICE: OfficeDetails = {
  place: '',
  officerName: '',
  officerDesignation: '',
  officerContact: '',
  appellateOfficer: '',
  appellateAddress: '',
  appellateContact: '',
};
