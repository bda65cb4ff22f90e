import { z } from 'zod/mini';

import { PAYMENT_MODES } from '../cases/feeModes';
import { LANGUAGES } from '../language';
import { APPEAL_GROUNDS, COMPLAINT_GROUNDS } from './appealGrounds';
import { LETTER_KINDS } from './letterKinds';

// What the applicant types for each letter after the request. A case stores one form of each kind.

const letterFormSchema = z.object({
  language: z.enum(LANGUAGES),
  additionalGrounds: z.string(),
  additionalRelief: z.string(),
  /** One enclosure a line. */
  additionalEnclosures: z.string(),
});

const appealFormSchema = z.extend(letterFormSchema, {
  /** The grounds that the user ticked or unticked. Any other follows the case. */
  groundChoices: z.partialRecord(z.enum(APPEAL_GROUNDS), z.boolean()),
  requestsHearing: z.boolean(),
  delayReason: z.string(),
  feeMode: z.nullable(z.enum(PAYMENT_MODES)),
  feeInstrumentNumber: z.string(),
});

const commissionFields = {
  requestsPenalty: z.boolean(),
  /** Some enclosures are in a language that the Commission does not work in. */
  hasTranslations: z.boolean(),
};

const firstAppealFormSchema = z.extend(appealFormSchema, {
  officerDesignation: z.string(),
  /** When empty, the letter uses the address of the office that holds the request. */
  officeAddress: z.string(),
});

const secondAppealFormSchema = z.extend(appealFormSchema, {
  ...commissionFields,
  /** The loss for which compensation is claimed. When empty, none is claimed. */
  lossDescription: z.string(),
});

const complaintFormSchema = z.extend(letterFormSchema, {
  ...commissionFields,
  groundChoices: z.partialRecord(z.enum(COMPLAINT_GROUNDS), z.boolean()),
  /** The date on which an unfiled request was not accepted. An empty string when unknown. */
  attemptedOn: z.string(),
});

/** Shared by these letters. A party is its designation, office and address, one a line. */
const particularsSchema = z.object({
  /** What was asked for, in a case that has no questions. */
  requestSummary: z.string(),
  addressedPio: z.string(),
  replyingPio: z.string(),
  appellateAuthority: z.string(),
  commissionAddress: z.string(),
});

export const applicantFormFields = {
  firstAppealForm: z.optional(firstAppealFormSchema),
  secondAppealForm: z.optional(secondAppealFormSchema),
  complaintForm: z.optional(complaintFormSchema),
  nonComplianceForm: z.optional(letterFormSchema),
  /** Only the values that differ from what the case implies. Read them with `getParticulars`. */
  particulars: z.optional(z.partial(particularsSchema)),
  /** The ticked items of each letter's checklist. Filing the letter clears them. */
  checkedItems: z.optional(z.partialRecord(z.enum(LETTER_KINDS), z.array(z.string()))),
};

export type LetterForm = z.infer<typeof letterFormSchema>;
export type AppealForm = z.infer<typeof appealFormSchema>;
export type FirstAppealForm = z.infer<typeof firstAppealFormSchema>;
export type SecondAppealForm = z.infer<typeof secondAppealFormSchema>;
export type ComplaintForm = z.infer<typeof complaintFormSchema>;
export type Particulars = z.infer<typeof particularsSchema>;
